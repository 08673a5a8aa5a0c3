import { MAX_HISTORY_ENTRY_COUNT } from "@constants/limits";

import { getVersionTime } from "../records/version";
import type { History, HistoryEntry } from "./types";

type VersionedEntry = History["forgottenEntries"][number];

export function listVersionedEntries(history: History): VersionedEntry[] {
  return [...history.entries, ...history.forgottenEntries];
}

function isRemembered(entry: VersionedEntry): entry is HistoryEntry {
  return "displayName" in entry;
}

function compareByRecency(first: HistoryEntry, second: HistoryEntry): number {
  return (
    second.lastUsedAt - first.lastUsedAt ||
    (first.nameKey < second.nameKey ? -1 : 1)
  );
}

/**
 * Keeps, per name key, the whole entry with the greater version, unless the
 * later clearing covers it. Returns `local` itself when `remote` has nothing newer.
 */
export function mergeHistory(local: History, remote: History): History {
  const clearedAt = Math.max(local.clearedAt, remote.clearedAt);
  const isAfterClearing = ({ version }: VersionedEntry): boolean =>
    getVersionTime(version) > clearedAt;

  const entriesByNameKey = new Map(
    listVersionedEntries(local).map((entry) => [entry.nameKey, entry]),
  );
  const newerEntries = listVersionedEntries(remote)
    .filter(isAfterClearing)
    .filter(
      ({ nameKey, version }) =>
        version > (entriesByNameKey.get(nameKey)?.version ?? ""),
    );
  if (newerEntries.length === 0 && clearedAt === local.clearedAt) return local;

  for (const entry of newerEntries) entriesByNameKey.set(entry.nameKey, entry);
  const mergedEntries = [...entriesByNameKey.values()].filter(isAfterClearing);
  return {
    entries: mergedEntries
      .filter(isRemembered)
      .sort(compareByRecency)
      .slice(0, MAX_HISTORY_ENTRY_COUNT),
    forgottenEntries: mergedEntries.filter((entry) => !isRemembered(entry)),
    clearedAt,
  };
}
