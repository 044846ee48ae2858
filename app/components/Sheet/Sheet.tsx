import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, metrics } from '@app/theme';

import { IconButton } from '../Button';
import { Overlay } from '../Overlay';
import { Text } from '../Text';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /**
   * `content` fits the children and scrolls them when they overflow. `full` has
   * a fixed height and does not scroll: use it for a virtualised list or text inputs.
   */
  size?: 'content' | 'full';
  /** Stays at the bottom of a `full` sheet. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

const MAX_WIDTH = 560;
const TOP_GAP = 8;
const FULL_SNAP_POINTS = ['100%'];

/** A bottom sheet, open while mounted. */
export function Sheet({
  title,
  subtitle,
  size = 'content',
  footer,
  onClose,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFull = size === 'full';
  const bottomPadding = { paddingBottom: insets.bottom };
  useEffect(() => Keyboard.dismiss(), []);

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="close"
        label="Close"
        color="secondaryText"
        size={22}
        onPress={onClose}
      />
    </View>
  );

  return (
    <Overlay label={title} onClose={onClose}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={styles.scrim}
      />
      <BottomSheet
        // By default the sheet is one accessibility element, which hides its content.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        enableDynamicSizing={!isFull}
        enableContentPanningGesture={!isFull}
        snapPoints={isFull ? FULL_SNAP_POINTS : undefined}
        topInset={insets.top + TOP_GAP}
        style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
        onClose={onClose}
      >
        {isFull ? (
          // The sheet has no height before its first layout, and an unbounded list renders every row.
          <View style={[styles.full, bottomPadding, { maxHeight: height }]}>
            {header}
            <View style={styles.full}>{children}</View>
            {footer}
          </View>
        ) : (
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={bottomPadding}
          >
            {header}
            {children}
            {footer}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Overlay>
  );
}

function SheetBackground(): ReactNode {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  background: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: 14,
    borderTopRightRadius: 14,
    backgroundColor: colors.sheetBackground,
  },
  handle: { alignItems: 'center', paddingTop: 6, paddingBottom: 6 },
  grabber: {
    width: 36,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.separator,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: metrics.margin + 4,
    paddingRight: 6,
    paddingBottom: 10,
  },
  titles: { flex: 1, gap: 2 },
  full: { flex: 1 },
}));
