import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import { Overlay, ProgressBar, Text } from '@app/components';
import { createStylesHook } from '@app/theme';

export interface SaveProgressHandle {
  /** Shows a fraction from 0 to 1. `undefined` hides the panel. */
  setProgress: (progress: number | undefined) => void;
}

const TITLE = 'Saving your changes';

/** A save is atomic, so Back cannot interrupt it. */
function ignoreClose(): void {}

/** Covers the screen while a change to many items is stored. It holds the progress, so that a step re-renders nothing else. */
export function SaveProgress({
  ref,
}: {
  ref: Ref<SaveProgressHandle>;
}): ReactNode {
  const styles = useStyles();
  const [progress, setProgress] = useState<number>();
  useImperativeHandle(ref, () => ({ setProgress }), []);
  if (progress === undefined) {
    return null;
  }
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
