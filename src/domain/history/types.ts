import type { Unit } from "../quantity/types";

export type HistoryEntry = {
  nameKey: string;
  displayName: string;
  lastStoreName: string | null;
  lastQuantity: number;
  lastUnit: Unit;
  useCount: number;
  lastUsedAt: number;
  barcode: string | null;
  /** The position of the item on the user's route through its store, once learned. */
  walkingRank: number | null;
  /** The latest check-off, by the user or a partner. */
  lastPurchase: { listId: string; checkedAt: number } | null;
  /** An entry merges whole, by this version. */
  version: string;
};

export type History = {
  /** Most recently used first. An array, because a name key can be "__proto__". */
  entries: HistoryEntry[];
  /** The versions at which single entries were forgotten. A name key is in at most one of the two arrays. */
  forgottenEntries: Pick<HistoryEntry, "nameKey" | "version">[];
  /** Every entry whose version is not later than this time has been cleared. */
  clearedAt: number;
};
