import { MAX_ITEM_COUNT } from "@constants/limits";

import type { ShoppingList } from "../lists/types";
import {
  compareBySortIndex,
  getNextSortIndex,
  SORT_INDEX_STEP,
} from "../records/sortOrder";
import type { EditContext } from "../records/types";
import { createFailure, createSuccess, type Result } from "../result";
import type { StoreIndex } from "../stores/storeIndex";
import { getNameKey } from "../text/normalizeText";
import { createItem, createItemDraft } from "./item";
import {
  inheritDetails,
  isDuplicate,
  LIST_FULL_MESSAGE,
  mergeDuplicate,
} from "./duplicates";
import type { Item, ItemDraft } from "./types";

type AdditionDraft = ItemDraft & { checked: boolean };

export type Additions = {
  /** For each draft, the item that it created or merged into. */
  resultItems: Item[];
  createdItems: Item[];
  /** The existing open items that drafts merged into. */
  merges: { item: Item; itemBeforeMerge: Item }[];
  /** The done items that `createdItems` of the same names replace. */
  replacedItems: Item[];
};

/** Duplicates share at least one of these keys. */
function getDuplicateKeys({ name, barcode }: ItemDraft): string[] {
  return barcode === null ? [getNameKey(name)] : [getNameKey(name), barcode];
}

/**
 * Decides for each of `drafts` whether it merges into an open item, replaces a done one or
 * gets a new row. A checked draft never merges. Fails when the new rows do not all fit.
 */
export function planAdditions(
  list: ShoppingList,
  drafts: AdditionDraft[],
  storeIndex: StoreIndex,
  context: EditContext,
): Result<Additions> {
  const { records } = list.items;
  const items = Object.values(records);
  const changedItems = new Map<string, Item>();
  const replacedItems = new Set<Item>();
  const idsByKey = new Map(
    drafts.flatMap(getDuplicateKeys).map((key) => [key, new Set<string>()]),
  );
  const firstSortIndex = getNextSortIndex(items);

  function indexItem(item: Item): void {
    for (const key of getDuplicateKeys(item)) idsByKey.get(key)?.add(item.id);
  }

  function findDuplicates(draft: ItemDraft): Item[] {
    return getDuplicateKeys(draft)
      .flatMap((key) => [...(idsByKey.get(key) ?? [])])
      .flatMap((id) => changedItems.get(id) ?? records[id] ?? [])
      .filter((item) => !replacedItems.has(item) && isDuplicate(item, draft))
      .sort(compareBySortIndex);
  }

  function planItem(draft: AdditionDraft, sortIndex: number): Item {
    const { checked } = draft;
    const duplicates = findDuplicates(draft);
    for (const item of duplicates) {
      if (checked || item.checked) continue;
      const mergedItem = mergeDuplicate(item, draft, storeIndex, context);
      if (mergedItem) return mergedItem;
    }

    const doneItems = duplicates.filter(
      (item) => item.checked && item.id in records,
    );
    for (const item of doneItems) replacedItems.add(item);
    const fields = {
      ...doneItems.reduce(inheritDetails, createItemDraft(draft)),
      checked,
      checkedAt: checked ? context.now : null,
      sortIndex,
    };
    return createItem(list.header.id, fields, context);
  }

  items.forEach(indexItem);
  const resultItems = drafts.map((draft, index) => {
    const item = planItem(draft, firstSortIndex + index * SORT_INDEX_STEP);
    changedItems.set(item.id, item);
    indexItem(item);
    return item;
  });

  const createdItems = [...changedItems.values()].filter(
    (item) => !(item.id in records),
  );
  const addedRowCount = createdItems.length - replacedItems.size;
  if (addedRowCount > 0 && items.length + addedRowCount > MAX_ITEM_COUNT)
    return createFailure(LIST_FULL_MESSAGE);

  return createSuccess({
    resultItems,
    createdItems,
    merges: [...changedItems.values()].flatMap((item) => {
      const itemBeforeMerge = records[item.id];
      return itemBeforeMerge ? { item, itemBeforeMerge } : [];
    }),
    replacedItems: [...replacedItems],
  });
}
