import { MAX_QUANTITY, MAX_QUANTITY_DECIMALS } from "@constants/limits";

import { createSuccess, type Result } from "../result";
import { normalizeDigits } from "../text/normalizeDigits";
import { parseQuantity } from "./parseQuantity";
import type { Amount, Unit } from "./types";

const UNIT_SPELLINGS: { pattern: string; unit: Unit; factor?: number }[] = [
  { pattern: "pcs?|pieces?|each|x|×", unit: "pcs" },
  { pattern: "dozen|doz", unit: "pcs", factor: 12 },
  { pattern: "packs?|packets?|packages?|pkts?", unit: "pack" },
  { pattern: "g|gr|gms?|grams?|grammes?", unit: "g" },
  { pattern: "kgs?|kilos?|kilograms?", unit: "kg" },
  { pattern: "lbs?|pounds?", unit: "g", factor: 453.59237 },
  { pattern: "oz|ounces?", unit: "g", factor: 28.349523 },
  { pattern: "mls?|millilit(?:re|er)s?", unit: "ml" },
  { pattern: "cl", unit: "ml", factor: 10 },
  { pattern: "dl", unit: "ml", factor: 100 },
  { pattern: "fl\\.? ?oz", unit: "ml", factor: 29.57353 },
  { pattern: "l|lt|ltrs?|lit(?:re|er)s?", unit: "l" },
];
const UNIT_MATCHERS = UNIT_SPELLINGS.map((spelling) => ({
  ...spelling,
  expression: new RegExp(`^(?:${spelling.pattern})\\.?$`, "i"),
}));

/** "1 1/2", "1½", "1 000", "2", "1,5" and ".5". A leading "00" or "07" is not a number. */
export const NUMBER_PATTERN =
  "(?:(?:\\d+ )?[1-9]/[2-8]|(?:\\d+ ?)?[¼½¾⅓⅔⅛]|[1-9][ '’]000|(?!0\\d)[.,]?\\d+(?:[.,\u066B]\\d+)*)";
const NUMBER_WORDS: Record<string, number> = {
  "half a": 0.5,
  half: 0.5,
  a: 1,
  an: 1,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
};
const NUMBER_WORD_PATTERN = `(?:${Object.keys(NUMBER_WORDS).join("|")})(?= )`;

function buildUnitPattern(spellings: typeof UNIT_SPELLINGS): string {
  return `(?:${spellings.map(({ pattern }) => pattern).join("|")})\\.?`;
}

const UNIT_PATTERN = buildUnitPattern(UNIT_SPELLINGS);
export const WEIGHT_OR_VOLUME_UNIT_PATTERN = buildUnitPattern(
  UNIT_SPELLINGS.filter(({ unit }) => unit !== "pcs" && unit !== "pack"),
);
/** A number with a unit: "2 kg", "500g", "2x" and "half a dozen". */
export const MEASURE_PATTERN = `(?:${NUMBER_PATTERN}|${NUMBER_WORD_PATTERN}) ?${UNIT_PATTERN}`;

const AMOUNT = new RegExp(
  `^(?:[x×] ?)?(${NUMBER_PATTERN}|${NUMBER_WORD_PATTERN}|\\d[ '’]\\d{3}(?:[.,]\\d+)?) ?(${UNIT_PATTERN})?$`,
  "i",
);
const VULGAR_FRACTION = / ?([¼½¾⅓⅔⅛])/;
const FRACTION = /^(\d*?) ?(\d)[/\u2044](\d)$/;

export function isUnit(text: string): boolean {
  return UNIT_MATCHERS.some(({ expression }) => expression.test(text));
}

/** Rounds a computed `value` to `decimalCount` places and checks its range. */
function roundQuantity(value: number, decimalCount: number): Result<number> {
  return parseQuantity(value.toFixed(decimalCount), ".");
}

function parseNumber(text: string, decimalSeparator: string): Result<number> {
  const wordValue = NUMBER_WORDS[text.toLowerCase()];
  if (wordValue !== undefined) return createSuccess(wordValue);

  // NFKC expands "½" to its two digits around U+2044.
  const fraction = FRACTION.exec(
    text.replace(VULGAR_FRACTION, " $1").normalize("NFKC"),
  );
  if (!fraction) return parseQuantity(text, decimalSeparator);
  const [, integer, numerator, denominator] = fraction;
  return roundQuantity(
    Number(integer) + Number(numerator) / Number(denominator),
    MAX_QUANTITY_DECIMALS,
  );
}

/**
 * Parses normalised `text` that is only an amount ("3", "x2", "1,5 l", "8 oz"), and
 * converts other units to the app's. Returns undefined when `text` is not an amount.
 */
export function parseAmount(
  text: string,
  decimalSeparator: string,
): Result<Amount> | undefined {
  const [, numberText, unitText = "pcs"] =
    AMOUNT.exec(normalizeDigits(text)) ?? [];
  const spelling = UNIT_MATCHERS.find(({ expression }) =>
    expression.test(unitText),
  );
  if (numberText === undefined || !spelling) return undefined;

  const number = parseNumber(numberText, decimalSeparator);
  if (!number.ok) return number;
  const { unit, factor } = spelling;
  if (factor === undefined)
    return createSuccess({ quantity: number.value, unit });

  const total = number.value * factor;
  const needsKilograms = unit === "g" && total > MAX_QUANTITY;
  const quantity = needsKilograms
    ? roundQuantity(total / 1000, 2)
    : roundQuantity(total, 0);
  return quantity.ok
    ? createSuccess({
        quantity: quantity.value,
        unit: needsKilograms ? "kg" : unit,
      })
    : quantity;
}
