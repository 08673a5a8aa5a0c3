import {
  MAX_QUANTITY,
  MAX_QUANTITY_DECIMALS,
  MIN_QUANTITY,
} from "@constants/limits";

import { createFailure, createSuccess, type Result } from "../result";
import { normalizeDigits } from "../text/normalizeDigits";
import { normalizeText } from "../text/normalizeText";

const ARABIC_DECIMAL_SEPARATOR = "\u066B";
/** "2", "1.5", "1,5", ".5" and "2.". */
const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,000", "1 000" and "1.000,5": a fraction's separator differs from the group's. */
const GROUPED_NUMBER = /^[1-9]\d{0,2}([., '’])\d{3}(?!\1)([.,]\d+)?$/;

function removeGroupSeparator(text: string, decimalSeparator: string): string {
  const [, separator, fraction] = GROUPED_NUMBER.exec(text) ?? [];
  if (separator === undefined) return text;
  const isDecimal = separator === decimalSeparator && fraction === undefined;
  return isDecimal ? text : text.replace(separator, "");
}

/** Accepts both decimal separators. The locale's `decimalSeparator` decides only "1,000" and "1.000". */
export function parseQuantity(
  text: string,
  decimalSeparator: string,
): Result<number> {
  const numberText = removeGroupSeparator(
    normalizeDigits(normalizeText(text)),
    decimalSeparator,
  ).replace(ARABIC_DECIMAL_SEPARATOR, ".");
  if (!PLAIN_NUMBER.test(numberText)) {
    return createFailure(`Enter a number, such as 2 or 1${decimalSeparator}5.`);
  }

  const quantity = Number(numberText.replace(",", "."));
  if (quantity < MIN_QUANTITY || quantity > MAX_QUANTITY) {
    return createFailure(
      `Enter a quantity from ${MIN_QUANTITY} to ${MAX_QUANTITY}.`,
    );
  }
  if (Number(quantity.toFixed(MAX_QUANTITY_DECIMALS)) !== quantity) {
    return createFailure(`Use up to ${MAX_QUANTITY_DECIMALS} decimal places.`);
  }
  return createSuccess(quantity);
}
