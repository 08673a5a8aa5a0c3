import { MAX_HISTORY_ENTRY_COUNT } from "@constants/limits";
import { buildContext } from "@test/builders";

import { EMPTY_HISTORY, recordItemUses } from "./history";
import { buildSuggestionIndex, findSuggestions } from "./suggestions";
import type { History } from "./types";

function suggestNames(usedNames: string[], query: string) {
  const history = usedNames.reduce<History>(
    (current, name, index) =>
      recordItemUses(current, [{ name }], buildContext(index)),
    EMPTY_HISTORY,
  );
  return findSuggestions(buildSuggestionIndex(history), query).map(
    (entry) => entry.displayName,
  );
}

test("a query matches the start of any word, and not its middle", () => {
  expect(suggestNames(["Nutmeg", "Fresh egg noodles"], "eg")).toEqual([
    "Fresh egg noodles",
  ]);
});

test("suggestions rank by use count, then by recency", () => {
  expect(suggestNames(["Eggs", "Eggs", "Eggnog", "Eggplant"], "eg")).toEqual([
    "Eggs",
    "Eggplant",
    "Eggnog",
  ]);
});

test.each(["creme", "fra", " CRÈME  F"])(
  "%j suggests Crème fraîche with its accents",
  (query) => {
    expect(suggestNames(["Crème fraîche"], query)).toEqual(["Crème fraîche"]);
  },
);

test("at most 8 entries are suggested", () => {
  expect(
    suggestNames(
      Array.from({ length: 9 }, (_, index) => `Tea ${index}`),
      "t",
    ),
  ).toHaveLength(8);
});

test.each(["", " ", "(", ".*"])("%j suggests nothing", (query) => {
  expect(suggestNames(["Tea"], query)).toEqual([]);
});

test("past the limit, the least recently used entry is dropped", () => {
  const fillerNames = Array.from(
    { length: MAX_HISTORY_ENTRY_COUNT - 1 },
    (_, index) => `Item ${index}`,
  );

  expect(suggestNames(["Tea", "Toast", "Tea", ...fillerNames], "t")).toEqual([
    "Tea",
  ]);
});
