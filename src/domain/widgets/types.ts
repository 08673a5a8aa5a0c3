import type { Amount } from "../quantity/types";

/** `storeName` and `colorIndex` are null for "No store". */
export type WidgetItem = {
  name: string;
  amount: Amount;
  storeName: string | null;
  colorIndex: number | null;
};

export type WidgetSnapshot = {
  listId: string;
  listName: string;
  /** The first open items, in the order of List detail. The counts cover the whole list. */
  items: WidgetItem[];
  doneCount: number;
  totalCount: number;
  writtenAt: number;
};
