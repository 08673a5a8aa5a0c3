import { createSelector } from "@reduxjs/toolkit";

import { createCollection } from "@domain/records/collection";
import { buildStoreIndex } from "@domain/stores/storeIndex";
import type { Store } from "@domain/stores/types";

import { selectList, selectSortedLists } from "../lists/listSelectors";
import type { RootState } from "../reduxStore";

const selectUserStoreIndex = createSelector(
  [(state: RootState) => state.stores],
  (userStores) => buildStoreIndex(createCollection(), userStores),
);

/** One store per name key: two of the user's devices can each create a store of one name. */
export function selectSortedStores(state: RootState): Store[] {
  return selectUserStoreIndex(state).stores;
}

/** Returns the store `storeId` and every other with its name key. An edit applies to them all. */
export function selectSameNamedStores(
  state: RootState,
  storeId: string,
): Store[] {
  const { storesById } = selectUserStoreIndex(state);
  return Object.values(state.stores.records).filter(
    ({ id }) => storesById.get(id) === storesById.get(storeId),
  );
}

export const selectStoreIndex = createSelector(
  [
    (state: RootState, listId: string) => selectList(state, listId)?.listStores,
    (state: RootState) => state.stores,
  ],
  (listStores, userStores) =>
    buildStoreIndex(listStores ?? createCollection(), userStores),
);

const selectItemCountsByStoreId = createSelector(
  [selectSortedLists],
  (lists) => {
    const itemCounts = new Map<string | null, number>();
    for (const list of lists) {
      for (const { storeId } of Object.values(list.items.records)) {
        itemCounts.set(storeId, (itemCounts.get(storeId) ?? 0) + 1);
      }
    }
    return itemCounts;
  },
);

/** Counts the open and done items of all lists. */
export function selectStoreItemCount(
  state: RootState,
  storeId: string,
): number {
  const itemCounts = selectItemCountsByStoreId(state);
  return selectSameNamedStores(state, storeId).reduce(
    (total, { id }) => total + (itemCounts.get(id) ?? 0),
    0,
  );
}
