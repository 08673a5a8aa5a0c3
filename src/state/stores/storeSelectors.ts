import { createSelector } from "@reduxjs/toolkit";

import { createCollection } from "@domain/records/collection";
import { compareBySortIndex } from "@domain/records/sortOrder";
import { buildStoreIndex } from "@domain/stores/storeIndex";

import { selectList, selectSortedLists } from "../lists/listSelectors";
import type { RootState } from "../reduxStore";

export const selectSortedStores = createSelector(
  [(state: RootState) => state.stores.records],
  (storesById) => Object.values(storesById).sort(compareBySortIndex),
);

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
  return selectItemCountsByStoreId(state).get(storeId) ?? 0;
}
