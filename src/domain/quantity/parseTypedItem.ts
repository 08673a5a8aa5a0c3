import { createSuccess, type Result } from "../result";
import { normalizeDigits } from "../text/normalizeDigits";
import { normalizeText } from "../text/normalizeText";
import { parseItemName } from "../text/parseText";
import {
  MEASURE_PATTERN,
  NUMBER_PATTERN,
  parseAmount,
  WEIGHT_OR_VOLUME_UNIT_PATTERN,
} from "./parseAmount";
import type { Amount } from "./types";

/** `amount` is undefined when the text gives none. */
export type TypedItem = { name: string; amount: Amount | undefined };

/** Words that make the number before them part of a name: "2 % milk", "3 ply tissues". */
const ATTRIBUTE_PATTERN =
  "%|percent|inch|cm|mm|mg|ply|watt|volt|w|v|pk|ct|count|hour|minute|day|months?|years?|spice|grain|seed|(?:in|to|or|for|-|–|&|and) \\d+|(?:cheese|bean) (?:pizza|sauce|salad|chill?i|soup|blend|mix)";
const PRODUCT_PATTERN =
  "7 up|7 seas|5 alive|9 lives|3 musketeers|1000 island|100 grand|19 crimes|1664|20[1-3]\\d|0 flour|(?:a|\\d+) pound cakes?";
/** "6 pack" is the size of one pack, unlike "6 packs" and "1 pack". */
const PACK_SIZE = /^(?!1\D|a |one )\w+ ?(?:pack|piece)$/i;
const NUMERIC_NAME = new RegExp(
  `^(?:${NUMBER_PATTERN} (?:${ATTRIBUTE_PATTERN})|${PRODUCT_PATTERN})(?: |$)`,
  "i",
);
/** "1 lb 8 oz beef" and "cola 6 x 330 ml": either number alone would be a wrong amount. */
const COMPOUND_AMOUNT = new RegExp(
  `\\d ?${WEIGHT_OR_VOLUME_UNIT_PATTERN} \\d+ ?${WEIGHT_OR_VOLUME_UNIT_PATTERN}(?!\\w)|\\d ?[x×] ?${MEASURE_PATTERN}$|\\d [x×] \\d+$`,
  "i",
);

/** Units that the app lacks stay in the name, so "2 tins tomatoes" reads as "2 tins of tomatoes" does. */
const UNSUPPORTED_UNIT =
  /^(bags|bottles|boxes|bunches|cans|cartons|cups|gallons|jars|loaves|pints|tins|tubs) (?!of )/i;

/** In order of precedence. Group 1 is the amount, and the text outside the match is the name. */
const AMOUNT_EXPRESSIONS = [
  `,? ([x×] ?(?:${MEASURE_PATTERN}|${NUMBER_PATTERN}))$`,
  `^(${NUMBER_PATTERN} ?[x×])(?: |(?=${MEASURE_PATTERN} ))`,
  `^(${MEASURE_PATTERN}|[x×] ?${NUMBER_PATTERN})[,:]? (?:of )?`,
  `^(${NUMBER_PATTERN})(?: ?[-–](?= \\D))? `,
  `[,:]? (${MEASURE_PATTERN})$`,
  `[,:] (${NUMBER_PATTERN})$`,
].map((pattern) => new RegExp(pattern, "i"));

/** Validates the parts of a typed item. */
export function createTypedItem(
  nameText: string,
  amount: Result<Amount> | undefined,
): Result<TypedItem> {
  const name = parseItemName(nameText);
  if (!name.ok) return name;
  if (amount && !amount.ok) return amount;
  return createSuccess({ name: name.value, amount: amount?.value });
}

/** Splits "2 kg potatoes" or "milk x2" into a name and an amount. Every other word stays in the name. */
export function parseTypedItem(
  typedText: string,
  decimalSeparator: string,
): Result<TypedItem> {
  const text = normalizeText(typedText);
  if (parseAmount(text, decimalSeparator) || COMPOUND_AMOUNT.test(text))
    return createTypedItem(text, undefined);

  // Both texts have equal indexes, so the name keeps its digits as typed.
  const asciiText = normalizeDigits(text);
  for (const expression of AMOUNT_EXPRESSIONS) {
    const match = expression.exec(asciiText);
    if (!match || (match.index === 0 && NUMERIC_NAME.test(asciiText))) continue;

    const [matchText, amountText = ""] = match;
    if (PACK_SIZE.test(amountText)) break;
    const name =
      text.slice(0, match.index) + text.slice(match.index + matchText.length);
    return createTypedItem(
      match.index === 0 ? name.replace(UNSUPPORTED_UNIT, "$1 of ") : name,
      parseAmount(amountText, decimalSeparator),
    );
  }
  return createTypedItem(text, undefined);
}
