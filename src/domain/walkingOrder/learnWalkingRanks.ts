import type { Item } from "../items/types";
import { compareBySortIndex } from "../records/sortOrder";
import { getNameKey } from "../text/normalizeText";
import { createRankEstimator, type WalkingRanks } from "./walkingRank";

const MAX_TRIP_DURATION_MS = 2 * 60 * 60 * 1000;
/** A trip with fewer check-offs is no evidence of a changed route. */
const MIN_REORDER_ITEM_COUNT = 4;
/** Leaves most of a gap to the unranked items that follow. Halving would exhaust a float in 40 items. */
const RANK_GAP_FRACTION = 1 / 8;

/** Returns the name keys of the latest trip, in check-off order. */
function getTripNameKeys(groupItems: Item[]): string[] {
  const doneItems = groupItems
    .flatMap(({ id, name, sortIndex, checkedAt }) =>
      checkedAt === null ? [] : { id, name, sortIndex, checkedAt },
    )
    .sort(
      (first, second) =>
        first.checkedAt - second.checkedAt || compareBySortIndex(first, second),
    );
  const startTime = (doneItems.at(-1)?.checkedAt ?? 0) - MAX_TRIP_DURATION_MS;
  const nameKeys = doneItems
    .filter((item) => item.checkedAt >= startTime)
    .map((item) => getNameKey(item.name));
  return [...new Set(nameKeys)];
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
 * Returns the ranks that the latest check-off in `groupItems`, the open and done items
 * of one store, changes. The trip's ranked items exchange ranks to match the check-off
 * order, so no other item moves, and an unranked item gets a rank between its neighbours'.
 */
export function learnWalkingRanks(
  groupItems: Item[],
  ranks: WalkingRanks,
): WalkingRanks {
  const changedRanks = new Map<string, number>();
  const nameKeys = getTripNameKeys(groupItems);
  // Ranks assigned before the trip's first ranked item would be unrelated to the learned route.
  const isAwaitingRankedItem =
    nameKeys.length < MIN_REORDER_ITEM_COUNT &&
    !nameKeys.some((nameKey) => ranks.has(nameKey)) &&
    groupItems.some(
      (item) => !item.checked && ranks.has(getNameKey(item.name)),
    );
  if (nameKeys.length < 2 || isAwaitingRankedItem) return changedRanks;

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

  let previousRank = -Infinity;
  for (const [index, nameKey] of nameKeys.entries()) {
    const nextRank = groupRanks.find((rank) => rank > previousRank);
    const rank =
      tripRanks[index] ??
      constrainRank(estimateRank(nameKey), previousRank, nextRank ?? Infinity);
    if (rank !== ranks.get(nameKey)) changedRanks.set(nameKey, rank);
    previousRank = rank;
  }
  return changedRanks;
}

/** Returns `ranks` after learning each trip in `groupItems` that holds one of `checkOffTimes`, oldest first. */
export function learnFromTrips(
  groupItems: Item[],
  checkOffTimes: number[],
  ranks: WalkingRanks,
): WalkingRanks {
  if (checkOffTimes.length === 0) return ranks;

  const endTime = Math.max(...checkOffTimes);
  const earlierRanks = learnFromTrips(
    groupItems,
    checkOffTimes.filter((time) => time < endTime - MAX_TRIP_DURATION_MS),
    ranks,
  );
  const itemsAtEndTime = groupItems.filter(
    (item) => (item.checkedAt ?? 0) <= endTime,
  );
  return new Map([
    ...earlierRanks,
    ...learnWalkingRanks(itemsAtEndTime, earlierRanks),
  ]);
}
