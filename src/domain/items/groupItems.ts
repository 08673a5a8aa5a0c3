import { groupByKey } from "../groupByKey";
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
  const itemsByStore = groupByKey(items, (item) =>
    findStoreById(storeIndex, item.storeId),
  );
  return [...storeIndex.stores, undefined].flatMap((store) => {
    const groupItems = itemsByStore.get(store);
    return groupItems
      ? { store, items: groupItems.sort(compareBySortIndex) }
      : [];
  });
}
