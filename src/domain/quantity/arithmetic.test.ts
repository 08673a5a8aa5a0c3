import { addAmounts, stepQuantity } from "./arithmetic";
import type { Amount } from "./types";

function parseAmount(text: string) {
  const [quantity, unit] = text.split(" ");
  return { quantity: Number(quantity), unit } as Amount;
}

test.each([
  ["500 g", "1 kg", "1.5 kg"],
  ["0.1 l", "0.2 l", "0.3 l"],
  ["0.25 l", "500 ml", "750 ml"],
  ["1 kg", "0.5 g", "1000.5 g"],
  ["600 g", "600 g", "1200 g"],
  ["9998 pcs", "1 pcs", "9999 pcs"],
])("%s plus %s is %s", (first, second, expected) => {
  expect(addAmounts(parseAmount(first), parseAmount(second))).toEqual(
    parseAmount(expected),
  );
});

test.each([
  ["300 g", "1 pcs"],
  ["1 l", "1 kg"],
  ["1 pack", "1 pcs"],
  ["9999 pcs", "1 pcs"],
])("%s and %s do not add", (first, second) => {
  expect(addAmounts(parseAmount(first), parseAmount(second))).toBeUndefined();
});

test.each([
  ["1 pcs", 1, 2],
  ["1 pcs", -1, 1],
  ["120 g", 1, 150],
  ["120 g", -1, 100],
  ["1 l", -1, 0.5],
  ["9999 pcs", 1, 9999],
] as const)("stepping %s by %d gives %d", (amount, direction, expected) => {
  expect(stepQuantity(parseAmount(amount), direction)).toBe(expected);
});
