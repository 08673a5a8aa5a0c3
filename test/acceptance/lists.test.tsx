import { screen, within } from "@testing-library/react-native";

import { createMemoryWidgetPublisher } from "@dev/widgets/memoryWidgetPublisher";
import { ROW_MOVE_DELAY_MS } from "@hooks/useCheckOff";
import {
  advanceTime,
  fillField,
  pressButton,
  pressCheckbox,
  pressRadio,
  readRows,
  renderApp,
  renderOpenList,
  submitField,
} from "@test/renderApp";
import { renderLockWidget } from "@test/widgets/renderWidget";

test("acceptance 1: a fresh install shows No lists yet with a Create list button", async () => {
  await renderApp();

  expect(screen.getByText("No lists yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Create list" })).toBeOnTheScreen();
});

test("acceptance 2: items appear in colour-marked groups, in store order", async () => {
  await renderOpenList();

  fillField("Add an item", "");
  await pressRadio("Bakery");
  await submitField("Add an item", "Bread");
  await pressRadio("Market");
  await submitField("Add an item", "Milk");

  expect(readRows()).toEqual(["# Market", "Milk", "# Bakery", "Bread"]);
  const dots = within(screen.getByTestId("item-list")).getAllByTestId(
    "store-dot",
  );
  expect(dots.map((dot) => dot.props.style.backgroundColor)).toEqual([
    "#2E9457",
    "#D66E12",
  ]);
});

test("acceptance 3: checking 1 of 4 items moves it to Done (1), and the lock widget shows 1/4", async () => {
  const widgetPublisher = createMemoryWidgetPublisher();
  await renderOpenList(
    [{ name: "Milk" }, { name: "Eggs" }, { name: "Tea" }, { name: "Jam" }],
    { services: { widgetPublisher } },
  );

  await pressCheckbox("Eggs");
  await advanceTime(ROW_MOVE_DELAY_MS);

  expect(readRows()).toEqual(["# No store", "Milk", "Tea", "Jam"]);
  expect(screen.getByRole("button", { name: "Done (1)" })).toBeCollapsed();
  expect(
    screen.getByRole("progressbar", { name: "1 of 4 done" }),
  ).toBeOnTheScreen();
  expect(renderLockWidget(widgetPublisher.getSnapshot()).texts).toEqual([
    "1/4",
  ]);
});

test("acceptance 7: a suggestion adds the remembered quantity and store", async () => {
  await renderOpenList();
  await submitField("Add an item", "Eggs");
  await pressButton("Edit Eggs");
  fillField("Quantity", "10");
  await pressRadio("Market");
  await pressButton("Save");
  await pressButton("Edit Eggs");
  await pressButton("Delete");

  fillField("Add an item", "eg");
  await pressButton("Add Eggs, 10, Market");

  expect(readRows()).toEqual(["# Market", "Eggs"]);
  expect(
    within(screen.getByLabelText("Edit Eggs")).getByText("10"),
  ).toBeOnTheScreen();
});

test("acceptance 8: adding a duplicate merges it and offers Undo", async () => {
  await renderOpenList([{ name: "Milk" }]);

  await submitField("Add an item", "milk");

  expect(readRows()).toEqual(["# No store", "Milk"]);
  expect(
    within(screen.getByLabelText("Edit Milk")).getByText("2"),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
});

test("acceptance 10: deleting a store moves its 3 items to No store", async () => {
  await renderOpenList(
    ["Milk", "Eggs", "Tea"].map((name) => ({ name, storeName: "Market" })),
  );
  await pressButton("Back");

  await pressButton("Stores");
  await pressButton("Edit Market");
  await pressButton("Delete");
  await pressButton("Delete store");
  await pressButton("Back");
  await pressButton("Weekly");

  expect(readRows()).toEqual(["# No store", "Milk", "Eggs", "Tea"]);
});
