import fc from "fast-check";

import { MAX_QUANTITY, MIN_QUANTITY } from "@constants/limits";
import {
  buildTextArbitrary,
  quantityArbitrary,
  separatorArbitrary,
} from "@test/arbitraries";

import { normalizeText } from "../text/normalizeText";
import { formatQuantity } from "./formatAmount";
import { parseTypedItem } from "./parseTypedItem";

fc.configureGlobal({ seed: 1, numRuns: 500 });

const textArbitrary = buildTextArbitrary(
  [..." 0½٣,%", "2 ", "9999 ", "1/2 ", " x2", "kg ", "lb ", "milk"],
  6,
);

test("the name is a non-empty part of arbitrary text", () => {
  fc.assert(
    fc.property(textArbitrary, separatorArbitrary, (text, separator) => {
      const item = parseTypedItem(text, separator);
      fc.pre(item.ok);

      expect(item.value.name).not.toBe("");
      expect(normalizeText(text)).toContain(item.value.name);
    }),
  );
});

test("an amount found in arbitrary text is in range", () => {
  fc.assert(
    fc.property(textArbitrary, separatorArbitrary, (text, separator) => {
      const item = parseTypedItem(text, separator);
      const amount = item.ok ? item.value.amount : undefined;
      fc.pre(amount !== undefined);

      expect(amount.quantity).toBeGreaterThanOrEqual(MIN_QUANTITY);
      expect(amount.quantity).toBeLessThanOrEqual(MAX_QUANTITY);
    }),
  );
});

test("an amount is found before or after the name", () => {
  fc.assert(
    fc.property(
      fc.record({
        quantity: quantityArbitrary,
        unit: fc.constantFrom("pcs", "g", "kg", "ml", "l"),
      }),
      separatorArbitrary,
      fc.constantFrom("{} rice", "{} of rice", "rice {}", "rice, {}"),
      (amount, separator, template) => {
        const text = template.replace(
          "{}",
          formatQuantity(amount.quantity, separator) + amount.unit,
        );

        expect(parseTypedItem(text, separator)).toEqual({
          ok: true,
          value: { name: "rice", amount },
        });
      },
    ),
  );
});
