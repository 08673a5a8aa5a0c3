import { createSelector } from "@reduxjs/toolkit";

import { MAX_RECENT_LIST_COUNT } from "@constants/limits";
import type { Item } from "@domain/items/types";
import type { ShoppingList } from "@domain/lists/types";
import { compareBySortIndex } from "@domain/records/sortOrder";

import type { RootState } from "../reduxStore";

export type ItemReference = Pick<Item, "id" | "listId">;

/** Includes a list that the user is leaving, which only sync may see. */
export function selectStoredList(
  state: RootState,
  listId: string,
): ShoppingList | undefined {
  return state.lists.records[listId];
}

export function selectList(
  state: RootState,
  listId: string,
): ShoppingList | undefined {
  const list = selectStoredList(state, listId);
  return list?.isLeaving ? undefined : list;
}

export function selectItem(
  state: RootState,
  { id, listId }: ItemReference,
): Item | undefined {
  return selectList(state, listId)?.items.records[id];
}

export const selectItems = createSelector(
  [
    (state: RootState, listId: string) =>
      selectList(state, listId)?.items.records,
  ],
  (itemsById) => Object.values(itemsById ?? {}),
);

export const selectSortedLists = createSelector(
  [(state: RootState) => state.lists.records],
  (listsById) =>
    Object.values(listsById)
      .filter((list) => !list.isLeaving)
      .sort((first, second) => compareBySortIndex(first.header, second.header)),
);

/** Most recently opened first, then the lists that were never opened. */
export const selectRecentLists = createSelector(
  [selectSortedLists, (state: RootState) => state.settings.recentListIds],
  (lists, recentListIds) => {
    const openedLists = recentListIds.flatMap(
      (id) => lists.find((list) => list.header.id === id) ?? [],
    );
    return [...new Set([...openedLists, ...lists])].slice(
      0,
      MAX_RECENT_LIST_COUNT,
    );
  },
);
