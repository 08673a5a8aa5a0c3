import { mergeRecord } from "./mergeRecord";
import { isTombstone } from "./tombstone";
import type { SyncedRecord, Tombstone } from "./types";

/** Values by id. An id is in at most one of the two maps. */
export type Collection<Value> = {
  records: Record<string, Value>;
  tombstones: Record<string, Tombstone>;
};

export function createCollection<Value>(): Collection<Value> {
  return { records: {}, tombstones: {} };
}

export function findEntry<Value>(
  collection: Collection<Value>,
  id: string,
): Value | Tombstone | undefined {
  return collection.records[id] ?? collection.tombstones[id];
}

export function listEntries<Value>({
  records,
  tombstones,
}: Collection<Value>): (Value | Tombstone)[] {
  return [...Object.values(records), ...Object.values(tombstones)];
}

/** Returns `collection` itself when `entries` add nothing. */
export function mergeIntoCollection<Synced extends SyncedRecord>(
  collection: Collection<Synced>,
  entries: (Synced | Tombstone)[],
): Collection<Synced> {
  let result = collection;
  for (const entry of entries) {
    const current = findEntry(result, entry.id);
    const merged = current ? mergeRecord(current, entry) : entry;
    if (merged === current) continue;

    if (result === collection) {
      result = {
        records: { ...collection.records },
        tombstones: { ...collection.tombstones },
      };
    }
    if (isTombstone(merged)) {
      delete result.records[merged.id];
      result.tombstones[merged.id] = merged;
    } else {
      result.records[merged.id] = merged;
    }
  }
  return result;
}
