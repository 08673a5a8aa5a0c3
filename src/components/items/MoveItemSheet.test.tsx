import { screen } from "@testing-library/react-native";

import { MAX_ITEM_COUNT, MAX_NOTE_LENGTH } from "@constants/limits";
import type { SampleItem } from "@dev/samples/loadHousehold";
import { createItemDraft } from "@domain/items/item";
import {
  performAccessibilityAction,
  pressButton,
  pressRadio,
  readRows,
  renderApp,
  submitField,
} from "@test/renderApp";
import { renderJoinedList } from "@test/sharing/renderSharedList";
import { getItems } from "@test/startRuntime";

const MILK = { name: "Milk", quantity: 2, note: "Oat", storeName: "Market" };

async function renderMoveSheet(partyItems: SampleItem[] = []) {
  const runtime = await renderApp({
    storeNames: ["Market", "Bakery"],
    lists: [
      { name: "Weekly", items: [MILK] },
      { name: "Party", items: partyItems },
    ],
    history: [MILK],
  });
  await pressButton("Recent list Weekly");
  await performAccessibilityAction("Edit Milk", "Not here");
  return runtime;
}

test("a move to a store keeps the note and the quantity", async () => {
  const runtime = await renderMoveSheet();

  await pressRadio("Bakery");

  expect(readRows()).toEqual(["# Bakery", "Milk"]);
  expect(getItems(runtime)).toMatchObject([{ quantity: 2, note: "Oat" }]);
});

test("an item moves to a new store", async () => {
  await renderMoveSheet();

  await pressButton("New store…");
  await submitField("Store name", "Deli");

  expect(readRows()).toEqual(["# Deli", "Milk"]);
});

test("a move to a list keeps the item's details", async () => {
  const runtime = await renderMoveSheet();
  const expectedDrafts = getItems(runtime).map(createItemDraft);

  await pressButton("Party");

  expect(getItems(runtime)).toEqual([]);
  expect(getItems(runtime, "Party")).toMatchObject(expectedDrafts);
});

test.each([
  ["store", () => pressRadio("Bakery")],
  ["list", () => pressButton("Party")],
])("a move to a %s leaves history unchanged", async (_, moveItem) => {
  const { reduxStore } = await renderMoveSheet();
  const { history } = reduxStore.getState();

  await moveItem();

  expect(reduxStore.getState().history).toBe(history);
});

test("a merge on the other list keeps both notes", async () => {
  const runtime = await renderMoveSheet([{ name: "Milk", note: "Large" }]);

  await pressButton("Party");

  expect(getItems(runtime, "Party")).toMatchObject([
    { quantity: 3, note: "Large; Oat" },
  ]);
});

test.each([
  ["no duplicate", []],
  ["an open duplicate", [{ name: "Milk", quantity: 1, note: "Large" }]],
  ["a done duplicate", [{ name: "Milk", checked: true }]],
])("Undo restores both lists, with %s", async (_, partyItems) => {
  const runtime = await renderMoveSheet(partyItems);
  await pressButton("Party");

  await pressButton("Undo");

  expect(readRows()).toEqual(["# Market", "Milk"]);
  expect(getItems(runtime, "Party")).toMatchObject(partyItems);
});

test.each([
  [
    /up to 1,000 items/,
    Array.from({ length: MAX_ITEM_COUNT }, (_, index) => ({
      name: `Item ${index}`,
    })),
  ],
  [/too long to join/, [{ name: "Milk", note: "x".repeat(MAX_NOTE_LENGTH) }]],
])(
  "a refused move keeps the item and says %s",
  async (expectedMessage, partyItems) => {
    const runtime = await renderMoveSheet(partyItems);

    await pressButton("Party");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getItems(runtime)).toHaveLength(1);
  },
);

test("an item keeps a partner's store on a private list", async () => {
  const { alex } = await renderJoinedList("sam", [MILK]);
  await performAccessibilityAction("Edit Milk", "Not here");

  await pressButton("Hardware");
  await pressButton("Back");
  await pressButton("Recent list Hardware");

  expect(readRows()).toEqual(["# Market", "Milk"]);
  expect(getItems(alex.runtime)).toEqual([]);
});
