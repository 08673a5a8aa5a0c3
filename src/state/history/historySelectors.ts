import { createSelector } from "@reduxjs/toolkit";

import { buildSuggestionIndex } from "@domain/history/suggestions";

import type { RootState } from "../reduxStore";

export const selectSuggestionIndex = createSelector(
  [(state: RootState) => state.history],
  buildSuggestionIndex,
);
