import type { EditDraft } from '@data/edits/types';
import type { CollectionContent, Item } from '@data/model';

/** The props of a sheet that describes one change to the selected items. */
export interface BulkSheetProps {
  content: CollectionContent;
  items: readonly Item[];
  onSave: (drafts: EditDraft[], undoMessage: string) => void;
  onClose: () => void;
}
