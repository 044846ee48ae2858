import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@app/components';
import { createStylesHook } from '@app/theme';

/** Continues the native launch screen while stored data loads. */
export function StartupScreen(): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Stowbook"
      style={styles.screen}
    >
      <View style={styles.logo}>
        <Icon name="archive" size={48} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  logo: { padding: 12, borderRadius: 17, backgroundColor: colors.accent },
}));
