import { buildContext } from "@test/builders";

import { getVersionTime } from "../records/version";
import { EMPTY_HISTORY, forgetEntries, recordItemUses } from "./history";
import {
  createHistorySnapshot,
  restoreHistorySnapshot,
} from "./historySnapshot";

const history = recordItemUses(
  EMPTY_HISTORY,
  [{ name: "Milk", storeName: "Market" }],
  buildContext(5000),
);
const snapshot = createHistorySnapshot(history, ["Milk"]);
const historyWithoutMilk = forgetEntries(history, ["milk"], buildContext(1000));

test("forgetting removes the entry", () => {
  expect(historyWithoutMilk.entries).toEqual([]);
});

test("forgetting is a newer version of the entry, even on a slow clock", () => {
  expect(getVersionTime(historyWithoutMilk.forgottenEntries[0]!.version)).toBe(
    5001,
  );
});

test("a forgotten name that is added again starts afresh", () => {
  expect(
    recordItemUses(historyWithoutMilk, [{ name: "Milk" }], buildContext()),
  ).toMatchObject({
    entries: [{ useCount: 1, lastStoreName: null }],
    forgottenEntries: [],
  });
});

test("a restored entry is newer than its forgetting", () => {
  const { entries } = restoreHistorySnapshot(
    historyWithoutMilk,
    snapshot,
    buildContext(),
  );

  expect(getVersionTime(entries[0]!.version)).toBe(5002);
});

test("a snapshot from before the history was cleared restores nothing", () => {
  const clearedHistory = { ...EMPTY_HISTORY, clearedAt: 6000 };

  expect(
    restoreHistorySnapshot(clearedHistory, snapshot, buildContext(7000)),
  ).toBe(clearedHistory);
});
