import { MAX_ITEM_COUNT } from "@constants/limits";

import { isNamedByBarcode } from "../barcodes/parseBarcode";
import type { ShoppingList } from "../lists/types";
import { addAmounts } from "../quantity/arithmetic";
import { compareBySortIndex, getNextSortIndex } from "../records/sortOrder";
import { createTombstone } from "../records/tombstone";
import type { EditContext, Tombstone } from "../records/types";
import { createFailure, createSuccess, type Result } from "../result";
import { findStoreById, type StoreIndex } from "../stores/storeIndex";
import { formatCount } from "../text/formatCount";
import { getNameKey } from "../text/normalizeText";
import { createItem, editItem } from "./item";
import type { Item, ItemDraft } from "./types";

export const LIST_FULL_MESSAGE = `A list holds up to ${formatCount(MAX_ITEM_COUNT, "item")}. Clear done items or start another list.`;

export type Addition = {
  /** The new item, or the open duplicate after the merge. */
  item: Item;
  /** The open duplicate before the merge. Undefined when `item` is new. */
  itemBeforeMerge?: Item;
  /** The done items of the same name that `item` replaces. */
  tombstones: Tombstone[];
};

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

function inheritDetails(draft: ItemDraft, doneItem: Item): ItemDraft {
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

/** Decides whether `draft` merges into an open item, replaces a done one or gets a new row. */
export function planAddition(
  list: ShoppingList,
  draft: ItemDraft,
  storeIndex: StoreIndex,
  context: EditContext,
): Result<Addition> {
  const items = Object.values(list.items.records);
  const duplicates = items
    .filter((item) => isDuplicate(item, draft))
    .sort(compareBySortIndex);

  for (const openItem of duplicates.filter((item) => !item.checked)) {
    const item = mergeDuplicate(openItem, draft, storeIndex, context);
    if (item)
      return createSuccess({ item, itemBeforeMerge: openItem, tombstones: [] });
  }

  const doneItems = duplicates.filter((item) => item.checked);
  if (doneItems.length === 0 && items.length >= MAX_ITEM_COUNT) {
    return createFailure(LIST_FULL_MESSAGE);
  }

  const fields = {
    ...doneItems.reduce(inheritDetails, draft),
    checked: false,
    checkedAt: null,
    sortIndex: getNextSortIndex(items),
  };
  return createSuccess({
    item: createItem(list.header.id, fields, context),
    tombstones: doneItems.map((item) => createTombstone(item.id, context)),
  });
}
