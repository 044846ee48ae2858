import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { PhotoDraft } from '@app/features/photos/hooks/usePhotoDraft';
import type { Item } from '@data/model';
import type { ItemForm, ValidItemForm } from '@data/schemas/item';

import type { ItemDraft } from '../itemDraft';

interface FormDraftOptions {
  itemForm: UseFormReturn<ItemForm, unknown, ValidItemForm>;
  item: Item;
  photoDraft: PhotoDraft;
  restoredDraft: ItemDraft | undefined;
  onDraftChange: (draft: ItemDraft | undefined) => void;
}

/** Fills the form from `restoredDraft`, and reports each later change without a render. */
export function useFormDraft({
  itemForm: { formState, getValues, reset, subscribe },
  item,
  photoDraft,
  restoredDraft,
  onDraftChange,
}: FormDraftOptions): void {
  const { photos, cameraOpenedAt } = photoDraft;
  const hasDraft =
    formState.isDirty ||
    photoDraft.isDirty ||
    cameraOpenedAt !== undefined ||
    restoredDraft !== undefined;

  useEffect(() => {
    if (restoredDraft) {
      reset(restoredDraft.form, { keepDefaultValues: true });
    }
  }, [reset, restoredDraft]);

  useEffect(() => {
    if (!hasDraft) {
      onDraftChange(undefined);
      return undefined;
    }
    const reportDraft = (): void =>
      onDraftChange({ item, form: getValues(), photos, cameraOpenedAt });
    reportDraft();
    return subscribe({ formState: { values: true }, callback: reportDraft });
  }, [
    cameraOpenedAt,
    getValues,
    hasDraft,
    item,
    onDraftChange,
    photos,
    subscribe,
  ]);
}
