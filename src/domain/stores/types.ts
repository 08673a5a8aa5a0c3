import type { SyncedRecord } from "../records/types";

export type StoreFields = {
  name: string;
  colorIndex: number;
  sortIndex: number;
};

/** A shop. */
export type Store = SyncedRecord<StoreFields>;

/** The copy of a store that a shared list carries. It has the id of that store. */
export type ListStore = Store & { listId: string };
