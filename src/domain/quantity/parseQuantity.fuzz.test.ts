import fc from "fast-check";

import { MAX_QUANTITY, MIN_QUANTITY } from "@constants/limits";
import {
  buildTextArbitrary,
  quantityArbitrary,
  separatorArbitrary,
} from "@test/arbitraries";

import { formatQuantity } from "./formatAmount";
import { parseQuantity } from "./parseQuantity";

fc.configureGlobal({ seed: 1, numRuns: 1000 });

test("arbitrary text gives a message or a quantity in range", () => {
  const textArbitrary = buildTextArbitrary([..."0019.,' -e٣٫", "000"], 5);

  fc.assert(
    fc.property(textArbitrary, separatorArbitrary, (text, separator) => {
      const result = parseQuantity(text, separator);

      return result.ok
        ? result.value >= MIN_QUANTITY && result.value <= MAX_QUANTITY
        : result.message !== "";
    }),
  );
});

test("a formatted quantity parses to itself", () => {
  fc.assert(
    fc.property(
      quantityArbitrary,
      separatorArbitrary,
      (quantity, separator) => {
        const text = formatQuantity(quantity, separator);

        expect(parseQuantity(text, separator)).toEqual({
          ok: true,
          value: quantity,
        });
      },
    ),
  );
});
