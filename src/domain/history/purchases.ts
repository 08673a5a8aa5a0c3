import { groupByKey } from "../groupByKey";
import { groupItemsByStore } from "../items/groupItems";
import type { Item } from "../items/types";
import { isDefaultAmount } from "../quantity/arithmetic";
import type { Amount } from "../quantity/types";
import type { EditContext } from "../records/types";
import type { StoreIndex } from "../stores/storeIndex";
import { getNameKey } from "../text/normalizeText";
import { learnWalkingRanks } from "../walkingOrder/learnWalkingRanks";
import type { WalkingRanks } from "../walkingOrder/walkingRank";
import { findHistoryEntries, saveEntries } from "./history";
import type { History, HistoryEntry } from "./types";

/** A null `checkedAt` is no purchase. */
export type CheckOff = Pick<Item, "name" | "listId" | "checkedAt"> & Amount;

export function getWalkingRanks(history: History): WalkingRanks {
  const ranks = new Map<string, number>();
  for (const { nameKey, walkingRank } of history.entries) {
    if (walkingRank !== null) ranks.set(nameKey, walkingRank);
  }
  return ranks;
}

/** The amount bought, which for a merged row is a sum, is remembered unless it is the default or a later use has set one. */
function applyPurchase(
  entry: HistoryEntry,
  { listId, quantity, unit }: CheckOff,
  checkedAt: number,
): HistoryEntry {
  const purchasedEntry = { ...entry, lastPurchase: { listId, checkedAt } };
  return checkedAt <= entry.lastUsedAt || isDefaultAmount({ quantity, unit })
    ? purchasedEntry
    : { ...purchasedEntry, lastQuantity: quantity, lastUnit: unit };
}

/** Returns the entries whose `lastPurchase` is older than one of `checkOffs`, updated, by name key. */
function applyCheckOffs(
  history: History,
  checkOffs: CheckOff[],
): Map<string, HistoryEntry> {
  const storedEntries = findHistoryEntries(
    history,
    checkOffs.map(({ name }) => name),
  );
  const entries = new Map<string, HistoryEntry>();
  for (const checkOff of checkOffs) {
    const { name, checkedAt } = checkOff;
    const nameKey = getNameKey(name);
    const entry = entries.get(nameKey) ?? storedEntries.get(nameKey);
    if (
      entry &&
      checkedAt !== null &&
      checkedAt > (entry.lastPurchase?.checkedAt ?? 0)
    )
      entries.set(nameKey, applyPurchase(entry, checkOff, checkedAt));
  }
  return entries;
}

/** Records purchases whose order is unknown, so no walking rank changes. */
export function recordPurchases(
  history: History,
  checkOffs: CheckOff[],
  context: EditContext,
): History {
  return saveEntries(
    history,
    [...applyCheckOffs(history, checkOffs).values()],
    context,
  );
}

/**
 * Records the purchases and the walking ranks of the done items among `items`. It is
 * idempotent, and never creates an entry, so a forgotten name stays forgotten.
 */
export function recordTrips(
  history: History,
  items: Item[],
  getStoreIndex: (listId: string) => StoreIndex,
  context: EditContext,
): History {
  const doneItems = items.filter((item) => item.checked);
  const purchasedEntries = applyCheckOffs(history, doneItems);
  if (purchasedEntries.size === 0) return history;

  const isNewPurchase = ({ name, checkedAt }: Item): boolean =>
    purchasedEntries.get(getNameKey(name))?.lastPurchase?.checkedAt ===
    checkedAt;
  const listIds = new Set(
    doneItems.filter(isNewPurchase).map((item) => item.listId),
  );
  const itemsByListId = groupByKey(items, (item) => item.listId);
  const groups = [...listIds].flatMap((listId) =>
    groupItemsByStore(itemsByListId.get(listId) ?? [], getStoreIndex(listId)),
  );
  let ranks = getWalkingRanks(history);
  for (const group of groups) {
    const times = group.items
      .filter(isNewPurchase)
      .flatMap((item) => item.checkedAt ?? []);
    ranks = learnWalkingRanks(group.items, times, ranks);
  }

  const doneEntries = findHistoryEntries(
    history,
    doneItems.map((item) => item.name),
  );
  const changedEntries = [...doneEntries].flatMap(([nameKey, storedEntry]) => {
    const entry = purchasedEntries.get(nameKey) ?? storedEntry;
    const walkingRank = ranks.get(nameKey) ?? null;
    const isChanged =
      entry !== storedEntry || walkingRank !== entry.walkingRank;
    return isChanged ? { ...entry, walkingRank } : [];
  });
  return saveEntries(history, changedEntries, context);
}
