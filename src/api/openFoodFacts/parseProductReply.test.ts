import { createProductReply } from "@dev/products/cannedReplies";

import { parseProductReply } from "./parseProductReply";

function parseDetails(product: object) {
  return parseProductReply(createProductReply("96385074", product), "de")
    .details;
}

test.each([
  [
    "an empty product",
    200,
    { status: 1, code: "96385074", product: {} },
    "found",
  ],
  ["a missing product", 404, { status: 0 }, "notFound"],
  ["a rejected code", 200, { status: 0 }, "notFound"],
  ["the rate limit", 429, { error: "Too many requests" }, "pending"],
  ["a server failure", 500, { status: 0 }, "pending"],
  ["a captive portal's page", 200, "<html>Sign in</html>", "pending"],
  ["a captive portal's 404", 404, "<html>Not found</html>", "pending"],
  ["JSON of another shape", 200, { products: [] }, "error"],
  ["JSON null", 200, null, "error"],
])("%s (HTTP %d, %j) is %s", (_, status, data, expected) => {
  expect(parseProductReply({ status, data }, "en").lookupState).toBe(expected);
});

test.each([
  [
    "the phone's language comes first",
    { product_name: "Lait", product_name_de: "Milch" },
    { name: "Milch" },
  ],
  [
    "an empty name falls back to English",
    { product_name: "", product_name_en: "Noodles" },
    { name: "Noodles" },
  ],
  ["a blank name is no name", { product_name: " " }, { name: null }],
  [
    "the first real brand is kept",
    { brands: "null, Hill  Mill,Other" },
    { brand: "Hill Mill" },
  ],
  [
    "not-applicable is not rated",
    { nutriscore_grade: "not-applicable" },
    { nutriScore: "unknown" },
  ],
  ["an absent grade is not rated", {}, { nutriScore: "unknown" }],
  [
    "entities, tags and line breaks are removed",
    { ingredients_text: "<b>Oil</b> &amp; salt,\r\nherbs &lt; 1%" },
    { ingredientsText: "Oil & salt, herbs < 1%" },
  ],
  [
    "a pack size without a unit is dropped",
    { quantity: "18,4" },
    { packSize: null },
  ],
  [
    "any picture serves as the thumbnail",
    { image_url: "https://example.com/a.jpg" },
    { thumbnailUrl: "https://example.com/a.jpg" },
  ],
  [
    "fields of the wrong type are ignored",
    { product_name: [], nutriments: [], image_url: 1 },
    { name: null, imageUrl: null },
  ],
])("%s", (_, product, expected) => {
  expect(parseDetails(product)).toMatchObject(expected);
});

test.each([
  ["0 is a value", { fat_100g: 0 }, { fat: { amount: 0 } }],
  [
    "a numeric string is a number",
    { fat_100g: "1,5" },
    { fat: { amount: 1.5 } },
  ],
  [
    "kJ converts when kcal is missing",
    { energy_100g: 2092 },
    { "energy-kcal": { amount: 500 } },
  ],
  [
    "kcal wins over kJ",
    { energy_100g: 2092, "energy-kcal_100g": 490 },
    { "energy-kcal": { amount: 490 } },
  ],
  [
    "a modifier is kept",
    { salt_100g: 0.1, salt_modifier: "<" },
    { salt: { modifier: "<" } },
  ],
  [
    "values as sold win over prepared ones",
    { fat_100g: 9, fat_prepared_100g: 2 },
    { fat: { amount: 9 } },
  ],
])("nutriments: %s", (_, nutriments, expected) => {
  expect(parseDetails({ nutriments })?.nutrition.values).toMatchObject(
    expected,
  );
});

test.each(["", "traces", null, -1])("the amount %j is missing", (amount) => {
  expect(
    parseDetails({ nutriments: { fat_100g: amount } })?.nutrition.values,
  ).toEqual({});
});

test.each([
  ["more energy than pure fat", { "energy-kcal_100g": 1470 }],
  ["more kJ than pure fat", { energy_100g: 6152 }],
  ["more than 100 g in 100 g", { fiber_100g: 120 }],
  ["more saturated fat than fat", { fat_100g: 0, "saturated-fat_100g": 6 }],
  [
    "more sugars than carbohydrates",
    { carbohydrates_100g: 5, sugars_100g: 50 },
  ],
  ["a sum far above 100 g", { fat_100g: 60, carbohydrates_100g: 70 }],
])("%s is impossible, and only the other values are kept", (_, nutriments) => {
  const details = parseDetails({ nutriments: { ...nutriments, salt_100g: 1 } });

  expect(Object.keys(details!.nutrition.values)).toEqual(["salt"]);
});

test.each([
  [
    "oil scaled up from a serving",
    "g",
    { "energy-kcal_100g": 929, fat_100g: 100 },
  ],
  ["syrup by volume", "ml", { carbohydrates_100g: 116, sugars_100g: 116 }],
  ["a rounded label", "g", { carbohydrates_100g: 10, sugars_100g: 10.4 }],
  ["a label without totals", "g", { "saturated-fat_100g": 6, sugars_100g: 9 }],
])("both values of %s are kept", (_, unit, nutriments) => {
  const details = parseDetails({ product_quantity_unit: unit, nutriments });

  expect(Object.keys(details!.nutrition.values)).toHaveLength(2);
});

test("a product with only prepared values shows those", () => {
  expect(
    parseDetails({ nutriments: { fat_prepared_100g: 2 } })?.nutrition,
  ).toMatchObject({ isPrepared: true, values: { fat: { amount: 2 } } });
});

test.each([
  [{ product_quantity_unit: "ml" }, "ml"],
  [{ nutrition_data_per: "100ml" }, "ml"],
  [{ quantity: "33 cl" }, "ml"],
  [{ quantity: "2 lb" }, "g"],
  [{ product_quantity_unit: "g", quantity: "400 g (500 ml)" }, "g"],
])("%j has values per 100 %s", (product, expected) => {
  expect(parseDetails(product)?.nutrition.unit).toBe(expected);
});
