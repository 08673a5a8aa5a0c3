import { screen } from "@testing-library/react-native";

import {
  performAccessibilityAction,
  pressButton,
  pressRadio,
  readRows,
  renderApp,
  submitField,
} from "@test/renderApp";

beforeEach(async () => {
  await renderApp({
    storeNames: ["Market", "Bakery"],
    lists: [
      {
        name: "Weekly",
        items: [
          { name: "Milk", storeName: "Market" },
          { name: "Bread", storeName: "Bakery" },
        ],
      },
      { name: "Party", items: [{ name: "Crisps", storeName: "Market" }] },
    ],
  });
  await pressButton("Stores");
});

test("a row counts the store's items on all lists", () => {
  expect(screen.getByLabelText("Edit Market")).toHaveTextContent(/2 items/);
});

test("a new store starts with the first unused colour", async () => {
  await pressButton("New store");

  expect(screen.getByRole("radio", { name: "Blue" })).toBeChecked();
});

test("a store can be recoloured", async () => {
  await pressButton("Edit Market");
  await pressRadio("Pink");
  await pressButton("Save");

  await pressButton("Edit Market");

  expect(screen.getByRole("radio", { name: "Pink" })).toBeChecked();
});

test("a store can be renamed to another case of its name", async () => {
  await pressButton("Edit Market");

  await submitField("Store name", "MARKET");

  expect(screen.getByRole("button", { name: "Edit MARKET" })).toBeOnTheScreen();
});

test.each([
  [" bakery ", "You already have a store called “Bakery”."],
  ["", "Give the store a name."],
  ["a".repeat(41), "Use up to 40 characters. This has 41."],
])(
  "the store name %j gets an inline message and stays in its field",
  async (name, message) => {
    await pressButton("Edit Market");

    await submitField("Store name", name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText("Store name")).toHaveProp("value", name);
  },
);

test("reordering stores reorders a list's groups", async () => {
  await performAccessibilityAction("Edit Bakery", "Move up");

  await pressButton("Back");
  await pressButton("Recent list Weekly");

  expect(readRows()).toEqual(["# Bakery", "Bread", "# Market", "Milk"]);
});
