import { findCatalogueMatch } from "../catalogue/findCatalogueMatch";
import { parseAmount } from "../quantity/parseAmount";
import {
  createTypedItem,
  parseTypedItem,
  type TypedItem,
} from "../quantity/parseTypedItem";
import { createFailure, createSuccess, type Result } from "../result";
import { parseNote } from "../text/parseText";
import { splitQuotedPrefix, unquoteText } from "./lineSyntax";
import type { NotedItem } from "./types";

/** A dash between two numbers ("2 - 3 lemons") or inside parentheses starts no note. */
const DASH_NOTE = /^(?!\d+ [-–—] \d)(.+?) [-–—] (?![^(]*\w\))(.+)$/;
const PARENTHESIZED_NOTE = /^(.+) \(([^()]+)\)(,? [x×]? ?\d.*)?$/;
const TRAILING_SEPARATOR = /[,;]$/;
const QUOTED_NAME_SUFFIX = /^(?:,? ([^—]+))?(?: — (.+))?$/;

export function attachNote(
  item: Result<TypedItem>,
  noteText: string,
): Result<NotedItem> {
  if (!item.ok) return item;
  const note = parseNote(noteText);
  return note.ok
    ? createSuccess({ ...item.value, note: note.value })
    : createFailure(`The note is too long. ${note.message}`);
}

function splitNote(text: string): [mainText: string, noteText: string] {
  const [, mainText = text, noteText = "", amountSuffix = ""] =
    DASH_NOTE.exec(text) ?? PARENTHESIZED_NOTE.exec(text) ?? [];
  return [mainText + amountSuffix, noteText];
}

function parseQuotedItem(
  text: string,
  decimalSeparator: string,
): Result<NotedItem> | undefined {
  const quoted = splitQuotedPrefix(text);
  const match = quoted && QUOTED_NAME_SUFFIX.exec(quoted.suffix);
  if (!match) return undefined;

  const [, amountText = "", noteText = ""] = match;
  const amount = parseAmount(amountText, decimalSeparator);
  if (amountText !== "" && !amount) return undefined;
  return attachNote(
    createTypedItem(quoted.literal, amount),
    unquoteText(noteText),
  );
}

/** Parses a line without its markers: "Milk x2 — blue top", "2 kg potatoes (floury)" or "Milk - 2 l". */
export function parseItemText(
  text: string,
  decimalSeparator: string,
): Result<NotedItem> {
  const quotedItem = parseQuotedItem(text, decimalSeparator);
  if (quotedItem) return quotedItem;

  const [itemText, noteText] = splitNote(text.replace(TRAILING_SEPARATOR, ""));
  const leadingAmount = parseAmount(itemText, decimalSeparator);
  if (leadingAmount && noteText !== "")
    return attachNote(createTypedItem(noteText, leadingAmount), "");

  const item = parseTypedItem(itemText, decimalSeparator);
  const [amountText, remainder] = splitNote(noteText);
  const amount = parseAmount(amountText, decimalSeparator);
  return amount && item.ok && !item.value.amount
    ? attachNote(createTypedItem(item.value.name, amount), remainder)
    : attachNote(item, noteText);
}

/** Whether `text` has an amount or a catalogue name, and so is an item even in a title's position. */
export function isRecognizedItem(
  text: string,
  decimalSeparator: string,
): boolean {
  const item = parseItemText(text, decimalSeparator);
  return (
    item.ok &&
    (item.value.amount ?? findCatalogueMatch(item.value.name)) !== undefined
  );
}
