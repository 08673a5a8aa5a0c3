import fc from "fast-check";

import { buildItem } from "@test/builders";

import { CATALOGUE } from "../catalogue/catalogue";
import type { Item } from "../items/types";
import { compareBySortIndex } from "../records/sortOrder";
import { getWalkingSortIndexes } from "./getWalkingSortIndexes";
import { learnWalkingRanks } from "./learnWalkingRanks";
import type { WalkingRanks } from "./walkingRank";

const ROUTE = ["Soap", "Milk", "Tea", "Apples", "Rice", "Bread"];

function buildDoneItem(name: string, minute: number) {
  return buildItem(name, { checked: true, checkedAt: minute * 60_000 });
}

function learnFromItems(items: Item[], ranks: WalkingRanks = new Map()) {
  const checkOffTimes = items.flatMap((item) => item.checkedAt ?? []);
  return learnWalkingRanks(items, checkOffTimes, ranks);
}

/** Checks off `names` in order, a minute apart, and learns once at the end. */
function simulateTrip(names: string[], ranks?: WalkingRanks) {
  return learnFromItems(names.map(buildDoneItem), ranks);
}

/** Learns after every check-off, as when the user adds items during the trip. `openNames` stay open. */
function simulateInterruptedTrip(
  names: string[],
  initialRanks: WalkingRanks,
  openNames: string[] = [],
) {
  const items = [...names, ...openNames].map((name) => buildItem(name));
  return names.reduce((ranks, name, index) => {
    items[index] = buildDoneItem(name, index);
    return learnFromItems(items, ranks);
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

describe.each([
  ["learning after the trip", simulateTrip],
  ["learning after every check-off", simulateInterruptedTrip],
])("%s", (_, simulate) => {
  test("the same 20 items added in any order are in the order walked, whatever trips came before", () => {
    const names = [
      ...CATALOGUE.filter((_, index) => index % 12 === 0).map(
        ({ name }) => name,
      ),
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
            (previous, trip) => simulate(trip, previous),
            new Map(),
          );

          expect(getOrderAfterAdding(additions, ranks)).toEqual(route);
        },
      ),
      { seed: 1, numRuns: 30 },
    );
  });

  test("a three-item trip against the route changes nothing", () => {
    expect(simulate(["Bread", "Tea", "Soap"], routeRanks)).toEqual(routeRanks);
  });

  test("a partial trip along the route changes nothing", () => {
    expect(simulate(["Milk", "Tea", "Rice", "Bread"], routeRanks)).toEqual(
      routeRanks,
    );
  });

  test("a changed route moves only the items of that trip", () => {
    const ranks = simulate(["Rice", "Apples", "Tea", "Milk"], routeRanks);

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
    const ranks = simulate(trip, routeRanks);

    expect(getOrderAfterAdding([...trip].reverse(), ranks)).toEqual(trip);
  });

  test("new items at the start of a trip leave the learned ranks unchanged", () => {
    const ranks = simulate(["Stamps", "Tulips", ...ROUTE], routeRanks);

    expect([...ranks]).toEqual(expect.arrayContaining([...routeRanks]));
  });

  test("60 new items fit between two learned neighbours", () => {
    const newNames = Array.from({ length: 60 }, (_, index) => `Item ${index}`);
    const trip = ["Milk", ...newNames, "Tea"];

    expect(
      getOrderAfterAdding([...trip].reverse(), simulate(trip, routeRanks)),
    ).toEqual(trip);
  });
});

test("a check-off that is undone and repeated at the right time leaves the route unchanged", () => {
  const ranksAfterMistake = simulateInterruptedTrip(
    ["Soap", "Bread", "Milk", "Tea"],
    routeRanks,
    ["Apples", "Rice"],
  );

  expect(simulateInterruptedTrip(ROUTE, ranksAfterMistake)).toEqual(routeRanks);
});

test("a name that the catalogue lacks goes last, also when the route has another such name", () => {
  const route = ["Apples", "Tulips", "Milk", "Tea"];

  expect(
    getOrderAfterAdding([...route, "Kindling"], simulateTrip(route)),
  ).toEqual([...route, "Kindling"]);
});

test("unranked aisles follow the previous aisle of a route that starts in a late one", () => {
  const route = ["Wine", "Apples", "Bread", "Milk"];

  expect(
    getOrderAfterAdding([...route, "Salmon", "Ham"], simulateTrip(route)),
  ).toEqual(["Wine", "Apples", "Bread", "Ham", "Salmon", "Milk"]);
});

test("a single check-off changes nothing", () => {
  expect(simulateTrip(["Milk"]).size).toBe(0);
});

test("an item checked off yesterday is not part of the trip", () => {
  const items = [buildDoneItem("Milk", 0), buildDoneItem("Apples", 24 * 60)];

  expect(learnFromItems(items).size).toBe(0);
});

test("a last item checked off at home does not split the trip", () => {
  const minutes = [0, 10, 20, 30, 40, 145];
  const items = ROUTE.map((name, index) =>
    buildDoneItem(name, minutes[index]!),
  );

  expect(getOrderAfterAdding(ROUTE, learnFromItems(items))).toEqual(ROUTE);
});

test("a trip that holds no new check-off is not learned again", () => {
  const items = [...ROUTE].reverse().map(buildDoneItem);

  expect(learnWalkingRanks(items, [], routeRanks)).toEqual(routeRanks);
});
