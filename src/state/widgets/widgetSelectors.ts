import { createSelector } from "@reduxjs/toolkit";

import type { ShoppingList } from "@domain/lists/types";
import { isAccessRevoked } from "@domain/sharing/membership";

import { selectSortedLists } from "../lists/listSelectors";
import type { RootState } from "../reduxStore";

export const selectWidgetListOptions = createSelector(
  [selectSortedLists],
  (lists) => lists.filter((list) => !isAccessRevoked(list)),
);

/** Returns the chosen list or, while that is unset or unavailable, the first. */
export function selectWidgetList(state: RootState): ShoppingList | undefined {
  const lists = selectWidgetListOptions(state);
  return (
    lists.find((list) => list.header.id === state.settings.widgetListId) ??
    lists[0]
  );
}
