import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook, DarkThemeScope } from '@app/theme';

export interface PhotoLabelProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Capsule({ style, children }: PhotoLabelProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.capsule, style]}>{children}</View>;
}

/** A dark capsule that keeps its content readable over any photo. */
export function PhotoLabel(props: PhotoLabelProps): ReactNode {
  return (
    <DarkThemeScope>
      <Capsule {...props} />
    </DarkThemeScope>
  );
}

const useStyles = createStylesHook(colors => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: 20,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
