import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import type { ViewPreferences } from '../state/viewPreferences';
import {
  DEFAULT_VIEW_PREFERENCES,
  viewPreferencesChanged,
} from '../state/viewPreferences';

/** Returns the collection's remembered sort and layout, and a function that changes them. */
export function useViewPreferences(
  collectionId: string,
): [ViewPreferences, (changes: Partial<ViewPreferences>) => void] {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(
    state => state.viewPreferences[collectionId] ?? DEFAULT_VIEW_PREFERENCES,
  );
  const updatePreferences = useCallback(
    (changes: Partial<ViewPreferences>) =>
      void dispatch(viewPreferencesChanged({ collectionId, changes })),
    [dispatch, collectionId],
  );
  return [preferences, updatePreferences];
}
