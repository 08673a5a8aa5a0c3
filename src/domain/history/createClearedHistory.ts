import { getNewestVersionTime } from "../records/version";
import { EMPTY_HISTORY } from "./history";
import { listVersionedEntries } from "./mergeHistory";
import type { History } from "./types";

/** The clearing covers every entry of `history`, even one from a clock that is ahead of `now`. */
export function createClearedHistory(history: History, now: number): History {
  const versions = listVersionedEntries(history).map((entry) => entry.version);
  return {
    ...EMPTY_HISTORY,
    clearedAt: Math.max(now, history.clearedAt, getNewestVersionTime(versions)),
  };
}
