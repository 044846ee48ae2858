import { diffPhotos } from '@app/features/photos/draft';
import { deleteTemporaryFiles } from '@app/features/photos/temporaryPhotos';
import { rejectDrafts } from '@app/features/sync/rejectDrafts';
import { reportFailure } from '@app/features/sync/reportFailure';
import { noticeShown } from '@app/features/sync/state/notices';
import type { AppRuntime } from '@app/redux/runtime';
import type { Services } from '@app/services';
import {
  draftItemCreate,
  draftItemUpdate,
  type ItemInput,
} from '@data/edits/drafts';
import { formatValueInput } from '@data/formatting';
import type { CollectionContent } from '@data/model';
import { normalizeTags } from '@data/tags';

import type { ItemDraft } from './itemDraft';

/** The code with which the server would reject the editor's save. */
export type AccessError = 'forbidden' | 'not_found';

interface RejectedItemDraft {
  collectionId: string;
  /** The collection as the editor last showed it. */
  content: CollectionContent | undefined;
  draft: ItemDraft;
  isNew: boolean;
  code: AccessError;
}

/** The form may be invalid, so each changed value stays the text that was typed. */
function getTypedInput({ item, form }: ItemDraft, locale: string): ItemInput {
  const values = { ...item.values };
  for (const [fieldId, text = ''] of Object.entries(form.values)) {
    if (text !== formatValueInput(item.values[fieldId], locale)) {
      values[fieldId] = text;
    }
  }
  return { ...form, values, tags: normalizeTags(form.tags) };
}

/** Moves an editor's text and new photos to the "Not saved" list, and tells the user. It never rejects. */
export async function rejectItemDraft(
  runtime: AppRuntime,
  services: Services,
  { collectionId, content, draft, isNew, code }: RejectedItemDraft,
): Promise<void> {
  const { item, photos } = draft;
  const input = getTypedInput(draft, services.locale);
  const reportStorageFailure = (error: unknown): void =>
    reportFailure(services.crashReporter, 'storage', error);

  await rejectDrafts(runtime, {
    collectionId,
    content,
    drafts: isNew
      ? draftItemCreate(item.id, input)
      : draftItemUpdate(item, input),
    rejection: { code },
  }).catch(reportStorageFailure);
  await runtime.photoQueue
    .addFailedPhotos(
      {
        collectionId,
        itemId: item.id,
        changes: diffPhotos(item.photos, photos),
      },
      code === 'forbidden' ? 'forbidden' : 'item_missing',
    )
    .catch(reportStorageFailure);
  deleteTemporaryFiles(services, photos);

  const text = "You can no longer edit here, so your changes weren't saved.";
  runtime.store.dispatch(noticeShown({ text, action: 'showNotSaved' }));
}
