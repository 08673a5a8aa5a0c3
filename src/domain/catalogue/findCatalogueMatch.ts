import { memoizeByName } from "../text/memoizeByName";
import { CATALOGUE, getAllNames } from "./catalogue";
import {
  AISLES_BY_MODIFIER,
  CONTAINER_WORDS,
  NEUTRAL_MODIFIERS,
} from "./modifiers";
import { getStem, splitWords } from "./nameWords";
import type { CatalogueMatch } from "./types";

/** The ends of "Tuna in olive oil" and "Lemons for the cake". */
const TRAILING_PHRASE = /\s\(?(in|for|with)\s.*/i;

const namedEntries = CATALOGUE.flatMap((entry) =>
  getAllNames(entry).map((name) => ({ words: splitWords(name), entry })),
);
const entriesByName = new Map(
  namedEntries.map(({ words, entry }) => [words.join(" "), entry]),
);
const entriesByStem = new Map(
  namedEntries.map(({ words, entry }) => [words.map(getStem).join(" "), entry]),
);

/** Matches the longest suffix of `words`, because an English compound ends with its head noun. */
function matchSuffix(words: string[]): CatalogueMatch | undefined {
  const stems = words.map(getStem);
  for (const index of words.keys()) {
    const entry =
      entriesByName.get(words.slice(index).join(" ")) ??
      entriesByStem.get(stems.slice(index).join(" "));
    if (!entry) continue;

    const modifiers = stems.slice(0, index);
    const isSameProduct =
      entry.allowsAnyModifier ??
      modifiers.every(
        (modifier) =>
          NEUTRAL_MODIFIERS.has(modifier) || CONTAINER_WORDS.has(modifier),
      );
    return {
      aisle:
        modifiers
          .map((modifier) => AISLES_BY_MODIFIER.get(modifier))
          .find(Boolean) ?? entry.aisle,
      emoji: isSameProduct ? entry.emoji : undefined,
    };
  }
  return undefined;
}

/** Drops trailing neutral modifiers ("salmon fillets", "milk, semi-skimmed") until `words` match. */
function matchWords(words: string[]): CatalogueMatch | undefined {
  const match = matchSuffix(words);
  if (match || !NEUTRAL_MODIFIERS.has(words.at(-1) ?? "")) return match;
  return matchWords(words.slice(0, -1));
}

/** Returns the aisle of the item `name`, and an emoji only when it is certain to fit. */
export const findCatalogueMatch = memoizeByName((name) =>
  matchWords(splitWords(name.replace(TRAILING_PHRASE, ""))),
);
