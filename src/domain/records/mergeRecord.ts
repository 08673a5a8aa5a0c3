import { isTombstone } from "./tombstone";
import type { SyncedRecord, Tombstone } from "./types";
import { getNewestVersionTime } from "./version";

function mergeTombstones(local: Tombstone, remote: Tombstone): Tombstone {
  if (local.deletedAt !== remote.deletedAt) {
    return remote.deletedAt > local.deletedAt ? remote : local;
  }
  return remote.deletedBy > local.deletedBy ? remote : local;
}

/** Keeps, per field, the value with the greater version. */
export function mergeFields<Synced extends SyncedRecord>(
  local: Synced,
  remote: Synced,
): Synced {
  const localVersions: Record<string, string> = local.fieldVersions;
  const newerVersions = Object.entries<string>(remote.fieldVersions).filter(
    ([name, version]) => version > (localVersions[name] ?? ""),
  );
  if (newerVersions.length === 0 && local.createdAt <= remote.createdAt) {
    return local;
  }

  const newerFields = newerVersions.map(([name]) => [
    name,
    remote[name as keyof Synced],
  ]);
  const fieldVersions = {
    ...localVersions,
    ...Object.fromEntries(newerVersions),
  };
  return {
    ...local,
    ...Object.fromEntries(newerFields),
    createdAt: Math.min(local.createdAt, remote.createdAt),
    updatedAt: getNewestVersionTime(Object.values(fieldVersions)),
    fieldVersions,
  };
}

/**
 * Merges two states of one record; a tombstone beats every version. The merge
 * is commutative, associative and idempotent, so retries, reordering and stale
 * replies are harmless. Returns `local` itself when `remote` adds nothing.
 */
export function mergeRecord<Synced extends SyncedRecord>(
  local: Synced | Tombstone,
  remote: Synced | Tombstone,
): Synced | Tombstone {
  if (isTombstone(local)) {
    return isTombstone(remote) ? mergeTombstones(local, remote) : local;
  }
  return isTombstone(remote) ? remote : mergeFields(local, remote);
}
