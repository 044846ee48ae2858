import type { StoredPhotoDraft } from '@app/features/photos/draft';
import type { Item } from '@data/model';
import type { ItemForm } from '@data/schemas/item';

/** The unsaved state of the Item Editor. */
export interface ItemDraft extends StoredPhotoDraft {
  /** The item as it was when the editor opened. */
  item: Item;
  form: ItemForm;
}
