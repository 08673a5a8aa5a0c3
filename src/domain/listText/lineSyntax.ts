import { isUnit } from "../quantity/parseAmount";
import { createFailure, type Result } from "../result";
import { normalizeText } from "../text/normalizeText";
import type { PastedItem, PastedLine } from "./types";

export const TITLE_PREFIX = "🛒 ";
export const NO_STORE_HEADING = "No store";

/** In UTF-16 units. It exceeds every valid item's line, and bounds the input of all regular expressions. */
const MAX_LINE_LENGTH = 1000;
export const LINE_TOO_LONG = createFailure(
  "This line is too long. Put each item on its own line.",
);

const DATE_PATTERN = "\\d{1,4}[./-]\\d{1,2}(?:[./-]\\d{1,4})?\\.?";
const TIME_PATTERN = "\\d{1,2}[:.]\\d{2}(?:[:.]\\d{2})?(?: ?[ap]\\.? ?m\\.?)?";
const TIMESTAMP_PATTERN = `(?:${DATE_PATTERN},? ${TIME_PATTERN}|${TIME_PATTERN}(?:,? ${DATE_PATTERN})?)`;
/** "[10/01/2027, 08:53] Sam: " when copied from a chat, "10/01/2027, 08:53 - Sam: " when exported. */
const CHAT_PREFIX = new RegExp(
  `^(?:\\[${TIMESTAMP_PATTERN}\\]|${TIMESTAMP_PATTERN} -) [^:]+:(?: |$)`,
  "i",
);
/** Word copies its bullet as U+F0B7. */
const BULLET =
  /^(?:[•◦▪▫◽◾‣⁃●○■·∙・◆❖★►▶➢➤»→➡👉🔸🔹\uF0B7]\uFE0F? ?|(?:\d\uFE0F?\u20E3|🔟)+ ?|[a-z]\) |[-–—*+>](?: |$)|[-–](?=[^-–])|\*(?=[^*]+$)|\(?\d{1,4}[.)](?: |$|(?=[a-z]{2})))/iu;
/** Word copies its second-level bullet as the letter "o" and a tab. */
const LETTER_BULLET = /^\s*o\t/;
const BOLD_PREFIX = /^\*\*([^*]+)\*\*/;
const OPEN_CHECKBOX = /^(?:\[ ?\]|\( \)|[☐□▢◻⬜◯🔲])\uFE0F? ?/u;
const TICKED_CHECKBOX =
  /^(?:\[[x✓✔v]\]|\(x\)|[☑☒✅✓✔])\uFE0F? ?| ?[☑✅✓✔]\uFE0F?$/i;
const STRIKETHROUGH = /^~~?([^~]+)~~?$/;
/** "Shopping list for Friday", "Weekly groceries", "Can you get:" and a single column's header. */
const TITLE =
  /\b(?:shopping|grocery) list\b|\b(?:shopping|groceries|list|to buy|to get|(?:weekly|big) shop)\W*$|\b(?:get|buy|need|please|pick up|these):$|^(?:items?|products?|ingredients|name):?$/i;
const DIVIDER = /^(?:[-–—=_*#~.,:; ]*|```\w*)$/;
const QUOTED_PREFIX = /^"((?:[^"]|"")+)"(.*)$/;
const MIN_NUMBERED_LINE_COUNT = 4;

export type LineContent = {
  content: string;
  hasMarker: boolean;
  /** A marker other than a tick, which people also put on single lines of a plain list. */
  hasBullet: boolean;
  isDone: boolean;
};

export function isTooLong(text: string): boolean {
  return text.trim().length > MAX_LINE_LENGTH;
}

export function isBlank(text: string): boolean {
  return !isTooLong(text) && normalizeText(text) === "";
}

export function isDivider(content: string): boolean {
  return DIVIDER.test(content);
}

export function isTitle(content: string): boolean {
  return content.startsWith(TITLE_PREFIX) || TITLE.test(content);
}

/** Leading integers that count 1, 2, 3, 4 through the whole text, with no unit after them, are not quantities. */
export function isNumbering(
  prefixes: { integer: string; nextWord: string }[],
): boolean {
  return (
    prefixes.length >= MIN_NUMBERED_LINE_COUNT &&
    prefixes.every(
      ({ integer, nextWord }, index) =>
        Number(integer) === index + 1 && !isUnit(nextWord),
    )
  );
}

/** Removes a chat's prefix and the list markers: a bullet or number, a checkbox and a strikethrough. */
export function stripMarkers(line: string): LineContent {
  const message = normalizeText(line.replace(LETTER_BULLET, "• ")).replace(
    CHAT_PREFIX,
    "",
  );
  if (message.startsWith(TITLE_PREFIX))
    return {
      content: message,
      hasMarker: false,
      hasBullet: false,
      isDone: false,
    };

  const openText = message.replace(BULLET, "").replace(OPEN_CHECKBOX, "");
  const content = openText
    .replace(TICKED_CHECKBOX, "")
    .replace(STRIKETHROUGH, "$1");
  const hasMarker = content !== message;
  return {
    // Without a marker, bold text is a heading.
    content: hasMarker ? content.replace(BOLD_PREFIX, "$1") : content,
    hasMarker,
    hasBullet: openText !== message,
    isDone: content !== openText,
  };
}

/** Quoted text is read literally. As in CSV, an inner quote is doubled. */
export function quoteText(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

export function splitQuotedPrefix(
  text: string,
): { literal: string; suffix: string } | undefined {
  const [, quoted, suffix = ""] = QUOTED_PREFIX.exec(text) ?? [];
  return quoted === undefined
    ? undefined
    : { literal: quoted.replaceAll('""', '"'), suffix };
}

/** Returns `text` unchanged unless all of it is quoted. */
export function unquoteText(text: string): string {
  const quoted = splitQuotedPrefix(text);
  return quoted?.suffix === "" ? quoted.literal : text;
}

export function createItemLine(
  text: string,
  item: Result<PastedItem>,
): PastedLine {
  return item.ok
    ? { text, kind: "item", item: item.value }
    : { text, kind: "invalid", message: item.message };
}
