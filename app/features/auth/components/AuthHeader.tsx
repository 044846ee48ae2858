import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Text } from '@app/components';
import { createStylesHook, metrics } from '@app/theme';

interface AuthHeaderProps {
  icon: IconName;
  title: string;
  message: string;
}

export function AuthHeader({
  icon,
  title,
  message,
}: AuthHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.tile}>
        <Icon name={icon} size={46} color="onAccent" />
      </View>
      <Text role="heading" variant="largeTitle" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    alignItems: 'center',
    gap: 8,
    marginHorizontal: metrics.margin,
    marginBottom: 32,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    marginBottom: 10,
    borderRadius: 17,
    backgroundColor: colors.accent,
  },
  message: { lineHeight: 22 },
}));
