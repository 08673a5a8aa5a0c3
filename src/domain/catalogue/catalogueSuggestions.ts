import { MAX_SUGGESTION_COUNT } from "@constants/limits";

import { getSearchText } from "../text/searchText";
import { CATALOGUE, getDisplayNames } from "./catalogue";
import { getStemKey } from "./nameWords";
import type { EnglishVariety } from "./types";

const AMERICAN_REGION_CODES = ["US", "CA", "PR", "PH"];

const searchIndex = CATALOGUE.map((entry) => {
  const british = getDisplayNames(entry).map((name) => ({
    name,
    searchText: getSearchText(name),
    stemKey: getStemKey(name),
  }));
  return {
    isCommon: entry.isCommon,
    british,
    american: [...british].reverse(),
  };
});

export function getEnglishVariety(regionCode: string | null): EnglishVariety {
  return AMERICAN_REGION_CODES.includes(regionCode ?? "")
    ? "american"
    : "british";
}

/**
 * Returns names that have a word starting with `query`, for the suggestion slots that
 * `historyNames` leave free. Common entries come first, then matches of the first word.
 */
export function findCatalogueSuggestions(
  query: string,
  variety: EnglishVariety,
  historyNames: string[] = [],
): string[] {
  const queryText = getSearchText(query);
  if (queryText === "") return [];

  const historyKeys = new Set(historyNames.map(getStemKey));
  return searchIndex
    .flatMap((entry) => {
      const names = entry[variety];
      const match = names.find(({ searchText }) =>
        searchText.includes(queryText),
      );
      if (!match || names.some(({ stemKey }) => historyKeys.has(stemKey)))
        return [];
      const score =
        (entry.isCommon ? 2 : 0) +
        (match.searchText.startsWith(queryText) ? 1 : 0);
      return { name: match.name, score };
    })
    .sort(
      (first, second) =>
        second.score - first.score || first.name.length - second.name.length,
    )
    .slice(0, Math.max(0, MAX_SUGGESTION_COUNT - historyNames.length))
    .map(({ name }) => name);
}
