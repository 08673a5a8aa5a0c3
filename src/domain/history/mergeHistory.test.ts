import { MAX_HISTORY_ENTRY_COUNT } from "@constants/limits";
import { buildContext } from "@test/builders";

import { createVersion } from "../records/version";
import { createClearedHistory } from "./createClearedHistory";
import { EMPTY_HISTORY, type ItemUse, recordItemUses } from "./history";
import { mergeHistory } from "./mergeHistory";
import type { History } from "./types";

const buildHistory = (time: number, use: ItemUse = { name: "Milk" }) =>
  recordItemUses(EMPTY_HISTORY, [use], buildContext(time));

const buildForgottenHistory = (time: number) => ({
  ...EMPTY_HISTORY,
  forgottenEntries: [
    { nameKey: "milk", version: createVersion(buildContext(time)) },
  ],
});

const CLEARED_HISTORY = createClearedHistory(buildHistory(5000), 1000);

describe.each<[string, History, History]>([
  [
    "a newer entry replaces an older one whole",
    buildHistory(2000),
    buildHistory(1000, { name: "milk", storeName: "Market" }),
  ],
  [
    "forgetting beats an earlier use",
    buildForgottenHistory(2000),
    buildHistory(1000),
  ],
  [
    "a later use beats forgetting",
    buildHistory(2000),
    buildForgottenHistory(1000),
  ],
  [
    "clearing beats an entry from a clock that is ahead",
    CLEARED_HISTORY,
    buildHistory(5000),
  ],
  [
    "a use after clearing survives on a clock that is behind",
    recordItemUses(CLEARED_HISTORY, [{ name: "Tea" }], buildContext(1000)),
    CLEARED_HISTORY,
  ],
])("%s", (_, newer, older) => {
  test("when it is remote", () => {
    expect(mergeHistory(older, newer)).toEqual(newer);
  });

  test("when it is local, which returns the same object", () => {
    expect(mergeHistory(newer, older)).toBe(newer);
  });
});

test("a merge past the limit drops the least recently used entry", () => {
  const entries = Array.from({ length: MAX_HISTORY_ENTRY_COUNT }, (_, index) =>
    buildHistory(2000 + index, { name: `Item ${index}` }),
  ).flatMap((history) => history.entries);

  const merged = mergeHistory(buildHistory(1000), {
    ...EMPTY_HISTORY,
    entries,
  });

  expect(merged.entries).toHaveLength(MAX_HISTORY_ENTRY_COUNT);
  expect(merged.entries.at(-1)?.displayName).toBe("Item 0");
});
