import { millisecondsInDay } from "date-fns/constants";

import { isTombstone } from "../records/tombstone";
import type { ShoppingList } from "./types";

const ITEM_TOMBSTONE_LIFETIME_MS = 180 * millisecondsInDay;

export function isExpiredTombstone(entry: object, now: number): boolean {
  return (
    isTombstone(entry) && now - entry.deletedAt > ITEM_TOMBSTONE_LIFETIME_MS
  );
}

/** Keeps a tombstone that is still in the outbox. Returns `list` itself when none is removed. */
export function removeExpiredTombstones(
  list: ShoppingList,
  now: number,
): ShoppingList {
  const expiredTombstones = Object.values(list.items.tombstones).filter(
    (tombstone) =>
      isExpiredTombstone(tombstone, now) &&
      !list.outbox.some((entry) => entry.recordId === tombstone.id),
  );
  if (expiredTombstones.length === 0) return list;

  const tombstones = { ...list.items.tombstones };
  for (const { id } of expiredTombstones) delete tombstones[id];
  return { ...list, items: { ...list.items, tombstones } };
}
