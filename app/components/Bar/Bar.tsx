import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { metrics } from '@app/theme';

import { Text } from '../Text';
import { BAR_FONT_SCALE_LIMIT } from './BarButton';

export interface BarProps {
  title?: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

/** A screen's top bar: a centred title on iOS, a Material top app bar on Android. */
export function Bar({ title, leading, actions }: BarProps): ReactNode {
  const [actionsWidth, setActionsWidth] = useState(0);
  const isMaterial = Platform.OS === 'android';
  const isCentered = !isMaterial && Boolean(title);
  return (
    <View style={[styles.bar, isMaterial && styles.materialBar]}>
      <View style={[styles.leading, !isMaterial && styles.growingLeading]}>
        {leading}
      </View>
      {title ? (
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={isMaterial ? styles.materialTitle : styles.centeredTitle}
        >
          {title}
        </Text>
      ) : null}
      {/* Wide actions push the title off centre rather than cover it. */}
      <View
        style={[
          styles.actionArea,
          isCentered && [styles.growing, { minWidth: actionsWidth }],
        ]}
      >
        <View
          onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}
          style={styles.actions}
        >
          {actions}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: metrics.touchTarget,
    paddingHorizontal: 6,
  },
  materialBar: { minHeight: 64 },
  leading: { flexDirection: 'row', flexShrink: 1 },
  growingLeading: { flex: 1, minWidth: metrics.touchTarget },
  centeredTitle: { flexShrink: 1, maxWidth: '44%', marginHorizontal: 4 },
  materialTitle: {
    flex: 1,
    marginHorizontal: 10,
    fontSize: 22,
    fontWeight: '400',
  },
  actionArea: { flexDirection: 'row', justifyContent: 'flex-end' },
  growing: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
