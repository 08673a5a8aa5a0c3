import { millisecondsInDay } from "date-fns/constants";

import { checkOffItems, skipTime } from "@test/checkOffItems";
import { runTimers } from "@test/sharing/runTimers";
import type { Device } from "@test/sharing/startDevice";
import { readItemNames, startSharedList } from "@test/sharing/startSharedList";
import { getItem } from "@test/startRuntime";
import { undoLastAction } from "@test/undoLastAction";

import { addItems } from "../items/addItemsThunk";
import { clearDoneItems, deleteItem } from "../items/deleteItemThunks";
import { selectLastTrip } from "./historySelectors";
import { forgetName } from "./historyThunks";

const ITEMS = [{ name: "Milk" }, { name: "Tea" }, { name: "Jam" }];

const readLastTrip = ({ state }: Device, listId: string) =>
  selectLastTrip(state, listId)
    .map((entry) => entry.displayName)
    .sort();

test("a phone that was off during the trip counts the cleared items, and not a deleted one", async () => {
  const { alex, sam, listId } = await startSharedList(ITEMS);
  sam.runtime.stop();
  skipTime(millisecondsInDay);
  alex.dispatch(deleteItem(getItem(alex.runtime, "Jam")));
  checkOffItems(alex.runtime, ["Milk", "Tea"]);
  alex.dispatch(clearDoneItems(listId));
  await runTimers();

  await sam.restartApp();
  await runTimers();

  expect(readLastTrip(sam, listId)).toEqual(["Milk", "Tea"]);
});

test("a partner's undone batch is no trip", async () => {
  const { alex, sam, listId } = await startSharedList([]);
  alex.dispatch(addItems(listId, ITEMS));
  await runTimers(3000);

  undoLastAction(alex.runtime);
  await runTimers();

  expect(readItemNames(sam)).toEqual([]);
  expect(readLastTrip(sam, listId)).toEqual([]);
});

test("a partner's purchase does not bring back a forgotten name", async () => {
  const { alex, sam, listId } = await startSharedList(ITEMS);
  sam.dispatch(forgetName("Tea"));

  checkOffItems(alex.runtime, ["Milk", "Tea"]);
  await runTimers();
  alex.dispatch(clearDoneItems(listId));
  await runTimers();

  expect(readLastTrip(sam, listId)).toEqual(["Milk"]);
});
