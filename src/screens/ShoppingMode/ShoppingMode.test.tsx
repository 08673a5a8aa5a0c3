import { fireEvent, screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { Linking } from "react-native";

import { findHistoryEntry } from "@domain/history/history";
import { ROW_MOVE_DELAY_MS } from "@hooks/useCheckOff";
import { deleteList } from "@state/lists/listThunks";
import { deleteStore } from "@state/stores/storeThunks";
import {
  advanceTime,
  fillField,
  pressButton,
  pressCheckbox,
  pressRadio,
  readRows,
  renderOpenList,
  restartApp,
  submitField,
} from "@test/renderApp";
import { queryButton, runAndRender } from "@test/sharing/renderSharedList";
import { getItem, getList } from "@test/startRuntime";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const ITEMS = [
  { name: "Milk", storeName: "Market" },
  { name: "Tea", storeName: "Market", checked: true },
  { name: "Bread", storeName: "Bakery" },
  { name: "Foil" },
];
const MARKET_ROWS = ["Milk", "# No store", "Foil"];

async function renderTrip(storeName = "Market") {
  const runtime = await renderOpenList(ITEMS, {
    storeNames: ["Market", "Deli", "Bakery"],
    history: [...ITEMS, { name: "Buns", storeName: "Bakery" }],
  });
  await pressButton(`Shop ${storeName}`);
  return runtime;
}

test("a trip shows its store's items and those with no store", async () => {
  await renderTrip();

  expect(readRows()).toEqual(MARKET_ROWS);
});

test("a trip counts only its own open items", async () => {
  await renderTrip();

  expect(screen.getByText("2 left · Weekly")).toBeOnTheScreen();
});

test("a trip keeps the screen on", async () => {
  jest.mocked(useKeepAwake).mockClear();

  await renderTrip();

  expect(useKeepAwake).toHaveBeenCalled();
});

test("a tap on an item's name checks it off", async () => {
  await renderTrip();

  fireEvent.press(screen.getByText("Milk"));
  await advanceTime(ROW_MOVE_DELAY_MS);

  expect(queryButton("Done (2)")).toBeOnTheScreen();
});

test("a trip with nothing left says so", async () => {
  await renderTrip("No store");

  await pressCheckbox("Foil");

  expect(screen.getByText("All done · Weekly")).toBeOnTheScreen();
});

describe("adding", () => {
  test("a new item goes to the trip's store", async () => {
    const runtime = await renderTrip();
    await pressButton("Add or scan an item");

    await submitField("Add an item", "Jam");

    expect(getItem(runtime, "Jam").storeId).toBe(
      getItem(runtime, "Milk").storeId,
    );
  });

  test("half-typed text survives Done", async () => {
    await renderTrip();
    await pressButton("Add or scan an item");
    fillField("Add an item", "Marma");

    await pressButton("Done adding");
    await pressButton("Add or scan an item");

    expect(screen.getByDisplayValue("Marma")).toBeOnTheScreen();
  });

  test("an item that goes to its usual store can be bought here", async () => {
    await renderTrip();
    await pressButton("Add or scan an item");
    fillField("Add an item", "Buns");
    await pressButton("Add item");

    await pressButton("Buy here");

    expect(readRows()).toContain("Buns");
  });

  test("a merge into another store's item keeps its Undo", async () => {
    const runtime = await renderTrip();
    await pressButton("Add or scan an item");
    await submitField("Add an item", "Bread");

    await pressButton("Undo");

    expect(getItem(runtime, "Bread").quantity).toBe(1);
  });
});

describe("finishing", () => {
  test.each([
    ["Market", "Bakery"],
    ["Bakery", "Market"],
    ["No store", "Market"],
  ])(
    "at %s offers %s, the next store with items",
    async (storeName, expectedName) => {
      await renderTrip(storeName);
      await pressButton(/^Finish/);

      await pressButton(`Go to ${expectedName}`);

      expect(queryButton(`Finish at ${expectedName}`)).toBeOnTheScreen();
    },
  );

  test("changes nothing by default", async () => {
    const runtime = await renderTrip();
    const listBefore = getList(runtime);
    await pressButton("Finish at Market");

    await pressButton("End trip");

    expect(getList(runtime)).toBe(listBefore);
    expect(queryButton("List menu")).toBeOnTheScreen();
  });

  async function moveRemainingItemsToDeli() {
    await pressButton("Finish at Market");
    await pressRadio("Deli");
    await pressCheckbox("Move 2 items to Deli");
    await pressButton("Go to Deli");
  }

  test("moves what is left to the chosen store", async () => {
    await renderTrip();

    await moveRemainingItemsToDeli();

    expect(readRows()).toEqual(["Milk", "Foil"]);
  });

  test("keeps the usual store of an item that it moves", async () => {
    const { reduxStore } = await renderTrip();

    await moveRemainingItemsToDeli();

    expect(
      findHistoryEntry(reduxStore.getState().history, "Milk")?.lastStoreName,
    ).toBe("Market");
  });

  test("one Undo reverts the move and the clearing", async () => {
    await renderTrip();
    await pressButton("Finish at Market");
    await pressCheckbox("Move 2 items to Bakery");
    await pressCheckbox("Clear 1 done item");
    await pressButton("End trip");
    expect(queryButton("Done (1)")).toBeNull();

    await pressButton("Undo");

    expect(queryButton("Done (1)")).toBeOnTheScreen();
    expect(readRows()).toEqual([
      "# Market",
      "Milk",
      "# Bakery",
      "Bread",
      "# No store",
      "Foil",
    ]);
  });
});

describe("a restart", () => {
  test("reopens the trip above its list, every time", async () => {
    await restartApp(await restartApp(await renderTrip()));
    expect(readRows()).toEqual(MARKET_ROWS);

    await pressButton("Close");
    expect(queryButton("List menu")).toBeOnTheScreen();
  });

  test("does not reopen a closed trip", async () => {
    const runtime = await renderTrip();
    await pressButton("Close");

    await restartApp(runtime);

    expect(queryButton("New list")).toBeOnTheScreen();
  });

  test("opens a deep link instead of the trip", async () => {
    const runtime = await renderTrip();
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce("punnet://stores");

    await restartApp(runtime);

    expect(queryButton("New store")).toBeOnTheScreen();
  });
});

test("a trip keeps its items when its store is deleted", async () => {
  const runtime = await renderTrip();

  await runAndRender(() =>
    runtime.reduxStore.dispatch(deleteStore(getItem(runtime, "Milk").storeId!)),
  );

  expect(readRows()).toEqual(["Milk", "Foil"]);
  expect(queryButton("Finish shopping")).toBeOnTheScreen();
});

test("a trip ends when its list is deleted", async () => {
  const runtime = await renderTrip();

  await runAndRender(() =>
    runtime.reduxStore.dispatch(deleteList(getList(runtime).header.id)),
  );

  expect(queryButton("Stores")).toBeOnTheScreen();
  expect(runtime.reduxStore.getState().settings.activeTrip).toBeNull();
});
