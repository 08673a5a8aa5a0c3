import type { Item } from "../items/types";
import type { Collection } from "../records/collection";
import type { SyncedRecord, Tombstone } from "../records/types";
import type { ListStore } from "../stores/types";

export type ListHeaderFields = {
  name: string;
  icon: string;
  sortIndex: number;
};

export type ListHeader = SyncedRecord<ListHeaderFields>;

/** A record of a shared list whose current state the server has not acknowledged. */
export type OutboxEntry = {
  recordId: string;
  recordType: "header" | "item" | "listStore";
  /** Changes on every enqueue, so that an acknowledgement cannot remove a later edit. */
  changeTag: string;
  pendingOp: "upsert" | "delete";
};

/** Everything about one list. It is saved as one value, so an edit and its outbox entry are atomic. */
export type ShoppingList = {
  header: ListHeader;
  items: Collection<Item>;
  listStores: Collection<ListStore>;
  /** `isShared` and `role` are never merged or uploaded: only the server's answers set them. */
  isShared: boolean;
  role: "owner" | "participant";
  /** In edit order, with one entry per record. */
  outbox: OutboxEntry[];
  cursor: string | null;
};

export type ListChanges = {
  header?: ListHeader;
  items?: (Item | Tombstone)[];
  listStores?: (ListStore | Tombstone)[];
};
