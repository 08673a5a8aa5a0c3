import { findCatalogueMatch } from "../catalogue/findCatalogueMatch";
import { type Aisle, AISLES } from "../catalogue/types";
import { getNameKey } from "../text/normalizeText";

/** Learned ranks by name key. A lower rank is earlier on the route. Ranks can be negative or fractional. */
export type WalkingRanks = ReadonlyMap<string, number>;

const AISLE_RANK_STEP = 1000;
/** Orders the unranked aisles that follow one learned rank, and is too small to reach the next. */
const MIN_AISLE_RANK_STEP = 1 / 1024;

export const AISLE_RANKS = AISLES.map((_, index) => index * AISLE_RANK_STEP);

/**
 * The returned function gives a name's learned rank, else the highest learned rank of its
 * aisle among `groupNames`, else a rank after the previous aisle's. A name in no aisle ranks last.
 */
export function createRankEstimator(
  groupNames: string[],
  ranks: WalkingRanks,
): (name: string) => number {
  const ranksByAisle = new Map<Aisle, number>();
  let lastRank = AISLES.length * AISLE_RANK_STEP;
  for (const name of groupNames) {
    const rank = ranks.get(getNameKey(name));
    if (rank === undefined) continue;
    lastRank = Math.max(lastRank, rank + 1);
    const aisle = findCatalogueMatch(name)?.aisle;
    if (aisle)
      ranksByAisle.set(aisle, Math.max(rank, ranksByAisle.get(aisle) ?? rank));
  }

  // A route that starts in a late aisle has only ranks above those of the earlier aisles.
  let previousRank = -Infinity;
  for (const [index, aisle] of AISLES.entries()) {
    previousRank =
      ranksByAisle.get(aisle) ??
      Math.max(index * AISLE_RANK_STEP, previousRank + MIN_AISLE_RANK_STEP);
    ranksByAisle.set(aisle, previousRank);
  }

  return (name) => {
    const aisle = findCatalogueMatch(name)?.aisle;
    return (
      ranks.get(getNameKey(name)) ??
      (aisle && ranksByAisle.get(aisle)) ??
      lastRank
    );
  };
}
