import type { EditContext } from "../records/types";
import { getVersionTime } from "../records/version";
import { getNameKey } from "../text/normalizeText";
import { findHistoryEntries, forgetEntries, saveEntries } from "./history";
import type { History, HistoryEntry } from "./types";

/** What the history held for some names at one time. `absentNameKeys` had no entry. */
export type HistorySnapshot = {
  entries: HistoryEntry[];
  absentNameKeys: string[];
};

export function createHistorySnapshot(
  history: History,
  names: string[],
): HistorySnapshot {
  const entries = findHistoryEntries(history, names);
  return {
    entries: [...entries.values()],
    absentNameKeys: names
      .map(getNameKey)
      .filter((nameKey) => !entries.has(nameKey)),
  };
}

/** Writes `snapshot` back under new versions, so that the restored state wins on every device. Cleared entries stay cleared. */
export function restoreHistorySnapshot(
  history: History,
  { entries, absentNameKeys }: HistorySnapshot,
  context: EditContext,
): History {
  return saveEntries(
    forgetEntries(history, absentNameKeys, context),
    entries.filter(
      ({ version }) => getVersionTime(version) > history.clearedAt,
    ),
    context,
  );
}
