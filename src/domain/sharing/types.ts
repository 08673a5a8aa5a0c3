import type { Item } from "../items/types";
import type { SyncedRecord, Tombstone } from "../records/types";
import type { ListStore } from "../stores/types";

export type Role = "owner" | "participant";

export type Profile = { userId: string; displayName: string; isGuest: boolean };

export type Participant = {
  userId: string;
  displayName: string;
  role: Role;
  joinedAt: number;
};

/** A list header without `sortIndex`, which each person keeps for themselves. */
export type SharedHeader = SyncedRecord<{ name: string; icon: string }>;

export type ChangeBatch = {
  header: SharedHeader | null;
  items: Item[];
  listStores: ListStore[];
  itemTombstones: Tombstone[];
  listStoreTombstones: Tombstone[];
};

export type ChangesPage = ChangeBatch & {
  header: SharedHeader;
  participants: Participant[];
  cursor: string;
  hasMore: boolean;
  /** Whether the request's cursor was missing or came from another sharing. */
  isReset: boolean;
};
