import fc from "fast-check";

import { buildItem } from "@test/builders";

import { CATALOGUE } from "../catalogue/catalogue";
import type { Item } from "../items/types";
import { compareBySortIndex } from "../records/sortOrder";
import { getWalkingSortIndexes } from "./getWalkingSortIndexes";
import { learnWalkingRanks } from "./learnWalkingRanks";
import type { WalkingRanks } from "./walkingRank";

const ROUTE = ["Soap", "Milk", "Tea", "Apples", "Rice", "Bread"];

/** Checks off `names` in order, a minute apart. `openNames` stay open. */
function simulateTrip(
  names: string[],
  initialRanks: WalkingRanks = new Map(),
  openNames: string[] = [],
) {
  const items = [...names, ...openNames].map((name) => buildItem(name));
  return names.reduce((ranks, name, index) => {
    items[index] = buildItem(name, {
      checked: true,
      checkedAt: index * 60_000,
    });
    return new Map([...ranks, ...learnWalkingRanks(items, ranks)]);
  }, initialRanks);
}

function getOrderAfterAdding(names: string[], ranks: WalkingRanks) {
  const items: Item[] = [];
  for (const name of names)
    items.push(
      buildItem(name, {
        sortIndex: getWalkingSortIndexes([name], items, ranks)[0],
      }),
    );
  return items.sort(compareBySortIndex).map((item) => item.name);
}

const routeRanks = simulateTrip(ROUTE);

test("after one trip, the same 20 items added in any order are in the order walked, whatever trips came before", () => {
  const names = [
    ...CATALOGUE.filter((_, index) => index % 12 === 0).map(({ name }) => name),
    ...["Stamps", "Kindling", "Tulips", "Newspaper"],
  ];
  const length = { minLength: 20, maxLength: 20 };
  const routeAndAdditions = fc
    .shuffledSubarray(names, length)
    .chain((route) =>
      fc.tuple(fc.constant(route), fc.shuffledSubarray(route, length)),
    );
  const earlierTrips = fc.array(fc.shuffledSubarray(names), { maxLength: 3 });

  fc.assert(
    fc.property(
      earlierTrips,
      routeAndAdditions,
      (trips, [route, additions]) => {
        const ranks = [...trips, route].reduce<WalkingRanks>(
          (previous, trip) => simulateTrip(trip, previous),
          new Map(),
        );

        expect(getOrderAfterAdding(additions, ranks)).toEqual(route);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test("a three-item trip against the route changes nothing", () => {
  expect(simulateTrip(["Bread", "Tea", "Soap"], routeRanks)).toEqual(
    routeRanks,
  );
});

test("a partial trip along the route changes nothing", () => {
  expect(simulateTrip(["Milk", "Tea", "Rice", "Bread"], routeRanks)).toEqual(
    routeRanks,
  );
});

test("a changed route moves only the items of that trip", () => {
  const ranks = simulateTrip(["Rice", "Apples", "Tea", "Milk"], routeRanks);

  expect(getOrderAfterAdding(ROUTE, ranks)).toEqual([
    "Soap",
    "Rice",
    "Apples",
    "Tea",
    "Milk",
    "Bread",
  ]);
});

test.each([
  [["Milk", "Stamps", "Tea"]],
  [["Stamps", "Tulips", "Soap"]],
  [["Pizza", "Cola", "Pears"]],
])("the short trip %j ranks its new items", (trip) => {
  const ranks = simulateTrip(trip, routeRanks);

  expect(getOrderAfterAdding([...trip].reverse(), ranks)).toEqual(trip);
});

test("new items at the start of a trip leave the learned ranks unchanged", () => {
  const ranks = simulateTrip(["Stamps", "Tulips", ...ROUTE], routeRanks);

  expect([...ranks]).toEqual(expect.arrayContaining([...routeRanks]));
});

test("a check-off that is undone and repeated at the right time leaves the route unchanged", () => {
  const ranksAfterMistake = simulateTrip(
    ["Soap", "Bread", "Milk", "Tea"],
    routeRanks,
    ["Apples", "Rice"],
  );

  expect(simulateTrip(ROUTE, ranksAfterMistake)).toEqual(routeRanks);
});

test("60 new items fit between two learned neighbours", () => {
  const newNames = Array.from({ length: 60 }, (_, index) => `Item ${index}`);
  const trip = ["Milk", ...newNames, "Tea"];

  expect(
    getOrderAfterAdding([...trip].reverse(), simulateTrip(trip, routeRanks)),
  ).toEqual(trip);
});

test("a single check-off changes nothing", () => {
  expect(simulateTrip(["Milk"]).size).toBe(0);
});

test("an item checked off yesterday is not part of the trip", () => {
  const items = [
    buildItem("Milk", { checked: true, checkedAt: 0 }),
    buildItem("Apples", { checked: true, checkedAt: 24 * 60 * 60 * 1000 }),
  ];

  expect(learnWalkingRanks(items, new Map()).size).toBe(0);
});
