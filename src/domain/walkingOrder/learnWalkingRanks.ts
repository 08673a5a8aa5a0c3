import { millisecondsInHour } from "date-fns/constants";

import type { Item } from "../items/types";
import { compareBySortIndex } from "../records/sortOrder";
import { splitAtGaps } from "../splitAtGaps";
import { getNameKey } from "../text/normalizeText";
import { createRankEstimator, type WalkingRanks } from "./walkingRank";

/** A longer interval between two check-offs in one store separates two trips. */
const MAX_CHECK_OFF_INTERVAL_MS = 2 * millisecondsInHour;
/** A trip with fewer check-offs is no evidence of a changed route. */
const MIN_REORDER_ITEM_COUNT = 4;
/** Leaves most of a gap to the unranked items that follow. Halving would exhaust a float in 40 items. */
const RANK_GAP_FRACTION = 1 / 8;

/** Returns the name keys of each trip that holds one of `checkOffTimes`, all in check-off order. */
function findTrips(groupItems: Item[], checkOffTimes: number[]): string[][] {
  const doneItems = groupItems
    .flatMap(({ id, name, sortIndex, checkedAt }) =>
      checkedAt === null ? [] : { id, name, sortIndex, checkedAt },
    )
    .sort(
      (first, second) =>
        first.checkedAt - second.checkedAt || compareBySortIndex(first, second),
    );
  const times = new Set(checkOffTimes);
  return splitAtGaps(
    doneItems,
    (item) => item.checkedAt,
    MAX_CHECK_OFF_INTERVAL_MS,
  )
    .filter((trip) => trip.some((item) => times.has(item.checkedAt)))
    .map((trip) => [...new Set(trip.map((item) => getNameKey(item.name)))]);
}

function getSortedDistinctRanks(ranks: (number | undefined)[]): number[] {
  return [...new Set(ranks)]
    .filter((rank) => rank !== undefined)
    .sort((first, second) => first - second);
}

/** Reassigns the distinct `tripRanks` in ascending order. Undefined elements stay undefined. */
function sortLearnedRanks(
  tripRanks: (number | undefined)[],
): (number | undefined)[] {
  const sortedRanks = getSortedDistinctRanks(tripRanks);
  return tripRanks.map((rank) =>
    rank === undefined ? undefined : sortedRanks.shift(),
  );
}

/** Returns `rank` if it lies strictly between the bounds, else a rank just above a finite `lowerBound`. */
function constrainRank(
  rank: number,
  lowerBound: number,
  upperBound: number,
): number {
  if (rank > lowerBound && rank < upperBound) return rank;
  if (lowerBound === -Infinity) return upperBound - 1;
  return (
    lowerBound + Math.min(1, (upperBound - lowerBound) * RANK_GAP_FRACTION)
  );
}

/**
 * Returns `ranks` after the trip that checked off `nameKeys`. Its ranked items exchange ranks to match
 * that order, so no other item moves, and an unranked item gets a rank between its neighbours'.
 */
function learnFromTrip(
  nameKeys: string[],
  groupItems: Item[],
  ranks: WalkingRanks,
): WalkingRanks {
  // Ranks assigned before the trip's first ranked item would be unrelated to the learned route.
  const isAwaitingRankedItem =
    nameKeys.length < MIN_REORDER_ITEM_COUNT &&
    !nameKeys.some((nameKey) => ranks.has(nameKey)) &&
    groupItems.some(
      (item) => !item.checked && ranks.has(getNameKey(item.name)),
    );
  if (nameKeys.length < 2 || isAwaitingRankedItem) return ranks;

  const learnedRanks = nameKeys.map((nameKey) => ranks.get(nameKey));
  const tripRanks =
    nameKeys.length < MIN_REORDER_ITEM_COUNT
      ? learnedRanks
      : sortLearnedRanks(learnedRanks);
  const estimateRank = createRankEstimator(
    groupItems.map((item) => item.name),
    ranks,
  );
  const groupRanks = getSortedDistinctRanks(
    groupItems.map((item) => ranks.get(getNameKey(item.name))),
  );

  const updatedRanks = new Map(ranks);
  let previousRank = -Infinity;
  for (const [index, nameKey] of nameKeys.entries()) {
    const upperBound =
      groupRanks.find((rank) => rank > previousRank) ?? Infinity;
    const rank =
      tripRanks[index] ??
      constrainRank(estimateRank(nameKey), previousRank, upperBound);
    updatedRanks.set(nameKey, rank);
    previousRank = rank;
  }
  return updatedRanks;
}

/**
 * Returns `ranks` after each trip that holds one of `checkOffTimes`, oldest first.
 * `groupItems` are the open and done items of one store.
 */
export function learnWalkingRanks(
  groupItems: Item[],
  checkOffTimes: number[],
  ranks: WalkingRanks,
): WalkingRanks {
  return findTrips(groupItems, checkOffTimes).reduce(
    (currentRanks, nameKeys) =>
      learnFromTrip(nameKeys, groupItems, currentRanks),
    ranks,
  );
}
