import { createSuccess } from "../result";
import { getNameKey } from "../text/normalizeText";
import {
  createItemLine,
  isBlank,
  isDivider,
  isNumbering,
  isTitle,
  isTooLong,
  LINE_TOO_LONG,
  type LineContent,
  stripMarkers,
} from "./lineSyntax";
import { findHeadingText, parseStoreText } from "./parseHeading";
import { isRecognizedItem, parseItemText } from "./parseItemText";
import type { PastedLine } from "./types";

const LEADING_INTEGER = /^(\d+)(?::| ?[-–—])? (\S+)/;
/** As a space, this tab would make the number part of the name, as in "Omega 3". */
const TAB_BEFORE_QUANTITY = /\s*\t *(?=\d{1,4}(?:[.,]\d+)?\s*$)/;

type NoteLine = LineContent & {
  text: string;
  startsParagraph: boolean;
  /** Defined when the line has a heading's syntax or names a known store. */
  headingText: string | undefined;
};

function readLines(lines: string[], storeNames: string[]): NoteLine[] {
  const storeKeys = new Set(storeNames.map(getNameKey));
  return lines.flatMap((text, index) => {
    if (isBlank(text)) return [];
    const line = stripMarkers(
      isTooLong(text) ? "" : text.trim().replace(TAB_BEFORE_QUANTITY, ", "),
    );
    const storeName = storeKeys.has(getNameKey(line.content))
      ? line.content
      : undefined;
    return {
      ...line,
      text: text.trim(),
      startsParagraph: isBlank(lines[index - 1] ?? ""),
      headingText:
        line.hasMarker && !line.content.endsWith(":")
          ? undefined
          : (findHeadingText(line.content) ?? storeName),
    };
  });
}

/** The numbers are removed from `text` too, because a flagged line is parsed again without its neighbours. */
function stripNumbering(lines: NoteLine[]): NoteLine[] {
  // A line that is too long has no `content`, but its number counts.
  const getNumberedText = (line: NoteLine): string => line.content || line.text;
  const prefixes = lines
    .map((line) => LEADING_INTEGER.exec(getNumberedText(line)))
    .filter((match) => match !== null)
    .map(([, integer = "", nextWord = ""]) => ({ integer, nextWord }));
  const isNumbered =
    isNumbering(prefixes) && !lines.some((line) => line.hasMarker);
  return isNumbered
    ? lines.map((line) => ({
        ...line,
        text: getNumberedText(line).replace(LEADING_INTEGER, "$2"),
        content: line.content.replace(LEADING_INTEGER, "$2"),
      }))
    : lines;
}

/** Returns the plain lines that are followed by a bulleted list. */
function findImplicitHeadings(
  lines: NoteLine[],
  decimalSeparator: string,
): Set<NoteLine> {
  if (!lines.some((line) => line.hasBullet)) return new Set();
  const candidates = lines.filter(
    (line, index) =>
      !line.hasMarker &&
      line.headingText === undefined &&
      lines[index + 1]?.hasMarker &&
      !isRecognizedItem(line.content, decimalSeparator),
  );
  // With no candidate at the start of a paragraph, they are items that lack their bullet.
  return new Set(
    candidates.some((line) => line.startsParagraph) ? candidates : [],
  );
}

function startsWithTitle(
  lines: NoteLine[],
  implicitHeadings: Set<NoteLine>,
  decimalSeparator: string,
): boolean {
  const [first, second] = lines;
  if (!first || first.hasMarker) return false;
  if (isTitle(first.content)) return true;
  if (implicitHeadings.has(first)) return implicitHeadings.size === 1;
  if (first.content.startsWith("# "))
    return !lines.slice(1).some((line) => line.content.startsWith("# "));

  const precedesHeading =
    second !== undefined &&
    (second.headingText !== undefined || implicitHeadings.has(second));
  if (!precedesHeading) return false;
  if (first.headingText !== undefined) return true;
  return (
    lines.some((line) => line.hasBullet) &&
    !isRecognizedItem(first.content, decimalSeparator)
  );
}

/** Parses the `textLines` of a note or a chat. A heading sets the store of the items below it. */
export function parseNoteLines(
  textLines: string[],
  decimalSeparator: string,
  storeNames: string[],
): PastedLine[] {
  const lines = stripNumbering(readLines(textLines, storeNames));
  const contentLines = lines.filter((line) => !isDivider(line.content));
  const implicitHeadings = findImplicitHeadings(contentLines, decimalSeparator);
  const hasTitle = startsWithTitle(
    contentLines,
    implicitHeadings,
    decimalSeparator,
  );

  let storeName: string | null = null;
  return lines.map((line): PastedLine => {
    const { text, content, isDone } = line;
    if (isTooLong(text)) return createItemLine(text, LINE_TOO_LONG);
    if ((hasTitle && line === contentLines[0]) || isDivider(content))
      return { text, kind: "label" };

    const headingText = implicitHeadings.has(line) ? content : line.headingText;
    if (headingText !== undefined) {
      const store = parseStoreText(headingText);
      storeName = store.ok ? store.value : null;
      return store.ok
        ? { text, kind: "heading", storeName }
        : createItemLine(text, store);
    }

    const item = parseItemText(content, decimalSeparator);
    return createItemLine(
      text,
      item.ok ? createSuccess({ ...item.value, storeName, isDone }) : item,
    );
  });
}
