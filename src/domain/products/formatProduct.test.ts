import { formatNutrientValue } from "./formatProduct";

test.each([
  ["energy-kcal", 142.857142, null, "143 kcal"],
  ["sugars", 32.142857, null, "32.1 g"],
  ["salt", 1.517857, null, "1.52 g"],
  ["fat", 0, null, "0 g"],
  ["salt", 0.0005, null, "< 0.01 g"],
  ["fat", 0.5, "<", "< 0.5 g"],
] as const)(
  "%s %d with modifier %s is %s",
  (nutrient, amount, modifier, expected) => {
    expect(
      formatNutrientValue(nutrient, { amount, modifier, level: null }, "."),
    ).toBe(expected);
  },
);

test("an amount uses the phone's decimal separator", () => {
  expect(
    formatNutrientValue(
      "fat",
      { amount: 1.4, modifier: null, level: null },
      ",",
    ),
  ).toBe("1,4 g");
});
