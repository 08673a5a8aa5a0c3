import { millisecondsInDay } from "date-fns/constants";

import fc from "fast-check";

import { WEEKLY_TRIP_ITEMS } from "@dev/samples/afterTripHousehold";
import { compareBySortIndex } from "@domain/records/sortOrder";
import { checkOffItems, skipTime } from "@test/checkOffItems";
import { runTimers } from "@test/sharing/runTimers";
import { startSharedList } from "@test/sharing/startSharedList";
import {
  getItem,
  getItems,
  getList,
  restartRuntime,
  startRuntime,
} from "@test/startRuntime";
import { undoLastAction } from "@test/undoLastAction";

import type { Runtime } from "../../runtime";
import {
  addItem,
  addRememberedItem,
  addUsualItems,
} from "../items/addItemThunks";
import { clearDoneItems } from "../items/deleteItemThunks";
import { learnFromDoneItems } from "./historyThunks";

const ROUTE = WEEKLY_TRIP_ITEMS.slice(0, 20).map((item) => item.name);
const [SHUFFLED_NAMES = []] = fc.sample(
  fc.shuffledSubarray(ROUTE, { minLength: ROUTE.length }),
  { seed: 1, numRuns: 1 },
);
const ITEMS = SHUFFLED_NAMES.map((name) => ({ name, storeName: "Market" }));

async function setUpList(items = ITEMS) {
  const runtime = await startRuntime({
    storeNames: ["Market"],
    lists: [{ name: "Weekly", items }, { name: "Next week" }],
    history: items,
  });
  return { ...runtime.reduxStore, runtime, listId: getList(runtime).header.id };
}

function addSingly(runtime: Runtime, names: string[], listName?: string) {
  const listId = getList(runtime, listName).header.id;
  for (const name of names)
    runtime.reduxStore.dispatch(addRememberedItem(listId, name));
}

function readOpenNames(runtime: Runtime, listName?: string) {
  return getItems(runtime, listName)
    .filter((item) => !item.checked)
    .sort(compareBySortIndex)
    .map((item) => item.name);
}

describe("after one trip, 20 items added in random order are in the order walked", () => {
  test("after Clear done and a restart", async () => {
    const { runtime, dispatch, listId } = await setUpList();
    checkOffItems(runtime, ROUTE);
    dispatch(clearDoneItems(listId));
    const restartedRuntime = await restartRuntime(runtime);

    addSingly(restartedRuntime, SHUFFLED_NAMES);

    expect(readOpenNames(restartedRuntime)).toEqual(ROUTE);
  });

  test.each(["Weekly", "Next week"])(
    "on the list %j, with the trip still in Done",
    async (listName) => {
      const { runtime } = await setUpList();
      checkOffItems(runtime, ROUTE);

      addSingly(runtime, SHUFFLED_NAMES, listName);

      expect(readOpenNames(runtime, listName)).toEqual(ROUTE);
    },
  );

  test("when most are added in one batch", async () => {
    const { runtime, dispatch, listId } = await setUpList();
    checkOffItems(runtime, ROUTE);
    addSingly(runtime, SHUFFLED_NAMES.slice(0, 4));

    dispatch(addUsualItems(listId, SHUFFLED_NAMES));

    expect(readOpenNames(runtime)).toEqual(ROUTE);
  });

  test("when a leftover item was checked off days later", async () => {
    const { runtime, dispatch, listId } = await setUpList([
      ...ITEMS,
      { name: "Tea", storeName: "Market" },
    ]);
    checkOffItems(runtime, ROUTE);
    skipTime(3 * millisecondsInDay);
    checkOffItems(runtime, ["Tea"]);
    dispatch(clearDoneItems(listId));

    addSingly(runtime, SHUFFLED_NAMES);

    expect(readOpenNames(runtime)).toEqual(ROUTE);
  });

  test("on both phones, when the partner adds them", async () => {
    const { alex, sam, listId } = await startSharedList(ITEMS);
    checkOffItems(alex.runtime, ROUTE);
    await runTimers();
    alex.dispatch(clearDoneItems(listId));
    await runTimers();

    addSingly(sam.runtime, SHUFFLED_NAMES);
    await runTimers();

    expect([readOpenNames(sam.runtime), readOpenNames(alex.runtime)]).toEqual([
      ROUTE,
      ROUTE,
    ]);
  });
});

test("a new item lands in its aisle and changes no other row", async () => {
  const { runtime, dispatch, listId } = await setUpList([]);
  addSingly(runtime, ["Milk", "Apples"]);
  const existingItems = getItems(runtime);

  dispatch(addItem(listId, { name: "Bread" }));

  expect(readOpenNames(runtime)).toEqual(["Apples", "Bread", "Milk"]);
  expect(getItems(runtime)).toEqual([
    ...existingItems,
    getItem(runtime, "Bread"),
  ]);
});

test("a double tap on a checkbox leaves the history unchanged", async () => {
  const { runtime, dispatch, getState } = await setUpList();
  const { history } = getState();

  checkOffItems(runtime, ["Rice", "Rice"]);
  dispatch(learnFromDoneItems());

  expect(getState().history).toBe(history);
});

test("an undone check-off leaves the history unchanged", async () => {
  const { runtime, dispatch, getState } = await setUpList();
  const { history } = getState();
  checkOffItems(runtime, ["Rice"]);

  undoLastAction(runtime);
  dispatch(learnFromDoneItems());

  expect(getState().history).toBe(history);
});
