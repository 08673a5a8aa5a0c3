import fc from "fast-check";

import {
  MAX_ITEM_NAME_LENGTH,
  MAX_LIST_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_STORE_NAME_LENGTH,
} from "@constants/limits";
import { quantityArbitrary } from "@test/arbitraries";
import { buildItem, buildStore } from "@test/builders";
import { getPastedItems } from "@test/getPastedItems";

import { DEFAULT_AMOUNT, UNITS } from "../quantity/types";
import { countCodePoints, normalizeText } from "../text/normalizeText";
import { formatListText } from "./formatListText";
import { parseListText } from "./parseListText";

test("a list is a title and one paragraph per store", () => {
  const groups = [
    {
      store: buildStore("Market"),
      items: [
        buildItem("Potatoes", { quantity: 1.5, unit: "kg", note: "Floury" }),
        buildItem("Lemons", { quantity: 3 }),
      ],
    },
    { store: undefined, items: [buildItem("Tea", { checked: true })] },
  ];

  expect(formatListText("Weekly", groups, ",")).toBe(
    "🛒 Weekly\n\nMarket:\n• Potatoes, 1,5 kg — Floury\n• Lemons ×3\n\nNo store:\n✓ Tea",
  );
});

test.each([
  ["7 up", "• 7 up"],
  ["2 kg potatoes", '• "2 kg potatoes"'],
])("the name %j, with no store, is the line %j", (name, line) => {
  const groups = [{ store: undefined, items: [buildItem(name)] }];

  expect(formatListText("Weekly", groups, ".")).toBe(`🛒 Weekly\n\n${line}`);
});

const SYNTAX_TOKENS = [
  ...' ":,;.|()*_~#•✓🛒—-×2',
  ...[
    "2 kg potatoes",
    "Milk:",
    "- x",
    "No store",
    " — ",
    " - ",
    " x2",
    "[x] ",
    "1. ",
    " (a)",
  ],
  ...["Shopping list", ",Item,Qty,", "[1/1, 10:00] Sam: ", "Milk"],
];

function buildFieldArbitrary(maxLength: number) {
  return fc
    .oneof(
      fc.string({ unit: fc.constantFrom(...SYNTAX_TOKENS), maxLength: 2 }),
      fc.string({ unit: fc.constantFrom(...SYNTAX_TOKENS) }),
      fc.string({ unit: "binary", maxLength, size: "max" }),
    )
    .map(normalizeText)
    .filter((text) => text !== "" && countCodePoints(text) <= maxLength);
}

const itemArbitrary = fc.record({
  name: buildFieldArbitrary(MAX_ITEM_NAME_LENGTH),
  quantity: fc.oneof(fc.constantFrom(1, 2, 1.125, 1000), quantityArbitrary),
  unit: fc.oneof(fc.constant(DEFAULT_AMOUNT.unit), fc.constantFrom(...UNITS)),
  note: fc.option(buildFieldArbitrary(MAX_NOTE_LENGTH), { freq: 2 }),
  checked: fc.boolean(),
});
const groupArbitrary = fc.record({
  store: fc.option(
    fc.record({ name: buildFieldArbitrary(MAX_STORE_NAME_LENGTH) }),
    { nil: undefined },
  ),
  items: fc.array(itemArbitrary, { minLength: 1, maxLength: 4 }),
});
const separatorArbitrary = fc.constantFrom(".", ",", "٫");

test("any list pastes back unchanged, with any pair of decimal separators", () => {
  fc.assert(
    fc.property(
      buildFieldArbitrary(MAX_LIST_NAME_LENGTH),
      fc.array(groupArbitrary, { maxLength: 3 }),
      separatorArbitrary,
      separatorArbitrary,
      (listName, groups, senderSeparator, receiverSeparator) => {
        const text = formatListText(listName, groups, senderSeparator);
        const pastedItems = getPastedItems(
          parseListText(text, receiverSeparator),
        ).map(({ amount = DEFAULT_AMOUNT, isDone, ...fields }) => ({
          ...fields,
          ...amount,
          checked: isDone,
        }));

        expect(pastedItems).toEqual(
          groups.flatMap(({ store, items }) =>
            items.map((item) => ({ ...item, storeName: store?.name ?? null })),
          ),
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
