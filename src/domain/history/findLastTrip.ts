import type { History, HistoryEntry } from "./types";

const HOUR_MS = 60 * 60 * 1000;
/** A longer interval between two purchases separates two trips. */
const MAX_PURCHASE_INTERVAL_MS = 8 * HOUR_MS;
const LOOKBACK_DURATION_MS = 14 * 24 * HOUR_MS;
/** A trip of at most this fraction of the largest recent trip's size is a top-up. */
const TOP_UP_FRACTION = 1 / 3;

type Purchase = { entry: HistoryEntry; listId: string; checkedAt: number };

/** `purchases` and the returned trips are ordered latest first. */
function splitIntoTrips(purchases: Purchase[]): HistoryEntry[][] {
  const trips: HistoryEntry[][] = [];
  let previousTime = Infinity;
  for (const { entry, checkedAt } of purchases) {
    if (previousTime - checkedAt > MAX_PURCHASE_INTERVAL_MS) trips.push([]);
    trips.at(-1)?.push(entry);
    previousTime = checkedAt;
  }
  return trips;
}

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

  const trips = splitIntoTrips(
    purchases.filter(
      (purchase) =>
        purchase.listId === latest.listId &&
        latest.checkedAt - purchase.checkedAt <= LOOKBACK_DURATION_MS,
    ),
  );
  const maxTopUpSize =
    Math.max(...trips.map((trip) => trip.length)) * TOP_UP_FRACTION;
  const mainTripIndex = trips.findIndex((trip) => trip.length > maxTopUpSize);
  return trips
    .slice(0, mainTripIndex + 1)
    .flat()
    .reverse();
}
