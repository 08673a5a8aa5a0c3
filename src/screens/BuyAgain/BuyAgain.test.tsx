import { screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";

import { MAX_ITEM_COUNT } from "@constants/limits";
import { WEEKLY_TRIP_ITEMS } from "@dev/samples/afterTripHousehold";
import { clearDoneItems } from "@state/items/deleteItemThunks";
import { deleteList } from "@state/lists/listThunks";
import { checkOffItems, skipTime } from "@test/checkOffItems";
import { setOnline } from "@test/fakes/netInfo";
import {
  fillField,
  performAccessibilityAction,
  pressButton,
  renderOpenList,
} from "@test/renderApp";
import { renderJoinedList, runAndRender } from "@test/sharing/renderSharedList";
import { getItems, getList } from "@test/startRuntime";

import type { Runtime } from "../../runtime";

const history = [
  { name: "Stamps" },
  { name: "Eggs", quantity: 10, storeName: "Market" },
  { name: "Bagels", storeName: "Bakery" },
];

async function openBuyAgain() {
  fillField("Add an item", "");
  await pressButton("See all");
}

function describeItems(runtime: Runtime) {
  return getItems(runtime)
    .map(({ name, quantity, unit, storeId, checked }) =>
      [name, quantity, unit, storeId, checked].join(),
    )
    .sort();
}

/** Checks off every item, clears Done and waits a week. */
async function completeTrip(runtime: Runtime) {
  const names = getItems(runtime).map((item) => item.name);
  await runAndRender(() => checkOffItems(runtime, names));
  await runAndRender(() =>
    runtime.reduxStore.dispatch(clearDoneItems(getList(runtime).header.id)),
  );
  skipTime(7 * millisecondsInDay);
}

describe("last week's 25 items come back with their stores and quantities in three taps", () => {
  test("offline", async () => {
    setOnline(false);
    const runtime = await renderOpenList(WEEKLY_TRIP_ITEMS, {
      history: WEEKLY_TRIP_ITEMS,
    });
    const expectedItems = describeItems(runtime);
    await completeTrip(runtime);

    await openBuyAgain();
    await pressButton("Add last trip's items");

    expect(describeItems(runtime)).toEqual(expectedItems);
    expect(screen.getByText("25 items added")).toBeOnTheScreen();
  });

  test("on a partner's phone", async () => {
    const { alex } = await renderJoinedList("sam", WEEKLY_TRIP_ITEMS);
    const expectedItems = describeItems(alex.runtime);
    await completeTrip(alex.runtime);

    await openBuyAgain();
    await pressButton("Add last trip's items");

    expect(describeItems(alex.runtime)).toEqual(expectedItems);
  });
});

test("a trip that is still in Done is offered, without the items that are open again", async () => {
  await renderOpenList(
    history.map((item) => ({ ...item, checked: true })),
    { history },
  );
  await openBuyAgain();
  expect(screen.getByText("3 items: Bagels, Eggs, Stamps")).toBeOnTheScreen();

  await pressButton("Add Eggs, 10");

  expect(screen.getByText("2 items: Bagels, Stamps")).toBeOnTheScreen();
});

test("usual items are grouped in store order", async () => {
  await renderOpenList([], { history });

  await openBuyAgain();

  expect(
    screen
      .getAllByRole(/^(heading|button)$/)
      .map(({ props }) => props.accessibilityLabel ?? props.children),
  ).toEqual([
    "Back",
    "Buy again",
    "Market",
    "Add Eggs, 10",
    "Bakery",
    "Add Bagels",
    "No store",
    "Add Stamps",
  ]);
});

test("forgetting the only item shows the empty state", async () => {
  await renderOpenList([], { history: [{ name: "Stamps" }] });
  await openBuyAgain();

  await performAccessibilityAction("Add Stamps", "Forget");
  await pressButton("Forget");

  expect(screen.getByText("Nothing to buy again")).toBeOnTheScreen();
});

test("a full list refuses an item and names the limit", async () => {
  const items = Array.from({ length: MAX_ITEM_COUNT }, (_, index) => ({
    name: `Item ${index}`,
  }));
  await renderOpenList(items, { history });
  await openBuyAgain();

  await pressButton("Add Stamps");

  expect(screen.getByText(/holds up to 1,000 items/)).toBeOnTheScreen();
});

test("the deletion of the list returns to Lists home", async () => {
  const runtime = await renderOpenList([], { history });
  await openBuyAgain();

  await runAndRender(() =>
    runtime.reduxStore.dispatch(deleteList(getList(runtime).header.id)),
  );

  expect(screen.getByRole("heading", { name: "Lists" })).toBeOnTheScreen();
});
