import { screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";

import { MAX_ITEM_COUNT, MAX_STORE_COUNT } from "@constants/limits";
import { LIST_FULL_MESSAGE } from "@domain/items/duplicates";
import { STORE_LIMIT_MESSAGE } from "@domain/listText/buildPreviewRows";
import { selectSortedStores } from "@state/stores/storeSelectors";
import { createTestServices } from "@test/createTestServices";
import { resetFakeAsyncStorage } from "@test/fakes/asyncStorage";
import { setOnline } from "@test/fakes/netInfo";
import {
  fillField,
  pressButton,
  pressCheckbox,
  readRows,
  renderOpenList,
} from "@test/renderApp";
import { renderJoinedList, runAndRender } from "@test/sharing/renderSharedList";
import { readItemNames } from "@test/sharing/startSharedList";
import { getItem, getItems } from "@test/startRuntime";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const LONG_NAME = "x".repeat(81);

async function pasteText(text: string) {
  jest.mocked(getStringAsync).mockResolvedValue(text);
  await pressButton("List menu");
  await pressButton("Paste a list");
}

test("a 20-line list takes three taps", async () => {
  const runtime = await renderOpenList();

  await pasteText(
    Array.from("ABCDEFGHIJKLMNOPQRST", (letter) => `Vitamin ${letter}`).join(
      "\n",
    ),
  );
  await pressButton("Add 20 items");

  expect(getItems(runtime)).toHaveLength(20);
});

test("one Undo reverts the new items, a merge and a new store", async () => {
  const runtime = await renderOpenList([{ name: "Milk" }]);
  await pasteText("Item\tStore\nMilk\t\nHam\tDeli");
  await pressButton("Add 2 items");
  expect(readRows()).toEqual(["# Deli", "Ham", "# No store", "Milk"]);

  await pressButton("Undo");

  expect(getItems(runtime)).toMatchObject([{ name: "Milk", quantity: 1 }]);
  expect(selectSortedStores(runtime.reduxStore.getState())).toHaveLength(2);
});

test("a sent list pastes back on a phone without its stores", async () => {
  const flour = {
    name: "Flour",
    quantity: 1.5,
    unit: "kg",
    note: "Rye",
  } as const;
  const services = createTestServices();
  const sender = await renderOpenList(
    [
      { ...flour, storeName: "Bakery" },
      { name: "Foil" },
      { name: "Tea", checked: true },
    ],
    { services },
  );
  await pressButton("List menu");
  await pressButton("Send as text");
  screen.unmount();
  sender.stop();
  resetFakeAsyncStorage();
  const receiver = await renderOpenList([], { storeNames: [] });

  await pasteText(services.platformDialogs.shareText.mock.lastCall[0]);
  await pressButton("Add 2 items");

  expect(readRows()).toEqual(["# Bakery", "Flour", "# No store", "Foil"]);
  expect(getItem(receiver, "Flour")).toMatchObject(flour);
});

test.each([
  [
    "a title becomes an item",
    "Zatar\n- Ham",
    "Zatar",
    ["# No store", "Ham", "Zatar"],
  ],
  ["a heading becomes a store", "Deli:\n- Ham", "Deli", ["# Deli", "Ham"]],
  [
    "a known store is ignored",
    "Market:\n- Ham",
    "Market",
    ["# No store", "Ham"],
  ],
  ["an item is left out", "Ham\nThanks!", "Thanks!", ["# No store", "Ham"]],
])("with one tap %s", async (_, text, checkboxName, expectedRows) => {
  await renderOpenList();
  await pasteText(text);

  await pressCheckbox(checkboxName);
  await pressButton(/^Add \d/);

  expect(readRows().sort()).toEqual(expectedRows);
});

test("a denied clipboard leaves a field to paste into", async () => {
  await renderOpenList();
  jest.mocked(getStringAsync).mockResolvedValue("");
  await pressButton("Paste a list");

  fillField("List text", "Ham");
  await pressButton("Preview");
  await pressButton("Add 1 item");

  expect(readRows()).toEqual(["# No store", "Ham"]);
});

describe("flagged lines", () => {
  test.each([
    [`Bakery:\n- Buns\nMarket:\n- ${LONG_NAME}`, `Market:\n- ${LONG_NAME}`],
    [`Item,Qty\nBuns,2\n"Eggs, large",lots`, `Item,Qty\n"Eggs, large",lots`],
    [`Qty\tItem\n2\tBuns\n\t${LONG_NAME}`, `Qty\tItem\n\t${LONG_NAME}`],
  ])(
    "stay with their context once the rest is added (%#)",
    async (text, expectedText) => {
      await renderOpenList();
      await pasteText(text);

      await pressButton("Add 1 item");
      await pressButton("Edit text");

      expect(screen.getByLabelText("List text").props.value).toBe(expectedText);
    },
  );

  test("are discarded only after a question", async () => {
    await renderOpenList();
    await pasteText(`Ham\n${LONG_NAME}`);
    await pressButton("Add 1 item");

    await pressButton("Back");

    expect(screen.getByText("Discard this text?")).toBeOnTheScreen();
  });

  test("include those past the item limit, where a merge adds no row", async () => {
    const runtime = await renderOpenList([
      { name: "Milk" },
      ...Array.from({ length: MAX_ITEM_COUNT - 2 }, (_, index) => ({
        name: `Item ${index}`,
      })),
    ]);
    await pasteText("Milk\nHam\nTea");
    expect(screen.getAllByText(LIST_FULL_MESSAGE)).toHaveLength(1);

    await pressButton("Add 2 items");

    expect(getItems(runtime)).toHaveLength(MAX_ITEM_COUNT);
    expect(readRows()).toEqual(["Tea"]);
  });

  test("include those of a store past the limit", async () => {
    await renderOpenList([], {
      storeNames: Array.from(
        { length: MAX_STORE_COUNT - 1 },
        (_, index) => `Store ${index}`,
      ),
    });
    await pasteText("Item\tStore\nHam\tDeli\nSoap\tChemist");
    expect(screen.getByText(STORE_LIMIT_MESSAGE)).toBeOnTheScreen();

    await pressButton("Add 1 item");

    expect(readRows()).toEqual(["Item\tStore", "Chemist", "Soap"]);
  });
});

test("a list pasted offline reaches the partner", async () => {
  const { alex } = await renderJoinedList();
  await runAndRender(() => setOnline(false));
  await pasteText("Ham\nTea");
  await pressButton("Add 2 items");

  await runAndRender(() => setOnline(true));

  expect(readItemNames(alex)).toEqual(["Ham", "Milk", "Tea"]);
});
