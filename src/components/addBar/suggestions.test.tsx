import { fireEvent, screen } from "@testing-library/react-native";

import {
  fillField,
  performAccessibilityAction,
  pressButton,
  renderOpenList,
  submitField,
} from "@test/renderApp";
import { getItems } from "@test/startRuntime";

const FIELD = "Add an item";
const history = [
  { name: "Tea" },
  { name: "Potatoes", quantity: 6, storeName: "Market" },
  { name: "Eggs", quantity: 10, storeName: "Market" },
];
const EGGS_LABEL = "Add Eggs, 10, Market";

/** Returns the labels of the suggestions or of the chips, in order. */
function readSuggestionLabels(): string[] {
  return screen
    .queryAllByLabelText(/^Add (?!an item$|item$|“)|, on the list$/)
    .map(({ props }) => props.accessibilityLabel);
}

test("catalogue names fill the slots below history, without repeating it", async () => {
  await renderOpenList([], { history });

  fillField(FIELD, "egg");

  expect(readSuggestionLabels()).toEqual([EGGS_LABEL, "Add Eggplant"]);
});

test("the rows under the suggestions are hidden from screen readers", async () => {
  await renderOpenList([{ name: "Tea" }]);

  fillField(FIELD, "e");

  expect(screen.queryByRole("checkbox", { name: "Tea" })).toBeNull();
});

describe("typed quantities", () => {
  test("the first suggestion is the parsed item with its remembered store", async () => {
    await renderOpenList([], { history });

    fillField(FIELD, "2 kg potatoes");

    expect(readSuggestionLabels()[0]).toBe("Add Potatoes, 2 kg, Market");
  });

  test.each([
    ["2 kg potatoes", "Potatoes", 2, "kg"],
    ["500g mince", "mince", 500, "g"],
    ["7up", "7up", 1, "pcs"],
  ])("Add item adds %j as %s, %d %s", async (text, name, quantity, unit) => {
    const runtime = await renderOpenList([], { history });
    fillField(FIELD, text);

    await pressButton("Add item");

    expect(getItems(runtime)).toMatchObject([{ name, quantity, unit }]);
  });

  test("a completion of the name keeps the typed amount", async () => {
    const runtime = await renderOpenList([], { history });
    fillField(FIELD, "2 kg pot");

    await pressButton("Add Potatoes, 2 kg, Market");

    expect(getItems(runtime)).toMatchObject([{ quantity: 2, unit: "kg" }]);
  });

  test("Return adds the text as typed", async () => {
    const runtime = await renderOpenList();

    await submitField(FIELD, "2 kg potatoes");

    expect(getItems(runtime)).toMatchObject([
      { name: "2 kg potatoes", quantity: 1 },
    ]);
  });

  test("an amount past the limit gets a message that names it", async () => {
    await renderOpenList();
    fillField(FIELD, "20000 kg potatoes");

    await pressButton("Add item");

    expect(screen.getByText(/9,?999/)).toBeOnTheScreen();
  });
});

describe("Buy again chips", () => {
  async function renderChips() {
    const runtime = await renderOpenList([{ name: "Tea" }], { history });
    fillField(FIELD, "");
    return runtime;
  }

  test("one tap adds a usual item with its store and quantity", async () => {
    const runtime = await renderChips();

    await pressButton(EGGS_LABEL);

    expect(getItems(runtime)[1]).toMatchObject({ name: "Eggs", quantity: 10 });
    expect(screen.getByRole("heading", { name: "Market" })).toBeOnTheScreen();
  });

  test("an open item has no chip", async () => {
    await renderChips();

    expect(readSuggestionLabels()).toEqual([
      EGGS_LABEL,
      "Add Potatoes, 6, Market",
    ]);
  });

  test("a tapped chip keeps its position", async () => {
    await renderChips();

    await pressButton("Add Potatoes, 6, Market");

    expect(readSuggestionLabels()).toEqual([
      EGGS_LABEL,
      "Potatoes, on the list",
    ]);
  });

  test("a typed item's chip keeps its position", async () => {
    await renderChips();

    fillField(FIELD, "potatoes");
    await pressButton("Add item");

    expect(readSuggestionLabels()).toEqual([
      EGGS_LABEL,
      "Potatoes, on the list",
    ]);
  });

  test("a double tap adds the item once", async () => {
    const runtime = await renderChips();

    await pressButton(EGGS_LABEL);
    await pressButton("Eggs, on the list");

    expect(getItems(runtime)).toMatchObject([
      { name: "Tea" },
      { quantity: 10 },
    ]);
  });

  test("a long press offers to forget the item", async () => {
    await renderChips();

    fireEvent(screen.getByLabelText(EGGS_LABEL), "longPress");
    await pressButton("Forget");

    expect(readSuggestionLabels()).toEqual(["Add Potatoes, 6, Market"]);
  });
});

describe("forgetting a suggestion", () => {
  beforeEach(async () => {
    await renderOpenList([], { history });
    fillField(FIELD, "eggs");
    await performAccessibilityAction(EGGS_LABEL, "Forget");
  });

  test("leaves only the catalogue's name", async () => {
    await pressButton("Forget");

    expect(readSuggestionLabels()).toEqual(["Add Eggs"]);
  });

  test("can be cancelled", async () => {
    await pressButton("Cancel");

    expect(readSuggestionLabels()).toEqual([EGGS_LABEL]);
  });

  test("can be undone", async () => {
    await pressButton("Forget");

    await pressButton("Undo");

    expect(readSuggestionLabels()).toEqual([EGGS_LABEL]);
  });
});
