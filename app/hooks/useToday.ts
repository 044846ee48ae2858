import { useSyncExternalStore } from 'react';

import { useServices } from '@app/services';
import { toCalendarDate } from '@data/dates';

/** Returns today's date as `yyyy-MM-dd`, and re-renders when the app returns on a later day. */
export function useToday(): string {
  const { appState, clock } = useServices();
  return useSyncExternalStore(appState.subscribe, () =>
    toCalendarDate(clock.now()),
  );
}
