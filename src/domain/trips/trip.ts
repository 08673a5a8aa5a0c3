import { groupItemsByStore } from "../items/groupItems";
import type { Item } from "../items/types";
import { findStoreById, type StoreIndex } from "../stores/storeIndex";
import type { Store } from "../stores/types";

/** Returns the open and done `items` of `store` and of "No store". */
export function getTripItems(
  items: Item[],
  storeIndex: StoreIndex,
  store: Store | undefined,
): Item[] {
  return items.filter((item) =>
    [store, undefined].includes(findStoreById(storeIndex, item.storeId)),
  );
}

/** Returns the first store after `store`, wrapping around, that has one of `openItems`. */
export function findNextStore(
  openItems: Item[],
  storeIndex: StoreIndex,
  store: Store | undefined,
): Store | undefined {
  const { stores } = storeIndex;
  const currentIndex = store ? stores.indexOf(store) : -1;
  const candidates = groupItemsByStore(openItems, storeIndex)
    .flatMap((group) => group.store ?? [])
    .filter((candidate) => candidate !== store);
  return (
    candidates.find((candidate) => stores.indexOf(candidate) > currentIndex) ??
    candidates[0]
  );
}
