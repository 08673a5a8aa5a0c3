import {
  findCatalogueSuggestions,
  getEnglishVariety,
} from "./catalogueSuggestions";

test.each([
  ["m", "Milk"],
  ["eg", "Eggs"],
  ["br", "Bread"],
  ["fraiche", "Crème fraîche"],
])("the first suggestion for %j is %s", (query, expected) => {
  expect(findCatalogueSuggestions(query, "british")[0]).toBe(expected);
});

test.each(["", " ", "ilk"])(
  "%j starts no word, so it has no suggestions",
  (query) => {
    expect(findCatalogueSuggestions(query, "british")).toEqual([]);
  },
);

test.each([
  ["GB", "Toilet roll"],
  ["US", "Toilet paper"],
  [null, "Toilet roll"],
])("the region %s gets only the name %s", (regionCode, expected) => {
  expect(
    findCatalogueSuggestions("toilet", getEnglishVariety(regionCode)),
  ).toEqual([expected]);
});

test("the other variety's name is suggested when only it matches", () => {
  expect(findCatalogueSuggestions("zuc", "british")).toEqual(["Zucchini"]);
});

test("an entry that history suggests under another name is omitted", () => {
  expect(
    findCatalogueSuggestions("toilet", "british", ["toilet paper"]),
  ).toEqual([]);
});

test("an entry that history suggests in the singular is omitted", () => {
  expect(findCatalogueSuggestions("banan", "british", ["Banana"])).toEqual([]);
});

test("suggestions fill only the slots that history leaves free", () => {
  expect(
    findCatalogueSuggestions("c", "british", ["Cava", "Capers", "Chard"]),
  ).toHaveLength(5);
});
