import {
  parseItemName,
  parseListName,
  parseNote,
  parseStoreName,
} from "./parseText";

test.each([
  ["  Oat \t milk\r\n", "Oat milk"],
  ["\uFEFFOat\u00A0milk\u200B", "Oat milk"],
  ["Oat\u0000milk", "Oat milk"],
  ["Cre\u0300me", "Crème"],
  ["Milk\uD83E", "Milk\uFFFD"],
  ["👩‍🍳 Flour", "👩‍🍳 Flour"],
])("the name %j is read as %j", (text, value) => {
  expect(parseItemName(text)).toEqual({ ok: true, value });
});

test("a name of only invisible characters is empty", () => {
  expect(parseItemName(" \u200B ")).toEqual({
    ok: false,
    message: "Give the item a name.",
  });
});

describe.each([
  ["list name", 60, parseListName],
  ["store name", 40, parseStoreName],
  ["item name", 80, parseItemName],
  ["note", 200, parseNote],
])("the %s", (_label, limit, parseText) => {
  test(`accepts ${limit} code points`, () => {
    expect(parseText("🥛".repeat(limit)).ok).toBe(true);
  });

  test("refuses one more and names the limit", () => {
    expect(parseText("a".repeat(limit + 1))).toEqual({
      ok: false,
      message: `Use up to ${limit} characters. This has ${limit + 1}.`,
    });
  });
});

test("a blank note is null", () => {
  expect(parseNote("  ")).toEqual({ ok: true, value: null });
});
