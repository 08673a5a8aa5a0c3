import { MAX_ITEM_COUNT } from "@constants/limits";

import { isNamedByBarcode } from "../barcodes/parseBarcode";
import { addAmounts } from "../quantity/arithmetic";
import type { EditContext } from "../records/types";
import { findStoreById, type StoreIndex } from "../stores/storeIndex";
import { formatCount } from "../text/formatCount";
import { getNameKey } from "../text/normalizeText";
import { editItem } from "./item";
import type { Item, ItemDraft } from "./types";

export const LIST_FULL_MESSAGE = `A list holds up to ${formatCount(MAX_ITEM_COUNT, "item")}. Clear done items or start another list.`;

/**
 * Adds the amount of `draft` to `item`, which keeps its name, note, store and product
 * and gains those that it lacks. Returns undefined when the amounts do not add.
 */
export function mergeDuplicate(
  item: Item,
  draft: ItemDraft,
  storeIndex: StoreIndex,
  context: EditContext,
): Item | undefined {
  const amount = addAmounts(item, draft);
  if (!amount) return undefined;

  const { barcode, productId } = item.barcode === null ? draft : item;
  const hasStore = findStoreById(storeIndex, item.storeId) !== undefined;
  const storeId = hasStore ? item.storeId : (draft.storeId ?? item.storeId);
  const note = item.note ?? draft.note;
  const name = isNamedByBarcode(item) ? draft.name : item.name;
  return editItem(
    item,
    { ...amount, name, storeId, note, barcode, productId },
    context,
  );
}

export function inheritDetails(draft: ItemDraft, doneItem: Item): ItemDraft {
  const { barcode, productId } = draft.barcode === null ? doneItem : draft;
  const name = isNamedByBarcode(doneItem) ? draft.name : doneItem.name;
  return {
    ...draft,
    name,
    note: draft.note ?? doneItem.note,
    barcode,
    productId,
  };
}

/** Equal names are duplicates, and so are two scans of one barcode while one of them has no real name. */
export function isDuplicate(
  item: Item,
  draft: Pick<ItemDraft, "name" | "barcode">,
): boolean {
  if (getNameKey(item.name) === getNameKey(draft.name)) return true;
  return (
    item.barcode === draft.barcode &&
    (isNamedByBarcode(item) || isNamedByBarcode(draft))
  );
}
