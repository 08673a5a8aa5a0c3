import type { Item } from "../items/types";
import type { Collection } from "../records/collection";
import type { SyncedRecord, Tombstone } from "../records/types";
import type { Participant, Role } from "../sharing/types";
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
  /** Set when the server has refused this record on its own. Uploads then skip it. */
  isRefused?: boolean;
};

/** Everything about one list. It is saved as one value, so an edit and its outbox entry are atomic. */
export type ShoppingList = {
  header: ListHeader;
  items: Collection<Item>;
  listStores: Collection<ListStore>;
  /** `isShared` and `role` are never merged or uploaded: only the server's answers set them. */
  isShared: boolean;
  role: Role;
  participants: Participant[];
  /** The user has left, and the list is kept, hidden, until the server knows. */
  isLeaving: boolean;
  /** In edit order, with one entry per record. */
  outbox: OutboxEntry[];
  /** The records uploaded since the last fetch, which may yet show that a delete beat them. */
  uploadedRecordIds: string[];
  cursor: string | null;
  fetchedAt: number | null;
};

export type ListChanges = {
  header?: ListHeader;
  items?: (Item | Tombstone)[];
  listStores?: (ListStore | Tombstone)[];
};
