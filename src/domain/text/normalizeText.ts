import { memoizeByName } from "./memoizeByName";

// Soft hyphen, zero-width space, direction marks, word joiner and byte order mark.
// The zero-width joiner and non-joiner stay: emoji and Persian depend on them.
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const WHITE_SPACE_OR_CONTROL = /[\s\u0000-\u001F\u007F-\u009F]+/g;
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/** Converts typed or pasted text to one trimmed line of well-formed NFC text. */
export function normalizeText(text: string): string {
  return text
    .replace(LONE_SURROGATE, "\uFFFD")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(WHITE_SPACE_OR_CONTROL, " ")
    .trim()
    .normalize("NFC");
}

/** Names with equal keys are duplicates. Accents count: "pâté" is not "pâte". */
export const getNameKey = memoizeByName((name) =>
  // iOS keyboards type the typographic apostrophe, Android keyboards the ASCII one.
  normalizeText(name).toLowerCase().replaceAll("’", "'"),
);

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
