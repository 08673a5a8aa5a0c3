import { findCatalogueMatch } from "./findCatalogueMatch";

test.each([
  ["Organic bananas", "🍌"],
  ["free range eggs", "🥚"],
  ["Sourdough bread", "🍞"],
  ["Oat granola", "🥣"],
  ["tomato", "🍅"],
  ["strawberry", "🍓"],
  ["cookie", "🍪"],
  ["peach", "🍑"],
  ["2% milk", "🥛"],
  ["Milk, semi-skimmed", "🥛"],
  ["Eggs (large)", "🥚"],
  ["Salmon fillets", "🐟"],
  ["Lemons for the cake", "🍋"],
  ["Tuna in olive oil", "🐟"],
  ["eggplant", "🍆"],
  ["peanut butter", "🥜"],
  ["coconut milk", "🥥"],
  ["apple juice", "🧃"],
  ["milk chocolate", "🍫"],
  ["peppers", "🫑"],
])("%j has the emoji %s", (name, emoji) => {
  expect(findCatalogueMatch(name)?.emoji).toBe(emoji);
});

test.each([
  "tea towels",
  "almond butter",
  "butter beans",
  "Easter eggs",
  "egg whites",
  "pepper",
  "cayenne pepper",
  "white pepper",
  "ground pepper",
  "chicken stock",
  "orange squash",
  "garlic powder",
  "apple cider vinegar",
  "Milk (coconut)",
  "iced tea",
  "meat loaf",
  "cake tin",
  "ice pack",
  "bread box",
  "fruit salad",
  "water bottle",
  "constructor",
  "3017620422003",
  "",
])("%j has no emoji", (name) => {
  expect(findCatalogueMatch(name)?.emoji).toBeUndefined();
});

test.each([
  ["Creme fraiche", "dairy"],
  ["cashew milk", "dairy"],
  ["frozen spinach", "frozen"],
  ["organic frozen spinach", "frozen"],
  ["tins of peaches", "cans"],
  ["Birthday card", undefined],
])("%j is in the aisle %s", (name, aisle) => {
  expect(findCatalogueMatch(name)?.aisle).toBe(aisle);
});
