import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Overlay, ProgressBar, Text } from '@app/components';
import { createStylesHook } from '@app/theme';

const TITLE = 'Saving your changes';

/** A save is atomic, so Back cannot interrupt it. */
function ignoreClose(): void {}

/** Covers the screen while a change to many items is stored. */
export function SaveProgress({ progress }: { progress: number }): ReactNode {
  const styles = useStyles();
  return (
    <Overlay label={TITLE} onClose={ignoreClose}>
      <View style={styles.scrim}>
        <View style={styles.panel}>
          <Text variant="headline" align="center">
            {TITLE}
          </Text>
          <ProgressBar label={TITLE} progress={progress} />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  panel: {
    width: 260,
    gap: 16,
    padding: 24,
    borderRadius: 14,
    backgroundColor: colors.raisedSurface,
  },
}));
