import { buildContext, LIST_ID } from "@test/builders";

import { DEFAULT_AMOUNT } from "../quantity/types";
import { findLastTrip } from "./findLastTrip";
import { EMPTY_HISTORY, recordItemUses } from "./history";
import { recordPurchases } from "./purchases";

const WEEKLY_NAMES = ["Apples", "Bread", "Eggs", "Milk", "Rice", "Tea"];

function readLastTrip(
  ...trips: { day: number; names: string[]; listId?: string }[]
) {
  const checkOffs = trips.flatMap(({ day, names, listId = LIST_ID }) =>
    names.map((name, minute) => ({
      ...DEFAULT_AMOUNT,
      name,
      listId,
      checkedAt: Date.UTC(2027, 0, day, 10, minute),
    })),
  );
  const context = buildContext();
  const history = recordPurchases(
    recordItemUses(EMPTY_HISTORY, checkOffs, context),
    checkOffs,
    context,
  );
  return findLastTrip(history, LIST_ID).map((entry) => entry.displayName);
}

test("a one-item top-up joins the weekly trip before it", () => {
  expect(
    readLastTrip({ day: 1, names: WEEKLY_NAMES }, { day: 4, names: ["Jam"] }),
  ).toEqual([...WEEKLY_NAMES, "Jam"]);
});

test("a weekly item that was bought again on a top-up appears once", () => {
  expect(
    readLastTrip({ day: 1, names: WEEKLY_NAMES }, { day: 4, names: ["Tea"] }),
  ).toEqual(WEEKLY_NAMES);
});

test("a somewhat smaller weekly trip replaces the previous one", () => {
  const names = ["Ham", "Jam", "Oats", "Peas"];

  expect(
    readLastTrip({ day: 1, names: WEEKLY_NAMES }, { day: 8, names }),
  ).toEqual(names);
});

test("a trip from last month is not joined to the latest one", () => {
  expect(
    readLastTrip({ day: 1, names: WEEKLY_NAMES }, { day: 31, names: ["Jam"] }),
  ).toEqual(["Jam"]);
});

test("a later trip on another list does not count", () => {
  expect(
    readLastTrip(
      { day: 1, names: ["Jam"] },
      { day: 2, names: WEEKLY_NAMES, listId: "other" },
    ),
  ).toEqual(["Jam"]);
});

test("a list that was never shopped gets the latest trip of another", () => {
  expect(
    readLastTrip({ day: 1, names: WEEKLY_NAMES, listId: "other" }),
  ).toEqual(WEEKLY_NAMES);
});
