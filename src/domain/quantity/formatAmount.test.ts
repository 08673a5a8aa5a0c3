import { formatAmount } from "./formatAmount";

test.each([
  [1, "pcs", ""],
  [3, "pcs", "3"],
  [2, "l", "2 L"],
  [1, "pack", "1 pack"],
  [2, "pack", "2 packs"],
  [1.5, "kg", "1,5 kg"],
] as const)(
  "%d %s is shown as %j in a decimal-comma locale",
  (quantity, unit, expected) => {
    expect(formatAmount({ quantity, unit }, ",")).toBe(expected);
  },
);
