import {
  draftCountStep,
  draftItemCreate,
  draftUpdate,
} from '@data/edits/drafts';
import type { EditDraft } from '@data/edits/types';
import { generateId } from '@data/ids';

import { COUNT_FIELD_ID, PEAS_ID } from './TestDevice';

export const TAKE_PORTION = draftCountStep(PEAS_ID, COUNT_FIELD_ID, -1);

export function draftRename(itemId: string, name: string): EditDraft[] {
  return draftUpdate('item', itemId, { name });
}

export function draftNewItems(count: number, description = ''): EditDraft[] {
  return Array.from({ length: count }, (_, index) =>
    draftItemCreate(generateId(), { name: `Item ${index}`, description }),
  ).flat();
}
