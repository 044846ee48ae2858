import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type MenuAction, Text, Touchable } from '@app/components';
import { metrics } from '@app/theme';

interface ToolButtonProps extends MenuAction {
  style?: StyleProp<ViewStyle>;
}

/** A glyph above its title. Buttons in one row share the width equally. */
export function ToolButton({
  title,
  icon,
  isDestructive = false,
  disabled,
  onPress,
  style,
}: ToolButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={title}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {icon && (
        <Icon
          name={icon}
          size={24}
          color={isDestructive ? 'destructive' : 'accent'}
        />
      )}
      <Text
        color={isDestructive ? 'destructive' : 'text'}
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 10,
    borderRadius: metrics.cardRadius,
  },
  title: { fontSize: 12 },
});
