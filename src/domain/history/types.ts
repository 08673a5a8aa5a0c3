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
  /** An entry merges whole, by this version. */
  version: string;
};

export type History = {
  /** Most recently used first. An array, because a name key can be "__proto__". */
  entries: HistoryEntry[];
};
