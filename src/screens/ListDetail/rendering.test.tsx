import { screen } from "@testing-library/react-native";

import { ItemRow } from "@components/items/ItemRow";
import { MAX_ITEM_COUNT } from "@constants/limits";
import { ROW_MOVE_DELAY_MS } from "@hooks/useCheckOff";
import { updateItem } from "@state/items/editItemThunks";
import { setOnline } from "@test/fakes/netInfo";
import {
  advanceTime,
  fillField,
  pressCheckbox,
  renderOpenList,
} from "@test/renderApp";
import {
  dispatchOnDevice,
  renderJoinedList,
  runAndRender,
} from "@test/sharing/renderSharedList";
import { getItem } from "@test/startRuntime";

// The spy calls the real component, and records each render.
jest.mock("@components/items/ItemRow", () => ({
  ItemRow: jest.fn(jest.requireActual("@components/items/ItemRow").ItemRow),
}));

function getRenderedNames() {
  return jest.mocked(ItemRow).mock.calls.map(([props]) => props.item.name);
}

describe("a full list", () => {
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
});

describe("a shared list", () => {
  const items = [{ name: "Milk" }, { name: "Tea" }, { name: "Jam" }];

  test("an offline check-off and its sync render its row once", async () => {
    await renderJoinedList("sam", items);
    jest.mocked(ItemRow).mockClear();

    await runAndRender(() => setOnline(false));
    await pressCheckbox("Tea");
    await runAndRender(() => setOnline(true));

    expect(getRenderedNames()).toEqual(["Tea"]);
  });

  test("a partner's edit re-renders only its row", async () => {
    const { alex } = await renderJoinedList("sam", items);
    jest.mocked(ItemRow).mockClear();

    await dispatchOnDevice(
      alex,
      updateItem(getItem(alex.runtime, "Tea"), { quantity: 2 }),
    );

    expect(getRenderedNames()).toEqual(["Tea"]);
  });
});
