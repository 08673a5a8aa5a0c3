import type { Item } from "../items/types";
import {
  compareBySortIndex,
  findSortIndexBetween,
  SORT_INDEX_STEP,
} from "../records/sortOrder";
import {
  AISLE_RANKS,
  createRankEstimator,
  type WalkingRanks,
} from "./walkingRank";

/** Items of equal rank are appended to one another, so each leaves most of the gap to the next. */
const EQUAL_RANK_GAP_FRACTION = 1 / 64;

/**
 * Returns the last index that has a free `sortIndex` and leaves the fewest rows on the wrong
 * side of `rank`. A row that was dragged out of rank order therefore attracts no new items.
 */
function findInsertionIndex(
  rows: (Item & { rank: number })[],
  rank: number,
): number {
  let bestIndex = 0;
  // Both counts are relative to an insertion at index 0.
  let minInversionCount = 0;
  let inversionCount = 0;
  for (const [index, row] of rows.entries()) {
    inversionCount += Math.sign(row.rank - rank);
    const hasGap = findSortIndexBetween(row, rows[index + 1]) !== undefined;
    if (hasGap && inversionCount <= minInversionCount) {
      bestIndex = index + 1;
      minInversionCount = inversionCount;
    }
  }
  return bestIndex;
}

/** Divides a gap evenly among all ranks that can fall in it. Halving would exhaust it in 20 additions. */
function getGapFraction(
  rank: number,
  previousRank: number,
  nextRank: number,
  ranks: WalkingRanks,
): number {
  if (rank === previousRank) return EQUAL_RANK_GAP_FRACTION;
  const allRanks = [...AISLE_RANKS, ...ranks.values()];
  const countRanksBetween = (lowerBound: number, upperBound: number): number =>
    allRanks.filter((other) => other > lowerBound && other < upperBound).length;
  const lowerCount = countRanksBetween(previousRank, rank);
  return (
    (lowerCount + 1) / (lowerCount + countRanksBetween(rank, nextRank) + 2)
  );
}

/**
 * Returns the `sortIndex` of a new item called `name` among `groupItems`, the open
 * and done items of its store. It is an integer that no open item of the group has.
 */
export function getWalkingSortIndex(
  name: string,
  groupItems: Item[],
  ranks: WalkingRanks,
): number {
  const estimateRank = createRankEstimator(groupItems, ranks);
  const rank = estimateRank(name);
  const rows = groupItems
    .filter((item) => !item.checked)
    .sort(compareBySortIndex)
    .map((item) => ({ ...item, rank: estimateRank(item.name) }));

  const index = findInsertionIndex(rows, rank);
  const previous = rows[index - 1];
  const next = rows[index];
  if (!previous || !next)
    return findSortIndexBetween(previous, next) ?? SORT_INDEX_STEP;

  const gap = next.sortIndex - previous.sortIndex;
  const fraction = getGapFraction(rank, previous.rank, next.rank, ranks);
  return previous.sortIndex + Math.max(1, Math.floor(gap * fraction));
}
