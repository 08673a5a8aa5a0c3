import { splitIngredients } from "./splitIngredients";

test.each([
  ["_milk_, salt", "[milk], salt"],
  ["__soy__ and ___wheat flour___", "[soy] and [wheat flour]"],
  ["_Weizen_mehl", "[Weizen]mehl"],
  ["sugar, _cocoa", "sugar, cocoa"],
  ["oil_, salt, _egg_", "oil, salt, [egg]"],
])("%s has the allergens %s", (ingredientsText, expected) => {
  const segments = splitIngredients(ingredientsText);

  expect(
    segments
      .map(({ text, isAllergen }) => (isAllergen ? `[${text}]` : text))
      .join(""),
  ).toBe(expected);
});
