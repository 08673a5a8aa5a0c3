import { screen } from "@testing-library/react-native";

import { ItemRow } from "@components/items/ItemRow";
import { MAX_ITEM_COUNT } from "@constants/limits";
import { ROW_MOVE_DELAY_MS } from "@hooks/useCheckOff";
import {
  advanceTime,
  fillField,
  pressCheckbox,
  renderOpenList,
} from "@test/renderApp";

// The spy calls the real component, and records each render.
jest.mock("@components/items/ItemRow", () => ({
  ItemRow: jest.fn(jest.requireActual("@components/items/ItemRow").ItemRow),
}));

function getRenderedNames() {
  return jest.mocked(ItemRow).mock.calls.map(([props]) => props.item.name);
}

beforeEach(async () => {
  await renderOpenList(
    Array.from({ length: MAX_ITEM_COUNT }, (_, index) => ({
      name: `Item ${index}`,
    })),
  );
  jest.mocked(ItemRow).mockClear();
});

test("a list of 1,000 items mounts about one screen of rows", () => {
  expect(screen.getAllByRole("checkbox").length).toBeLessThan(20);
});

test("a check-off re-renders only its own row", async () => {
  await pressCheckbox("Item 3");

  expect(getRenderedNames()).toEqual(["Item 3"]);
});

test("the move to Done renders only the row that enters the window", async () => {
  await pressCheckbox("Item 3");
  jest.mocked(ItemRow).mockClear();

  await advanceTime(ROW_MOVE_DELAY_MS);

  expect(getRenderedNames()).toEqual(["Item 13"]);
});

test("a keystroke re-renders no row", () => {
  fillField("Add an item", "m");

  expect(getRenderedNames()).toEqual([]);
});
