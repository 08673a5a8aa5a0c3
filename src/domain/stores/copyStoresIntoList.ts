import { applyLocalChanges } from "../lists/listChanges";
import type { ShoppingList } from "../lists/types";
import { type Collection, findEntry } from "../records/collection";
import type { Store } from "./types";

/**
 * Merges each of `userStores`, or its tombstone, into its copy in `list`, and
 * creates a copy where an item of a shared list uses the store.
 */
export function copyStoresIntoList(
  list: ShoppingList,
  userStores: Collection<Store>,
  changeTag: string,
): ShoppingList {
  const sharedItems = list.isShared ? Object.values(list.items.records) : [];
  const usedStoreIds = new Set(sharedItems.map((item) => item.storeId));
  const hasCopy = (id: string): boolean =>
    findEntry(list.listStores, id) !== undefined;

  const copies = Object.values(userStores.records)
    .filter(({ id }) => hasCopy(id) || usedStoreIds.has(id))
    .map((store) => ({ ...store, listId: list.header.id }));
  const tombstones = Object.values(userStores.tombstones).filter(({ id }) =>
    hasCopy(id),
  );
  return applyLocalChanges(
    list,
    { listStores: [...copies, ...tombstones] },
    changeTag,
  );
}
