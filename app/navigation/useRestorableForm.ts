import { useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { useRouteDraft } from '@app/navigation/routeDrafts';

type RestorableForm<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getFieldState' | 'getValues' | 'reset'
>;

/**
 * Keeps a modal form's input across a process death and an expired session. Only the
 * changed values are kept, so that saving does not revert what others changed meanwhile.
 */
export function useRestorableForm<Values extends FieldValues>({
  getFieldState,
  getValues,
  reset,
}: RestorableForm<Values>): void {
  const params: { draft?: Partial<Values> } | undefined = useRoute().params;
  const [restoredValues] = useState(params?.draft);

  useEffect(() => {
    if (restoredValues) {
      reset({ ...getValues(), ...restoredValues }, { keepDefaultValues: true });
    }
  }, [getValues, reset, restoredValues]);

  const getChangedValues = useCallback(() => {
    const changedEntries = Object.entries(getValues()).filter(
      ([name]) => getFieldState(name as FieldPath<Values>).isDirty,
    );
    return changedEntries.length > 0
      ? Object.fromEntries(changedEntries)
      : undefined;
  }, [getFieldState, getValues]);
  useRouteDraft(getChangedValues);
}
