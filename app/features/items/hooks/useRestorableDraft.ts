import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { DraftPhoto } from '@app/features/photos/draft';
import type { PhotoDraft } from '@app/features/photos/hooks/usePhotoDraft';
import type { ScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services';
import type { Item } from '@data/model';
import type { ItemForm, ValidItemForm } from '@data/schemas/item';

/** The unsaved state of the Item Editor. */
export interface ItemDraft {
  /** The item as it was when the editor opened. */
  item: Item;
  form: ItemForm;
  photos: readonly DraftPhoto[];
}

const DEBOUNCE_MS = 300;

/**
 * Mirrors the editor into its route's parameters, which the navigator restores
 * after the system kills the app, as Android may while the camera is open.
 */
export function useRestorableDraft(
  {
    getValues,
    reset,
    subscribe,
  }: UseFormReturn<ItemForm, unknown, ValidItemForm>,
  item: Item,
  { photos, isDirty: hasPhotoChanges }: PhotoDraft,
  draft: ItemDraft | undefined,
): void {
  const { clock } = useServices();
  const navigation = useNavigation<ScreenProps<'ItemEditor'>['navigation']>();
  const [restoredForm] = useState(draft?.form);

  useEffect(() => {
    if (restoredForm) {
      reset(restoredForm, { keepDefaultValues: true });
    }
  }, [reset, restoredForm]);

  // The draft's photos also need updating when they return to the item's own.
  const arePhotosOutdated = draft ? draft.photos !== photos : hasPhotoChanges;

  useEffect(() => {
    let cancelTimer: (() => void) | undefined;

    function updateDraft(): void {
      // The form mutates `values` in place, so it is copied.
      const form = { ...getValues(), values: { ...getValues('values') } };
      if (navigation.isFocused()) {
        navigation.setParams({ draft: { item, form, photos } });
      }
    }

    function scheduleUpdate(): void {
      cancelTimer?.();
      cancelTimer = clock.setTimeout(updateDraft, DEBOUNCE_MS);
    }

    if (arePhotosOutdated) {
      scheduleUpdate();
    }
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: scheduleUpdate,
    });
    return () => {
      unsubscribe();
      cancelTimer?.();
    };
  }, [
    arePhotosOutdated,
    clock,
    getValues,
    item,
    navigation,
    photos,
    subscribe,
  ]);
}
