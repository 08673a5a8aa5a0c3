import { findCatalogueMatch } from "../catalogue/findCatalogueMatch";
import { type Aisle, AISLES } from "../catalogue/types";
import { getNameKey } from "../text/normalizeText";

/** Learned ranks by name key. A lower rank is earlier on the route. Ranks can be negative or fractional. */
export type WalkingRanks = ReadonlyMap<string, number>;

const AISLE_RANK_STEP = 1000;

/** An undefined `aisle` ranks after all others. */
function getAisleRank(aisle: Aisle | undefined): number {
  return (aisle ? AISLES.indexOf(aisle) : AISLES.length) * AISLE_RANK_STEP;
}

export const AISLE_RANKS = [...AISLES, undefined].map(getAisleRank);

/**
 * The returned function gives a name's learned rank, else the highest learned rank
 * of its aisle among `groupNames`, else the rank of that aisle in the catalogue.
 */
export function createRankEstimator(
  groupNames: string[],
  ranks: WalkingRanks,
): (name: string) => number {
  const ranksByAisle = new Map<Aisle | undefined, number>();
  for (const name of groupNames) {
    const rank = ranks.get(getNameKey(name));
    const aisle = findCatalogueMatch(name)?.aisle;
    if (aisle && rank !== undefined)
      ranksByAisle.set(aisle, Math.max(rank, ranksByAisle.get(aisle) ?? rank));
  }

  return (name) => {
    const aisle = findCatalogueMatch(name)?.aisle;
    return (
      ranks.get(getNameKey(name)) ??
      ranksByAisle.get(aisle) ??
      getAisleRank(aisle)
    );
  };
}
