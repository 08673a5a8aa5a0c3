import { getItemName } from "./getItemName";

test("a name of 80 code points is kept", () => {
  expect(getItemName("🍓".repeat(80))).toBe("🍓".repeat(80));
});

test("a longer name ends at a word, with an ellipsis", () => {
  expect(getItemName(`${"a".repeat(70)} - caramelised onion`)).toBe(
    `${"a".repeat(70)}…`,
  );
});

test("a longer name without spaces is cut to the limit", () => {
  expect(getItemName("🍓".repeat(81))).toBe(`${"🍓".repeat(79)}…`);
});
