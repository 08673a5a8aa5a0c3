import type { Collection } from "../records/collection";
import { compareBySortIndex } from "../records/sortOrder";
import { getNameKey } from "../text/normalizeText";
import type { ListStore, Store } from "./types";

/** The stores that one list can use. Stores with the same name key count as one. */
export type StoreIndex = {
  /** One store per name key, in display order. */
  stores: Store[];
  /** Maps the id of every live store to its representative in `stores`. */
  storesById: Map<string, Store>;
};

export function buildStoreIndex(
  listStores: Collection<ListStore>,
  userStores: Collection<Store>,
): StoreIndex {
  const candidates = Object.values({
    ...userStores.records,
    ...listStores.records,
  }).sort(compareBySortIndex);
  const ownStores = candidates.filter(
    (store) => store.id in userStores.records,
  );
  const otherStores = candidates.filter(
    (store) => !(store.id in userStores.records),
  );

  // The user's own store represents its name key, so its colour and order apply.
  const storesByNameKey = new Map<string, Store>();
  const storesById = new Map<string, Store>();
  for (const store of [...ownStores, ...otherStores]) {
    const nameKey = getNameKey(store.name);
    const representative = storesByNameKey.get(nameKey) ?? store;
    storesByNameKey.set(nameKey, representative);
    storesById.set(store.id, representative);
  }
  return {
    stores: [...storesByNameKey.values()].sort(compareBySortIndex),
    storesById,
  };
}

/** Returns undefined, which means "No store", for a null, unknown or deleted `storeId`. */
export function findStoreById(
  storeIndex: StoreIndex,
  storeId: string | null,
): Store | undefined {
  return storeId === null ? undefined : storeIndex.storesById.get(storeId);
}
