import { groupByKey } from "../groupByKey";
import type { Item } from "../items/types";
import {
  compareBySortIndex,
  findSortIndexBetween,
  SORT_INDEX_STEP,
  type Sortable,
} from "../records/sortOrder";
import {
  AISLE_RANKS,
  createRankEstimator,
  type WalkingRanks,
} from "./walkingRank";

/** Items of equal rank are appended to one another, so each leaves most of the gap to the next. */
const EQUAL_RANK_GAP_FRACTION = 1 / 64;

type RankedRow = Sortable & { rank: number };
type Gap = { previous?: RankedRow; next?: RankedRow; newRowCount: number };

/**
 * Returns the last index that has a free `sortIndex` and leaves the fewest rows on the wrong
 * side of `rank`. A row that was dragged out of rank order therefore attracts no new items.
 */
function findInsertionIndex(rows: RankedRow[], rank: number): number {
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

/** Returns the `sortIndex` of the new row at `position` among those of one gap. */
function getSortIndexInGap(
  { previous, next, newRowCount }: Gap,
  position: number,
  rank: number,
  ranks: WalkingRanks,
): number {
  if (!next)
    return (previous?.sortIndex ?? 0) + (position + 1) * SORT_INDEX_STEP;
  if (!previous)
    return next.sortIndex - (newRowCount - position) * SORT_INDEX_STEP;

  const gapSize = next.sortIndex - previous.sortIndex;
  const fraction =
    newRowCount === 1
      ? getGapFraction(rank, previous.rank, next.rank, ranks)
      : (position + 1) / (newRowCount + 1);
  return previous.sortIndex + Math.max(1, Math.floor(gapSize * fraction));
}

/**
 * Returns a `sortIndex` for each of the new items called `names` among `groupItems`, the
 * open and done items of their store. Each is an integer that no open item of the group has.
 */
export function getWalkingSortIndexes(
  names: string[],
  groupItems: Item[],
  ranks: WalkingRanks,
): number[] {
  const estimateRank = createRankEstimator(
    [...groupItems.map((item) => item.name), ...names],
    ranks,
  );
  const rows = groupItems
    .filter((item) => !item.checked)
    .sort(compareBySortIndex)
    .map(({ id, sortIndex, name }) => ({
      id,
      sortIndex,
      rank: estimateRank(name),
    }));
  const newRows = names
    .map((name, nameIndex) => ({ nameIndex, rank: estimateRank(name) }))
    .sort(
      (first, second) =>
        first.rank - second.rank || first.nameIndex - second.nameIndex,
    );

  const newRowsByInsertionIndex = groupByKey(newRows, ({ rank }) =>
    findInsertionIndex(rows, rank),
  );

  const sortIndexes: number[] = [];
  for (const [index, gapRows] of newRowsByInsertionIndex) {
    const gap = {
      previous: rows[index - 1],
      next: rows[index],
      newRowCount: gapRows.length,
    };
    for (const [position, { nameIndex, rank }] of gapRows.entries())
      sortIndexes[nameIndex] = getSortIndexInGap(gap, position, rank, ranks);
  }
  return sortIndexes;
}
