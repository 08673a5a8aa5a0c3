import { compareBySortIndex, planMove, type Sortable } from "./sortOrder";

function buildRecords(...sortIndexes: number[]) {
  return sortIndexes.map((sortIndex, index) => ({
    id: "abc".charAt(index),
    sortIndex,
  }));
}

function getOrderAfterMove(
  records: Sortable[],
  id: string,
  targetIndex: number,
) {
  for (const { record, sortIndex } of planMove(records, id, targetIndex))
    record.sortIndex = sortIndex;
  return records
    .sort(compareBySortIndex)
    .map((record) => record.id)
    .join("");
}

test.each([
  ["c", 0, "cab"],
  ["c", 1, "acb"],
  ["a", 2, "bca"],
  ["a", 99, "bca"],
  ["b", -5, "bac"],
])("moving %s to index %d gives %s", (id, targetIndex, expected) => {
  expect(getOrderAfterMove(buildRecords(100, 200, 300), id, targetIndex)).toBe(
    expected,
  );
});

test("a move changes one record", () => {
  expect(planMove(buildRecords(100, 200, 300), "c", 1)).toHaveLength(1);
});

test("a move between equal sort indexes renumbers the records", () => {
  expect(getOrderAfterMove(buildRecords(5, 5, 5), "c", 1)).toBe("acb");
});

test("a move to the current index changes nothing", () => {
  expect(planMove(buildRecords(100, 200), "b", 1)).toEqual([]);
});
