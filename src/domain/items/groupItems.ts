import { compareBySortIndex } from "../records/sortOrder";
import { findStoreById, type StoreIndex } from "../stores/storeIndex";
import type { Store } from "../stores/types";
import type { Item } from "./types";

/** `store` is undefined for the "No store" group. */
export type ItemGroup = { store: Store | undefined; items: Item[] };

/** Returns the non-empty groups in store order, with "No store" last. */
export function groupItemsByStore(
  items: Item[],
  storeIndex: StoreIndex,
): ItemGroup[] {
  const itemsByStore = new Map<Store | undefined, Item[]>(
    [...storeIndex.stores, undefined].map((store) => [store, []]),
  );
  for (const item of [...items].sort(compareBySortIndex)) {
    itemsByStore.get(findStoreById(storeIndex, item.storeId))?.push(item);
  }
  return Array.from(itemsByStore, ([store, groupItems]) => ({
    store,
    items: groupItems,
  })).filter((group) => group.items.length > 0);
}
