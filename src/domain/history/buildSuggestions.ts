import { MAX_SUGGESTION_COUNT } from "@constants/limits";

import { findCatalogueSuggestions } from "../catalogue/catalogueSuggestions";
import type { EnglishVariety } from "../catalogue/types";
import { parseTypedItem, type TypedItem } from "../quantity/parseTypedItem";
import { getNameKey } from "../text/normalizeText";
import { findSuggestions, type SuggestionIndex } from "./suggestions";
import type { HistoryEntry } from "./types";

export type Suggestion = TypedItem & {
  storeName: string | null;
  /** Whether `name` has a history entry, which the user can forget. */
  isRemembered: boolean;
  /** The part of the typed text that `name` matches. */
  query: string;
};

export type SuggestionLocale = {
  decimalSeparator: string;
  variety: EnglishVariety;
};

export function createEntrySuggestion(
  entry: HistoryEntry,
  query = "",
): Suggestion {
  return {
    name: entry.displayName,
    amount: { quantity: entry.lastQuantity, unit: entry.lastUnit },
    storeName: entry.lastStoreName,
    isRemembered: true,
    query,
  };
}

function createNameSuggestion(name: string, query: string): Suggestion {
  return {
    name,
    amount: undefined,
    storeName: null,
    isRemembered: false,
    query,
  };
}

function createExactSuggestion(
  index: SuggestionIndex,
  name: string,
): Suggestion {
  const nameKey = getNameKey(name);
  const match = index.find(({ entry }) => entry.nameKey === nameKey);
  return match
    ? createEntrySuggestion(match.entry, name)
    : createNameSuggestion(name, name);
}

function findEntrySuggestions(
  index: SuggestionIndex,
  query: string,
): Suggestion[] {
  return findSuggestions(index, query).map((entry) =>
    createEntrySuggestion(entry, query),
  );
}

/** Returns the history matches of `query`, then catalogue matches in the free slots. */
function findCompletions(
  index: SuggestionIndex,
  query: string,
  variety: EnglishVariety,
): Suggestion[] {
  const entrySuggestions = findEntrySuggestions(index, query);
  const catalogueNames = findCatalogueSuggestions(
    query,
    variety,
    entrySuggestions.map(({ name }) => name),
  );
  return [
    ...entrySuggestions,
    ...catalogueNames.map((name) => createNameSuggestion(name, query)),
  ];
}

/**
 * Returns the suggestions for the add bar's `text`. When it holds an amount, the parsed item comes
 * first, then entries that match the whole text, then completions of the name with that amount.
 */
export function buildSuggestions(
  index: SuggestionIndex,
  text: string,
  { decimalSeparator, variety }: SuggestionLocale,
): Suggestion[] {
  const typedItem = parseTypedItem(text, decimalSeparator);
  if (!typedItem.ok || !typedItem.value.amount)
    return findCompletions(index, text, variety);

  const { name, amount } = typedItem.value;
  const suggestions = [
    { ...createExactSuggestion(index, name), amount },
    ...findEntrySuggestions(index, text),
    ...findCompletions(index, name, variety).map((completion) => ({
      ...completion,
      amount,
    })),
  ];
  const nameKeys = suggestions.map((suggestion) => getNameKey(suggestion.name));
  return suggestions
    .filter(
      (suggestion, position) =>
        nameKeys.indexOf(getNameKey(suggestion.name)) === position,
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
