import fc from "fast-check";

import { getPastedItems } from "@test/getPastedItems";

import { normalizeText } from "../text/normalizeText";
import { parseListText } from "./parseListText";

function parseItems(text: string, storeNames?: string[]) {
  return getPastedItems(parseListText(text, ".", storeNames));
}

test.each([
  "Milk\n2 kg Potatoes",
  "\uFEFFMilk\r\n\r\n  Potatoes 2kg  \r\n",
  "Milk\rPotatoes - 2 kg",
  "Milk\u2028Potatoes (2 kg)",
  "Milk,\nPotatoes 2 kg.",
  "- Milk\n- 2 kg - Potatoes",
  "Milk\n- 2 kg Potatoes",
  "```\nMilk\n2 kg Potatoes\n```",
  "-Milk\n-2 kg Potatoes",
  "* Milk\n* 2 kg Potatoes",
  "\t•\tMilk\n\t•\t2 kg Potatoes",
  "\uF0B7\tMilk\n\uF0B7\t2 kg Potatoes",
  "o\tMilk\no\t2 kg Potatoes",
  "→ Milk\n➡️ 2 kg Potatoes",
  "👉 Milk\n🔹2 kg Potatoes",
  "1️⃣ Milk\n2️⃣ 2 kg Potatoes",
  "a) Milk\nb) 2 kg Potatoes",
  "- **Milk**\n- **Potatoes**, 2 kg",
  "Milk\n2 kg, Potatoes",
  "1. Milk\n2. 2 kg Potatoes",
  "1)\tMilk\n2)\tPotatoes, 2 kg",
  "- [ ] Milk\n- [ ] 2 kg Potatoes\n- [ ]",
  "▢ Milk\n▢2 kg Potatoes",
  "◽️ Milk\n◾ 2 kg Potatoes",
  "★ Milk\n∙ 2 kg Potatoes",
  "・Milk\n» 2 kg Potatoes",
  "☐ Milk\n☐ 2 kg Potatoes",
  "Shopping list\n=====\nMilk\n2 kg Potatoes",
  "Saturday\n\n- Milk\n- 2 kg Potatoes",
  "# Saturday\nMilk\n2 kg Potatoes",
  "Can you get:\nMilk\n2 kg Potatoes",
  "[10/01/2027, 08:53:18] Sam: Milk\n[10/01/2027, 08:54:02] Sam: 2 kg Potatoes",
  "[8:53\u202FAM, 1/10/2027] Sam Lee: Milk\n2 kg Potatoes",
  "10/01/2027, 08:53 - Sam: - Milk\n- 2 kg Potatoes",
])("%j is milk and 2 kg of potatoes", (text) => {
  const defaults = { note: null, storeName: null, isDone: false };

  expect(parseItems(text)).toEqual([
    { ...defaults, name: "Milk" },
    { ...defaults, name: "Potatoes", amount: { quantity: 2, unit: "kg" } },
  ]);
});

test.each([
  "Market:\nMilk\nBakery:\nBread",
  "# Weekly\n## Market\n- Milk\n## Bakery\n- Bread",
  "*Market*\nMilk\n\n**Bakery:**\nBread",
  "Weekly\n\nMarket\n- Milk\n\nBakery\n- Bread",
  "Market\n- Milk\nBakery\n- Bread",
  "- Market:\n  - Milk\n- Bakery:\n  - Bread",
  "--- Market ---\nMilk\n--- Bakery ---\nBread",
])("the headings of %j are stores", (text) => {
  expect(parseItems(text)).toMatchObject([
    { name: "Milk", storeName: "Market" },
    { name: "Bread", storeName: "Bakery" },
  ]);
});

test("a plain line that names one of the user's stores is a heading", () => {
  expect(parseItems("MARKET\nMilk", ["Market"])).toMatchObject([
    { name: "Milk", storeName: "MARKET" },
  ]);
});

test.each(["- [x] Milk", "☑️ Milk", "✅Milk", "Milk ✔", "~Milk~"])(
  "%j is done",
  (line) => {
    expect(parseItems(`Eggs\n${line}`)).toMatchObject([
      { name: "Eggs", isDone: false },
      { name: "Milk", isDone: true },
    ]);
  },
);

test.each([
  "Milk x2 — blue top",
  "2 Milk (blue top)",
  "Milk - 2 - blue top",
  "Milk (blue top) x2",
])("%j has an amount and a note", (line) => {
  expect(parseItems(line)).toMatchObject([
    { name: "Milk", amount: { quantity: 2 }, note: "blue top" },
  ]);
});

test.each([
  ["a long name", "a".repeat(81), "Use up to 80 characters. This has 81."],
  [
    "a long note",
    `Milk - ${"a".repeat(201)}`,
    "The note is too long. Use up to 200 characters. This has 201.",
  ],
  [
    "a long heading",
    `${"a".repeat(41)}:`,
    "This can't be a store's name. Use up to 40 characters. This has 41.",
  ],
  ["a zero quantity", "0 kg potatoes", "Enter a quantity from 0.01 to 9999."],
  [
    "a 1 MB line",
    "1 (a - ".repeat(150_000).trim(),
    "This line is too long. Put each item on its own line.",
  ],
])("%s is flagged with its whole text", (_, text, message) => {
  expect(parseListText(text, ".")).toEqual([
    { kind: "invalid", text, message },
  ]);
});

test.each([
  "1 Milk\n2 Eggs\n3 Tea\n4 Jam",
  "1 - Milk\n2 - Eggs\n3 - Tea\n4 - Jam",
  "1- Milk\n2- Eggs\n3- Tea\n4- Jam",
  "1\tMilk\n2\tEggs\n3\tTea\n4\tJam",
  "#,Item,Qty\n1,Milk,\n2,Eggs,\n3,Tea,\n4,Jam,",
])("the numbers of %j are not quantities", (text) => {
  expect(parseItems(text)).toEqual(parseItems("Milk\nEggs\nTea\nJam"));
});

test.each(["- Milk\t2", "☐\tMilk\t2", "Market:\nMilk \t 2\t"])(
  "the number after the last tab of %j is a quantity",
  (text) => {
    expect(parseItems(text)).toMatchObject([
      { name: "Milk", amount: { quantity: 2 } },
    ]);
  },
);

test("a title above ticked checkboxes is not an item", () => {
  expect(parseItems("Saturday\n- [x] Milk")).toMatchObject([{ name: "Milk" }]);
});

test("10,000 lines give 10,000 items", () => {
  expect(parseItems("- 2 kg potatoes\n".repeat(10_000))).toHaveLength(10_000);
});

function buildLinesArbitrary(tokens: string[]) {
  const character = fc
    .string({ unit: "binary", minLength: 1, maxLength: 1 })
    .filter((text) => !/[\t-\r"\u0085\u2028\u2029]/.test(text));
  return fc.array(
    fc.string({ unit: fc.oneof(character, fc.constantFrom(...tokens)) }),
  );
}

test("every non-blank line of an arbitrary note is returned unchanged", () => {
  const tokens = ["- ", "[x]", ":", " ", "2", " kg", '"', "(", ")", "#", "*"];

  fc.assert(
    fc.property(buildLinesArbitrary(tokens), (lines) => {
      expect(
        parseListText(lines.join("\n"), ".").map(({ text }) => text),
      ).toEqual(lines.filter(normalizeText).map((line) => line.trim()));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("an arbitrary table loses no character but quotes and white space", () => {
  const tokens = ["\t", ";", '"', "2", "kg", "Item\tQty", "Item;Note"];
  const getContent = (text: string) =>
    Array.from(text, normalizeText).join("").replaceAll('"', "");

  fc.assert(
    fc.property(buildLinesArbitrary(tokens), (lines) => {
      const texts = parseListText(lines.join("\n"), ",").map(
        ({ text }) => text,
      );

      expect(getContent(texts.join(""))).toBe(getContent(lines.join("")));
    }),
    { seed: 1, numRuns: 500 },
  );
});
