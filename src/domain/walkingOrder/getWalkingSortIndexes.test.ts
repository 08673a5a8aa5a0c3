import { buildItem } from "@test/builders";

import type { Item } from "../items/types";
import { compareBySortIndex, SORT_INDEX_STEP } from "../records/sortOrder";
import { getWalkingSortIndexes } from "./getWalkingSortIndexes";

function buildGroup(...names: string[]) {
  return names.map((name, index) =>
    buildItem(name, { sortIndex: index * SORT_INDEX_STEP }),
  );
}

function buildRanks(...nameKeys: string[]) {
  return new Map(nameKeys.map((nameKey, index) => [nameKey, index]));
}

function addItems(group: Item[], names: string[], ranks = buildRanks()) {
  return names
    .reduce(
      (items, name) => [
        ...items,
        buildItem(name, {
          sortIndex: getWalkingSortIndexes([name], items, ranks)[0],
        }),
      ],
      group,
    )
    .sort(compareBySortIndex)
    .map((item) => item.name);
}

test("unranked items follow the aisles, with unknown ones last", () => {
  expect(addItems([], ["Stamps", "Milk", "Pizza", "Apples", "Bread"])).toEqual([
    "Apples",
    "Bread",
    "Milk",
    "Pizza",
    "Stamps",
  ]);
});

test("items of one aisle keep the order in which they were added", () => {
  expect(addItems([], ["Pears", "Apples", "Lemons"])).toEqual([
    "Pears",
    "Apples",
    "Lemons",
  ]);
});

test("an unranked item follows a ranked item of its aisle", () => {
  const ranks = buildRanks("milk", "apples", "tea");

  expect(
    addItems(buildGroup("Milk", "Apples", "Tea"), ["Pears"], ranks),
  ).toEqual(["Milk", "Apples", "Pears", "Tea"]);
});

test("a row dragged to the top attracts no new item", () => {
  expect(
    addItems(buildGroup("Pizza", "Apples", "Bread", "Tea"), ["Milk"]),
  ).toEqual(["Pizza", "Apples", "Bread", "Milk", "Tea"]);
});

test("a row dragged to the bottom attracts no new item", () => {
  expect(
    addItems(buildGroup("Bread", "Tea", "Pizza", "Apples"), ["Milk"]),
  ).toEqual(["Bread", "Milk", "Tea", "Pizza", "Apples"]);
});

test("200 items of one aisle fit in one gap", () => {
  const names = Array.from({ length: 200 }, (_, index) => `Bread ${index}`);

  expect(addItems(buildGroup("Apples", "Milk"), names)).toEqual([
    "Apples",
    ...names,
    "Milk",
  ]);
});

test("200 ranked items added in reverse order fit in one gap", () => {
  const names = Array.from({ length: 200 }, (_, index) => `item ${index}`);
  const route = ["first", ...names, "last"];

  expect(
    addItems(
      buildGroup("first", "last"),
      [...names].reverse(),
      buildRanks(...route),
    ),
  ).toEqual(route);
});

test("an item goes beside two neighbours that leave no gap", () => {
  const group = [
    buildItem("Apples", { sortIndex: 5 }),
    buildItem("Milk", { sortIndex: 6 }),
    buildItem("Pizza", { sortIndex: 8 }),
  ];

  expect(getWalkingSortIndexes(["Bread"], group, buildRanks())).toEqual([7]);
});
