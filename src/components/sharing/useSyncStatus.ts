import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";
import { useCalendars } from "expo-localization";
import { useEffect, useState } from "react";

import type { ShoppingList } from "@domain/lists/types";
import { formatCount } from "@domain/text/formatCount";
import { useAppSelector } from "@state/hooks";
import { selectIsDisconnected } from "@state/sharing/sharingSelectors";

export const WAITING_STATUS_DELAY_MS = 1500;

/** `shortText` fits the top bar of a narrow screen. */
export type SyncStatus = { text: string; shortText: string };

/** Returns true once `condition` has held for `delayMs`. */
function useDelayedCondition(condition: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timeout = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timeout);
      setHasElapsed(false);
    };
  }, [condition, delayMs]);
  return condition && hasElapsed;
}

function formatUpdateTime(time: number, uses24HourClock: boolean): string {
  if (!isToday(time)) return format(time, "d MMM");
  return format(time, uses24HourClock ? "HH:mm" : "h:mmaaa");
}

/** Returns undefined while `list` is private or current. An upload that finishes promptly never shows. */
export function useSyncStatus(list: ShoppingList): SyncStatus | undefined {
  const waitingCount = list.outbox.length;
  const isUploadSlow = useDelayedCondition(
    waitingCount > 0,
    WAITING_STATUS_DELAY_MS,
  );
  const isDisconnected = useAppSelector(selectIsDisconnected);
  const confirmedAt = useAppSelector((state) => state.sharing.confirmedAt);
  const uses24HourClock = useCalendars()[0].uses24hourClock !== false;

  if (waitingCount > 0 && (isUploadSlow || isDisconnected))
    return {
      text: `${formatCount(waitingCount, "change")} waiting`,
      shortText: `${waitingCount} waiting`,
    };
  if (!list.isShared || !isDisconnected) return undefined;
  if (list.fetchedAt === null) return { text: "Offline", shortText: "Offline" };

  const timeText = formatUpdateTime(
    Math.max(list.fetchedAt, confirmedAt ?? 0),
    uses24HourClock,
  );
  return {
    text: `Offline since ${timeText}`,
    shortText: `Offline ${timeText}`,
  };
}
