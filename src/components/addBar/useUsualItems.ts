import { weakMapMemoize } from "@reduxjs/toolkit";
import { useState } from "react";

import {
  createEntrySuggestion,
  type Suggestion,
} from "@domain/history/buildSuggestions";
import { findHistoryEntries } from "@domain/history/history";
import { findUsualNames } from "@domain/history/suggestions";
import { findStoreByName } from "@domain/stores/store";
import type { Store } from "@domain/stores/types";
import { getNameKey } from "@domain/text/normalizeText";
import {
  selectOpenNameKeys,
  selectSuggestionIndex,
} from "@state/history/historySelectors";
import { useAppSelector } from "@state/hooks";
import { selectStoreIndex } from "@state/stores/storeSelectors";

export type UsualItem = {
  suggestion: Suggestion;
  store: Store | undefined;
  isAdded: boolean;
};

/** Memoised, so that an addition re-renders only the control of its own entry. */
const getEntrySuggestion = weakMapMemoize(createEntrySuggestion);

/**
 * Returns the most used items that were not open on `listId` when the component mounted.
 * An item keeps its position once it is added, so that no control moves between taps.
 */
export function useUsualItems(listId: string, maxCount: number): UsualItem[] {
  const history = useAppSelector((state) => state.history);
  const index = useAppSelector(selectSuggestionIndex);
  const openNameKeys = useAppSelector((state) =>
    selectOpenNameKeys(state, listId),
  );
  const { stores } = useAppSelector((state) => selectStoreIndex(state, listId));
  const [names] = useState(() => findUsualNames(index, openNameKeys, maxCount));

  const entries = findHistoryEntries(history, names);
  return names
    .flatMap((name) => entries.get(getNameKey(name)) ?? [])
    .map((entry) => ({
      suggestion: getEntrySuggestion(entry),
      store: findStoreByName(stores, entry.lastStoreName),
      isAdded: openNameKeys.has(entry.nameKey),
    }));
}
