import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@app/components';
import { createStylesHook } from '@app/theme';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** A person's initials in a circle. It is decorative: the name is always beside it. */
export function Avatar({
  name,
  size = 36,
}: {
  name: string;
  size?: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      <Text
        color="accent"
        weight="600"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
}));
