import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { deleteItem } from "@state/items/deleteItemThunks";
import {
  fillField,
  pressButton,
  pressRadio,
  readRows,
  renderOpenList,
} from "@test/renderApp";
import { getItem } from "@test/startRuntime";

async function openEditor() {
  const runtime = await renderOpenList([{ name: "Milk", storeName: "Market" }]);
  await pressButton("Edit Milk");
  return runtime;
}

test("Save writes the name, amount, store and note", async () => {
  const runtime = await openEditor();

  fillField("Item name", "Oat milk");
  fillField("Quantity", "1,5");
  await pressRadio("L");
  await pressRadio("No store");
  fillField("Note", "Barista");
  await pressButton("Save");

  expect(getItem(runtime, "Oat milk")).toMatchObject({
    quantity: 1.5,
    unit: "l",
    storeId: null,
    note: "Barista",
  });
});

test("the stepper changes the quantity", async () => {
  await openEditor();

  await pressButton("Increase quantity");

  expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("2");
});

test.each([
  ["Quantity", "0", "Enter a quantity from 0.01 to 9999."],
  ["Quantity", "10000", "Enter a quantity from 0.01 to 9999."],
  ["Quantity", "1,5,2", "Enter a number, such as 2 or 1.5."],
  ["Item name", "", "Give the item a name."],
  ["Note", "a".repeat(201), "Use up to 200 characters. This has 201."],
])(
  "an invalid %s gets an inline message and keeps the draft (%#)",
  async (label, text, message) => {
    await openEditor();

    fillField(label, text);
    await pressButton("Save");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveProp("value", text);
  },
);

test("Save creates a store whose name is still in the New store field", async () => {
  await openEditor();

  await pressButton("New store…");
  fillField("Store name", "Dairy");
  await pressButton("Save");

  expect(readRows()).toEqual(["# Dairy", "Milk"]);
});

test("saving an item that was deleted meanwhile offers to add it again with the edit", async () => {
  const runtime = await openEditor();
  fillField("Note", "Oat");
  act(() => runtime.reduxStore.dispatch(deleteItem(getItem(runtime, "Milk"))));

  await pressButton("Save");
  await pressButton("Add again");

  expect(getItem(runtime, "Milk").note).toBe("Oat");
});

test("closing with unsaved changes can return to the draft", async () => {
  await openEditor();
  fillField("Note", "Oat");

  await pressButton("Close");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Oat");
});

test("Discard leaves the item unchanged", async () => {
  const runtime = await openEditor();
  fillField("Note", "Oat");

  await pressButton("Close");
  await pressButton("Discard");

  expect(getItem(runtime, "Milk").note).toBeNull();
});

describe("Android's back button", () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");

  function pressBackButton() {
    // Android calls the most recently added listener first.
    const [, listener] = addListener.mock.lastCall!;
    act(() => void listener({ type: "hardwareBackPress", timeStamp: 0 }));
  }

  test("closes the sheet and stays on the list", async () => {
    await openEditor();

    pressBackButton();

    expect(readRows()).toEqual(["# Market", "Milk"]);
  });

  test("asks before discarding a draft", async () => {
    await openEditor();
    fillField("Note", "Oat");

    pressBackButton();

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("returns from that question to the draft", async () => {
    await openEditor();
    fillField("Note", "Oat");
    await pressButton("Close");

    pressBackButton();

    expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
  });
});
