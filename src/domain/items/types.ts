import type { Amount } from "../quantity/types";
import type { SyncedRecord } from "../records/types";

/** What the user specifies when adding an item. */
export type ItemDraft = Amount & {
  name: string;
  storeId: string | null;
  note: string | null;
  barcode: string | null;
  /** The barcode of the linked product, or null when the item has no product link. */
  productId: string | null;
};

export type ItemFields = ItemDraft & {
  checked: boolean;
  checkedAt: number | null;
  sortIndex: number;
};

export type Item = SyncedRecord<ItemFields & { modifiedBy: string }> & {
  listId: string;
};
