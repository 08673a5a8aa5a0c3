import { MAX_SUGGESTION_COUNT } from "@constants/limits";

import { getSearchText } from "../text/searchText";
import type { History, HistoryEntry } from "./types";

/** History entries in rank order, each with its precomputed search text. */
export type SuggestionIndex = { entry: HistoryEntry; searchText: string }[];

// An add replaces one entry, so the next index reuses the search text of all others.
const searchTextCache = new WeakMap<HistoryEntry, string>();

function getEntrySearchText(entry: HistoryEntry): string {
  const searchText =
    searchTextCache.get(entry) ?? getSearchText(entry.displayName);
  searchTextCache.set(entry, searchText);
  return searchText;
}

function compareByRank(first: HistoryEntry, second: HistoryEntry): number {
  return (
    second.useCount - first.useCount || second.lastUsedAt - first.lastUsedAt
  );
}

export function buildSuggestionIndex(history: History): SuggestionIndex {
  return [...history.entries]
    .sort(compareByRank)
    .map((entry) => ({ entry, searchText: getEntrySearchText(entry) }));
}

/** Returns the best-ranked entries that have a word starting with `query`. */
export function findSuggestions(
  index: SuggestionIndex,
  query: string,
): HistoryEntry[] {
  const queryText = getSearchText(query);
  if (queryText === "") return [];

  const suggestions: HistoryEntry[] = [];
  for (const { entry, searchText } of index) {
    if (searchText.includes(queryText)) suggestions.push(entry);
    if (suggestions.length === MAX_SUGGESTION_COUNT) break;
  }
  return suggestions;
}

/** Returns the names of the `maxCount` best-ranked entries that are not in `openNameKeys`. */
export function findUsualNames(
  index: SuggestionIndex,
  openNameKeys: Set<string>,
  maxCount: number,
): string[] {
  return index
    .slice(0, maxCount + openNameKeys.size)
    .filter(({ entry }) => !openNameKeys.has(entry.nameKey))
    .slice(0, maxCount)
    .map(({ entry }) => entry.displayName);
}
