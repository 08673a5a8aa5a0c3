import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { splitAtGaps } from "../splitAtGaps";
import type { History, HistoryEntry } from "./types";

/** A longer interval between two purchases separates two trips. */
const MAX_PURCHASE_INTERVAL_MS = 8 * millisecondsInHour;
const LOOKBACK_DURATION_MS = 14 * millisecondsInDay;
/** A trip of at most this fraction of the largest recent trip's size is a top-up. */
const TOP_UP_FRACTION = 1 / 3;

/**
 * Returns the entries bought on the last main trip of `listId` and on the top-ups since, in
 * purchase order. A list with no purchases gets those of the most recently shopped list.
 */
export function findLastTrip(history: History, listId: string): HistoryEntry[] {
  const purchases = history.entries
    .flatMap((entry) =>
      entry.lastPurchase ? { entry, ...entry.lastPurchase } : [],
    )
    .sort((first, second) => second.checkedAt - first.checkedAt);
  const latest =
    purchases.find((purchase) => purchase.listId === listId) ?? purchases[0];
  if (!latest) return [];

  const trips = splitAtGaps(
    purchases.filter(
      (purchase) =>
        purchase.listId === latest.listId &&
        latest.checkedAt - purchase.checkedAt <= LOOKBACK_DURATION_MS,
    ),
    (purchase) => purchase.checkedAt,
    MAX_PURCHASE_INTERVAL_MS,
  );
  const maxTopUpSize =
    Math.max(...trips.map((trip) => trip.length)) * TOP_UP_FRACTION;
  const mainTripIndex = trips.findIndex((trip) => trip.length > maxTopUpSize);
  return trips
    .slice(0, mainTripIndex + 1)
    .flat()
    .map((purchase) => purchase.entry)
    .reverse();
}
