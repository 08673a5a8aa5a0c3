import { parseNoteLines } from "./parseNoteLines";
import { parseTableLines } from "./parseTableLines";
import type { PastedLine } from "./types";

const LINE_ENDING = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/**
 * Parses a list pasted from a note, a chat or a spreadsheet into one result per non-blank
 * line or row. A line that is only one of the user's `storeNames` is a heading.
 */
export function parseListText(
  text: string,
  decimalSeparator: string,
  storeNames: string[] = [],
): PastedLine[] {
  const lines = text.split(LINE_ENDING);
  return (
    parseTableLines(lines, decimalSeparator) ??
    parseNoteLines(lines, decimalSeparator, storeNames)
  );
}
