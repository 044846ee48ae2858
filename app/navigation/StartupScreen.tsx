import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { drawAppIcon, LAUNCH_ICON_POINTS } from '@app/navigation/appIcon';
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
      <SvgXml xml={drawAppIcon(LAUNCH_ICON_POINTS)} />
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
}));
