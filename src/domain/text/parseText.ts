import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_LIST_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_STORE_NAME_LENGTH,
} from "@constants/limits";

import { createFailure, createSuccess, type Result } from "../result";
import { countCodePoints, normalizeText } from "./normalizeText";

function parseRequiredText(
  text: string,
  maxLength: number,
  emptyMessage: string,
): Result<string> {
  const value = normalizeText(text);
  if (value === "") return createFailure(emptyMessage);
  return checkLength(value, maxLength);
}

function checkLength(value: string, maxLength: number): Result<string> {
  const length = countCodePoints(value);
  return length > maxLength
    ? createFailure(`Use up to ${maxLength} characters. This has ${length}.`)
    : createSuccess(value);
}

export function parseListName(text: string): Result<string> {
  return parseRequiredText(text, MAX_LIST_NAME_LENGTH, "Give the list a name.");
}

export function parseItemName(text: string): Result<string> {
  return parseRequiredText(text, MAX_ITEM_NAME_LENGTH, "Give the item a name.");
}

export function parseStoreName(text: string): Result<string> {
  return parseRequiredText(
    text,
    MAX_STORE_NAME_LENGTH,
    "Give the store a name.",
  );
}

export function parseDisplayName(text: string): Result<string> {
  return parseRequiredText(text, MAX_DISPLAY_NAME_LENGTH, "Enter your name.");
}

/** A blank note is null. */
export function parseNote(text: string): Result<string | null> {
  const value = normalizeText(text);
  return value === ""
    ? createSuccess(null)
    : checkLength(value, MAX_NOTE_LENGTH);
}
