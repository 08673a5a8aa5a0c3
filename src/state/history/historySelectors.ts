import { createSelector } from "@reduxjs/toolkit";

import { findLastTrip } from "@domain/history/findLastTrip";
import { buildSuggestionIndex } from "@domain/history/suggestions";
import { getNameKey } from "@domain/text/normalizeText";

import { selectItems } from "../lists/listSelectors";
import type { RootState } from "../reduxStore";

export const selectSuggestionIndex = createSelector(
  [(state: RootState) => state.history],
  buildSuggestionIndex,
);

export const selectOpenNameKeys = createSelector(
  [selectItems],
  (items) =>
    new Set(
      items
        .filter((item) => !item.checked)
        .map((item) => getNameKey(item.name)),
    ),
);

export const selectLastTrip = createSelector(
  [
    (state: RootState) => state.history,
    (_: RootState, listId: string) => listId,
  ],
  findLastTrip,
);
