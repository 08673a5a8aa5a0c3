import fc from "fast-check";

import {
  MAX_QUANTITY,
  MAX_QUANTITY_DECIMALS,
  MIN_QUANTITY,
} from "@constants/limits";

const QUANTITY_SCALE = 10 ** MAX_QUANTITY_DECIMALS;

export const separatorArbitrary = fc.constantFrom(".", ",");

export const quantityArbitrary = fc
  .integer({
    min: MIN_QUANTITY * QUANTITY_SCALE,
    max: MAX_QUANTITY * QUANTITY_SCALE,
  })
  .map((scaledQuantity) => scaledQuantity / QUANTITY_SCALE);

/** Generates text that is mostly `tokens`, mixed with arbitrary code points. */
export function buildTextArbitrary(tokens: string[], maxTokenCount: number) {
  const codePoint = fc.string({ unit: "binary", minLength: 1, maxLength: 1 });
  return fc.string({
    unit: fc.oneof(
      { arbitrary: fc.constantFrom(...tokens), weight: 9 },
      codePoint,
    ),
    maxLength: maxTokenCount,
  });
}
