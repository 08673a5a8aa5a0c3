import { act, fireEvent, screen } from "@testing-library/react-native";

import { TOAST_DURATION_MS } from "@components/notices/ToastHost";
import { mergeListChanges } from "@domain/lists/listChanges";
import { ROW_MOVE_DELAY_MS } from "@hooks/useCheckOff";
import { transformList } from "@state/lists/listThunks";
import {
  advanceTime,
  performAccessibilityAction,
  pressButton,
  pressCheckbox,
  readRows,
  renderOpenList,
  submitField,
} from "@test/renderApp";
import { getItems, getList } from "@test/startRuntime";

const ITEMS = [{ name: "Milk" }, { name: "Tea" }, { name: "Jam" }];

test("an empty list invites the first item", async () => {
  await renderOpenList();

  expect(screen.getByText("Add your first item")).toBeOnTheScreen();
});

test("an empty list focuses the add bar", async () => {
  await renderOpenList();

  expect(screen.getByLabelText("Add an item")).toHaveProp("autoFocus", true);
});

describe("checking off", () => {
  test("is counted at once", async () => {
    await renderOpenList(ITEMS);

    await pressCheckbox("Tea");

    expect(screen.getByText("2 left")).toBeOnTheScreen();
  });

  test("moves no row until the delay after the last tap", async () => {
    await renderOpenList(ITEMS);

    await pressCheckbox("Milk");
    await advanceTime(ROW_MOVE_DELAY_MS - 1);
    await pressCheckbox("Tea");
    await advanceTime(ROW_MOVE_DELAY_MS - 1);

    expect(readRows()).toEqual(["# No store", "Milk", "Tea", "Jam"]);
  });

  test("is undone from the toast", async () => {
    await renderOpenList(ITEMS);
    await pressCheckbox("Tea");
    await advanceTime(ROW_MOVE_DELAY_MS);

    await pressButton("Undo");

    expect(readRows()).toEqual(["# No store", "Milk", "Tea", "Jam"]);
  });

  test("shows a toast that expires", async () => {
    await renderOpenList(ITEMS);
    await pressCheckbox("Tea");
    const toast = screen.getByText("Tea checked off");

    await advanceTime(TOAST_DURATION_MS);

    expect(toast).not.toBeOnTheScreen();
  });

  test("fills Done newest first", async () => {
    await renderOpenList(ITEMS);
    await pressCheckbox("Milk");
    await advanceTime(100);
    await pressCheckbox("Jam");
    await advanceTime(ROW_MOVE_DELAY_MS);

    await pressButton("Done (2)");

    expect(readRows()).toEqual(["# No store", "Tea", "Jam", "Milk"]);
  });

  test("the last item shows the all-done state", async () => {
    await renderOpenList([{ name: "Milk" }, { name: "Tea", checked: true }]);

    await pressCheckbox("Milk");
    await advanceTime(ROW_MOVE_DELAY_MS);

    expect(
      screen.getByText("All 2 items are in the basket."),
    ).toBeOnTheScreen();
  });

  test("five items is not reverted by records from before the taps", async () => {
    const runtime = await renderOpenList([
      ...ITEMS,
      { name: "Eggs" },
      { name: "Rice" },
    ]);
    const staleItems = getItems(runtime);
    for (const { name } of staleItems) await pressCheckbox(name);

    act(() =>
      runtime.reduxStore.dispatch(
        transformList(getList(runtime).header.id, (list) =>
          mergeListChanges(list, { items: staleItems }),
        ),
      ),
    );

    expect(screen.getByText("All done")).toBeOnTheScreen();
  });
});

describe("reordering", () => {
  const GROUPED_ITEMS = [
    { name: "Milk", storeName: "Market" },
    { name: "Tea", storeName: "Market" },
    { name: "Bread", storeName: "Bakery" },
  ];

  test("a drop in another group is clamped to the item's own", async () => {
    await renderOpenList(GROUPED_ITEMS);

    fireEvent(screen.getByTestId("item-list"), "reorder", { from: 1, to: 4 });

    expect(readRows()).toEqual([
      "# Market",
      "Tea",
      "Milk",
      "# Bakery",
      "Bread",
    ]);
  });

  test("a screen reader moves an item with an action", async () => {
    await renderOpenList(GROUPED_ITEMS);

    await performAccessibilityAction("Edit Tea", "Move up");

    expect(readRows()).toEqual([
      "# Market",
      "Tea",
      "Milk",
      "# Bakery",
      "Bread",
    ]);
  });
});

test("Undo restores a deleted item in its position", async () => {
  await renderOpenList(ITEMS);
  await performAccessibilityAction("Edit Tea", "Delete");
  expect(readRows()).toEqual(["# No store", "Milk", "Jam"]);

  await pressButton("Undo");

  expect(readRows()).toEqual(["# No store", "Milk", "Tea", "Jam"]);
});

describe("the menu", () => {
  async function chooseMenuRow(label: string) {
    const runtime = await renderOpenList([
      { name: "Milk" },
      { name: "Tea", checked: true },
    ]);
    await pressButton("List menu");
    await pressButton(label);
    return runtime;
  }

  test("Clear done removes only the done items", async () => {
    expect(getItems(await chooseMenuRow("Clear done"))).toMatchObject([
      { name: "Milk" },
    ]);
  });

  test("Undo returns cleared items to Done", async () => {
    await chooseMenuRow("Clear done");

    await pressButton("Undo");

    expect(screen.getByText("Done (1)")).toBeOnTheScreen();
  });

  test("Rename returns to the renamed list", async () => {
    await chooseMenuRow("Rename");

    await submitField("List name", "Monthly");

    expect(screen.getByRole("heading", { name: "Monthly" })).toBeOnTheScreen();
  });

  test("Delete returns to Lists home", async () => {
    await chooseMenuRow("Delete");

    await pressButton("Delete list");

    expect(screen.getByText("No lists yet")).toBeOnTheScreen();
  });
});
