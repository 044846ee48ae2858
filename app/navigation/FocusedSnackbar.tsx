import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SyncSnackbar } from '@app/features/sync/components';

/** Only the top screen shows the notice, so that one timer dismisses it. */
export function FocusedSnackbar(props: { bottomOffset?: number }): ReactNode {
  return useIsFocused() && <SyncSnackbar {...props} />;
}
