import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { metrics } from '@app/theme';

import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Bars keep their height, so their text scales less than content does. */
export const BAR_FONT_SCALE_LIMIT = 1.3;

export interface BarButtonProps {
  title: string;
  /** Bold, for the action that completes the screen. */
  isPrimary?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A text button for a bar. For a glyph, use `IconButton`. */
export function BarButton({
  title,
  isPrimary = false,
  disabled,
  onPress,
}: BarButtonProps): ReactNode {
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles.textButton]}
    >
      <Text
        variant={isPrimary ? 'headline' : 'form'}
        color="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** Opens a screen's menu, with the platform's glyph. */
export function MoreButton({
  label = 'More actions',
  onPress,
}: {
  label?: string;
  onPress: () => void;
}): ReactNode {
  const icon =
    Platform.OS === 'android'
      ? 'dots-vertical'
      : 'dots-horizontal-circle-outline';
  return <IconButton icon={icon} label={label} onPress={onPress} />;
}

/** Leaves a modal screen: text on iOS, a cross on Android. */
export function CloseButton({
  title,
  onPress,
}: Pick<BarButtonProps, 'title' | 'onPress'>): ReactNode {
  return Platform.OS === 'android' ? (
    <IconButton
      icon="close"
      label={title}
      color="text"
      size={24}
      onPress={onPress}
    />
  ) : (
    <BarButton title={title} onPress={onPress} />
  );
}

/** With less room than this, only the first letters of a title would show. */
const MIN_WIDTH_FOR_BACK_TITLE = 84;

export function BackButton({
  title,
  onPress,
}: Pick<BarButtonProps, 'title' | 'onPress'>): ReactNode {
  const [hasRoomForTitle, setHasRoomForTitle] = useState(true);
  if (Platform.OS === 'android') {
    return (
      <IconButton
        icon="arrow-left"
        label="Back"
        color="text"
        size={24}
        onPress={onPress}
      />
    );
  }
  return (
    <View
      style={styles.backArea}
      onLayout={event =>
        setHasRoomForTitle(
          event.nativeEvent.layout.width >= MIN_WIDTH_FOR_BACK_TITLE,
        )
      }
    >
      <Touchable
        aria-label="Back"
        onPress={() => onPress()}
        style={[styles.button, styles.backButton]}
      >
        <Icon name="chevron-left" size={32} color="accent" />
        {hasRoomForTitle && (
          <Text
            variant="form"
            color="accent"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            style={styles.backTitle}
          >
            {title}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: metrics.touchTarget,
    minHeight: metrics.touchTarget,
    borderRadius: metrics.touchTarget / 2,
  },
  textButton: { paddingHorizontal: 10 },
  backArea: { flex: 1, flexDirection: 'row' },
  backButton: { flexShrink: 1, maxWidth: 220, paddingRight: 6 },
  backTitle: { flexShrink: 1, marginLeft: -1 },
});
