import { getNameKey } from "./normalizeText";

const COMBINING_ACCENT = /[\u0300-\u036F]/g;
const POSSESSIVE_APOSTROPHE = /'(?=s\b|$)/g;
const WORD_SEPARATORS = /[\s\-–—'"“”/(),.:&+]+/g;

/** Letters that NFD does not decompose, and the Greek final sigma. */
const LETTER_FOLDS: Record<string, string> = {
  æ: "ae",
  œ: "oe",
  ß: "ss",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
};
const FOLDED_LETTER = new RegExp(
  `[${Object.keys(LETTER_FOLDS).join("")}]`,
  "g",
);

/**
 * Removes case and accents, and puts one space before every word. A name has a
 * word that starts with a query when its search text includes the query's.
 */
export function getSearchText(text: string): string {
  const words = getNameKey(text)
    .normalize("NFD")
    .replace(COMBINING_ACCENT, "")
    .replace(FOLDED_LETTER, (letter) => LETTER_FOLDS[letter] ?? letter)
    .replace(POSSESSIVE_APOSTROPHE, "")
    .replace(WORD_SEPARATORS, " ")
    .trim();
  return words === "" ? "" : ` ${words}`;
}

export type MatchParts = { before: string; match: string; after: string };

/** Splits `name` around the characters that `query` matches. */
export function splitAtMatch(name: string, query: string): MatchParts {
  const queryText = getSearchText(query);
  const separatorIndex = getSearchText(name).indexOf(queryText);
  if (queryText === "" || separatorIndex === -1)
    return { before: name, match: "", after: "" };

  // Folding changes lengths, so a character is located by the folded prefix that it ends.
  const parts = { before: "", match: "", after: "" };
  let prefix = "";
  let foldedLength = 0;
  for (const character of name) {
    const isAfterMatch = foldedLength >= separatorIndex + queryText.length;
    prefix += character;
    if (!isAfterMatch) foldedLength = getSearchText(prefix).length;

    if (isAfterMatch) parts.after += character;
    else if (foldedLength > separatorIndex) parts.match += character;
    else parts.before += character;
  }
  return parts;
}
