import type { ReactNode } from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

export interface ChipGroupProps {
  /** Keeps the chips on one scrolling line. By default they wrap. */
  scrollable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChipGroup({
  scrollable = false,
  style,
  children,
}: ChipGroupProps): ReactNode {
  if (!scrollable) {
    return (
      <View style={[styles.group, styles.wrapping, style]}>{children}</View>
    );
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.group, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 7,
  },
  wrapping: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0 },
});
