/** A record that merges per field. Timestamps are epoch milliseconds. */
export type SyncedRecord<Fields extends object = object> = Fields & {
  id: string;
  createdAt: number;
  /** The time of the newest version in `fieldVersions`. */
  updatedAt: number;
  fieldVersions: Record<keyof Fields, string>;
};

export type Tombstone = { id: string; deletedAt: number; deletedBy: string };

/** The impure inputs of one edit. */
export type EditContext = {
  now: number;
  /** Eight random hexadecimal digits, drawn once per edit. */
  nonce: string;
  /** The author's user id on the server, or "" before sign-in. */
  authorId: string;
  createId: () => string;
};
