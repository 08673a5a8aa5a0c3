import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  fillField,
  pressButton,
  pressRadio,
  readRows,
  renderApp,
  renderOpenList,
  submitField,
} from "@test/renderApp";
import { getItem, getItems } from "@test/startRuntime";

const FIELD = "Add an item";
const history = [{ name: "Eggs", quantity: 10, storeName: "Market" }];

test("Return adds the typed text with no store and quantity 1", async () => {
  const runtime = await renderOpenList([], { history });

  await submitField(FIELD, "Eggs");

  expect(getItem(runtime, "Eggs")).toMatchObject({
    quantity: 1,
    storeId: null,
  });
});

test("Add item adds the text with its remembered store", async () => {
  await renderOpenList([], { history });

  fillField(FIELD, "eggs");
  await pressButton("Add item");

  expect(readRows()).toEqual(["# Market", "Eggs"]);
});

test("a keystroke that overtakes the clearing of the field starts the next name", async () => {
  await renderOpenList();
  await submitField(FIELD, "milk");

  fillField(FIELD, "milke");

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("e");
});

test("a word inserted after a pause is kept whole", async () => {
  await renderOpenList();
  await submitField(FIELD, "Pea");
  await advanceTime(500);

  fillField(FIELD, "Pear");

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("Pear");
});

test("pasted text that starts with the previous name is kept whole", async () => {
  await renderOpenList();
  await submitField(FIELD, "milk");

  fillField(FIELD, "milk chocolate");

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("milk chocolate");
});

test.each([
  ["  ", "Give the item a name."],
  ["a".repeat(81), "Use up to 80 characters. This has 81."],
])(
  "the name %j gets an inline message and stays in the field",
  async (name, message) => {
    await renderOpenList();

    await submitField(FIELD, name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD)).toHaveProp("value", name);
  },
);

test("Undo of a merge restores the quantity and the store", async () => {
  const runtime = await renderOpenList([{ name: "Eggs" }], { history });
  fillField(FIELD, "eg");
  await pressButton("Add Eggs, 10, Market");

  await pressButton("Undo");

  expect(getItems(runtime)).toMatchObject([{ quantity: 1, storeId: null }]);
});

test("editing the merged quantity withdraws the merge's Undo", async () => {
  await renderOpenList([{ name: "Peas" }]);
  await submitField(FIELD, "peas");

  await pressButton("Edit Peas");
  await submitField("Quantity", "500");

  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});

test.each([
  ["is kept when its list is reopened", "Weekly", "oat mi"],
  ["does not appear in another list", "Party", ""],
])("a draft %s", async (_, listName, expectedText) => {
  await renderApp({ lists: [{ name: "Weekly" }, { name: "Party" }] });
  await pressButton("Recent list Weekly");
  fillField(FIELD, "oat mi");
  await pressButton("Back");

  await pressButton(`Recent list ${listName}`);

  expect(screen.getByLabelText(FIELD)).toHaveProp("value", expectedText);
});

describe("store chips", () => {
  beforeEach(async () => {
    await renderOpenList();
    fillField(FIELD, "");
  });

  test("a new store is selected for the next items", async () => {
    await pressButton("New store…");
    await submitField("Store name", "Deli");

    await submitField(FIELD, "Olives");
    await submitField(FIELD, "Feta");

    expect(readRows()).toEqual(["# Deli", "Feta", "Olives"]);
  });

  test("a duplicate store name gets an inline message and stays in its field", async () => {
    await pressButton("New store…");

    await submitField("Store name", "market");

    expect(
      screen.getByText("You already have a store called “Market”."),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Store name")).toHaveDisplayValue("market");
  });

  test("a second tap clears the selection", async () => {
    await pressRadio("Market");
    await pressRadio("Market");

    await submitField(FIELD, "Tea");

    expect(readRows()).toEqual(["# No store", "Tea"]);
  });
});
