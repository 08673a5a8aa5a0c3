import { createFailure, createSuccess, type Result } from "../result";
import { getNameKey } from "../text/normalizeText";
import { parseStoreName } from "../text/parseText";
import { NO_STORE_HEADING, unquoteText } from "./lineSyntax";

const HEADING_EXPRESSIONS = [
  /^#{1,6} (.+?):?$/,
  /^[*_]{1,2}([^*_]+?):?[*_]{1,2}:?$/,
  /^[=-]{2,} ?([^=-].*?) ?[=-]{2,}$/,
  /^(.+?) ?:$/,
];

/** Returns the text of "Market:", "## Market", "*Market*" or "== Market ==", else undefined. */
export function findHeadingText(content: string): string | undefined {
  return HEADING_EXPRESSIONS.map(
    (expression) => expression.exec(content)?.[1],
  ).find((text) => text !== undefined);
}

/** Parses a heading or a store cell. Empty `text` and an unquoted "No store" are null. */
export function parseStoreText(text: string): Result<string | null> {
  if (text === "" || getNameKey(text) === getNameKey(NO_STORE_HEADING))
    return createSuccess(null);

  const name = parseStoreName(unquoteText(text));
  return name.ok
    ? name
    : createFailure(`This can't be a store's name. ${name.message}`);
}
