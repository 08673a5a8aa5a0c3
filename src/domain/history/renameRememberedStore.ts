import type { EditContext } from "../records/types";
import { getNameKey } from "../text/normalizeText";
import { createEntryVersion } from "./history";
import type { History } from "./types";

/** History refers to stores by name, so a store's rename must reach the entries that remember it. */
export function renameRememberedStore(
  history: History,
  oldName: string,
  newName: string,
  context: EditContext,
): History {
  const oldNameKey = getNameKey(oldName);
  if (oldNameKey === getNameKey(newName)) return history;

  const entries = history.entries.map((entry) =>
    entry.lastStoreName !== null &&
    getNameKey(entry.lastStoreName) === oldNameKey
      ? {
          ...entry,
          lastStoreName: newName,
          version: createEntryVersion(history, entry, context),
        }
      : entry,
  );
  return { ...history, entries };
}
