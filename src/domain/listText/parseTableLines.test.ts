import { getPastedItems } from "@test/getPastedItems";

import { parseListText } from "./parseListText";

function parseItems(...rows: string[]) {
  return getPastedItems(parseListText(rows.join("\r\n"), "."));
}

test.each([
  "Item\tQuantity\tUnit\tNote\tStore\nJuice\t1.5\tl\tNo bits\tMarket",
  "SHOP\tQty.\tProduct name\tComments\nMarket\t1,5 L\tJuice\tNo bits",
  "Weekly;;;\n;;;\nItem;Amount;Notes;Store\nJuice;1,5 l;No bits;Market\n;;;",
  '\uFEFF"Item","Qty","Note","Store"\n"Juice","1,5 l","No\nbits","Market"',
  'Item, Qty, Note, Store\nJuice, "1,5 l", No bits, Market',
  "| Item | Qty | Note | Store |\n|---|---|---|---|\n| Juice | 1.5 l | No bits | Market |",
])("the header of %j assigns the columns", (text) => {
  expect(parseItems(text)).toEqual([
    {
      name: "Juice",
      amount: { quantity: 1.5, unit: "l" },
      note: "No bits",
      storeName: "Market",
      isDone: false,
    },
  ]);
});

test.each([
  "Rice\t2\tkg\tbrown\nTea",
  "2 kg\tRice\tbrown\n\tTea\t",
  "Shopping list\t\t\nRice\t2 kg\tbrown\nTea\t\t",
])("the columns of %j are inferred", (text) => {
  expect(parseItems(text)).toMatchObject([
    { name: "Rice", amount: { quantity: 2, unit: "kg" }, note: "brown" },
    { name: "Tea", amount: undefined, note: null },
  ]);
});

test.each(["Total,2", "```", "Item,Qty"])(
  "the last row %j is not an item",
  (row) => {
    expect(parseItems("Item,Qty", "Milk,2", row)).toMatchObject([
      { name: "Milk" },
    ]);
  },
);

test.each([
  ["1\tMilk\t2\n2\tEggs\t6\n3\tTea\t1\n4\tJam\t5", [2, 6, 1, 5]],
  ["Qty\tItem\n1\tMilk\n2\tEggs\n3\tTea\n4\tJam", [1, 2, 3, 4]],
  ["1\tl\tMilk\n2\tkg\tRice\n3\tg\tTea\n4\tpcs\tJam", [1, 2, 3, 4]],
])("the quantities of %j are %j", (text, expected) => {
  expect(parseItems(text).map((item) => item.amount?.quantity)).toEqual(
    expected,
  );
});

test("an item above the header row is kept", () => {
  expect(parseItems("Eggs", "Item,Qty", "Milk,2")).toMatchObject([
    { name: "Eggs" },
    { name: "Milk" },
  ]);
});

test("a unit with no quantity gives no amount and no note", () => {
  expect(parseItems("Item,Qty,Unit", "Milk,,pcs")).toMatchObject([
    { amount: undefined, note: null },
  ]);
});

test("commas separate no columns without a header", () => {
  expect(parseItems("Beans, black")).toMatchObject([{ name: "Beans, black" }]);
});

test("an unknown unit and an unknown column are kept in the note", () => {
  expect(
    parseItems("Item,Qty,Unit,Brand", "Tomatoes,2,tins,Mutti"),
  ).toMatchObject([
    { amount: { quantity: 2, unit: "pcs" }, note: "tins, Brand: Mutti" },
  ]);
});

test.each(["Bought", ""])(
  "a checkbox column with the header %j marks items as done",
  (header) => {
    expect(
      parseItems(`${header}\tItem`, "TRUE\tMilk", "FALSE\tTea"),
    ).toMatchObject([
      { name: "Milk", note: null, isDone: true },
      { name: "Tea", note: null, isDone: false },
    ]);
  },
);

test("an unbalanced quote does not merge the later rows", () => {
  expect(parseItems("Item\tQty", '"Best beans\t2', "Tea\t1")).toMatchObject([
    { name: '"Best beans' },
    { name: "Tea" },
  ]);
});

test.each([
  ["Milk\tlots", "“lots” isn't a quantity. Use a number, such as 2."],
  ["Milk\t0", "Enter a quantity from 0.01 to 9999."],
  ["\t2", "Give the item a name."],
])("the row %j is flagged", (row, message) => {
  expect(parseListText(`Item\tQty\n${row}`, ".")[1]).toEqual({
    kind: "invalid",
    text: row.trimEnd(),
    message,
  });
});
