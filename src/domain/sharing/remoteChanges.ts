import type { ItemUse } from "../history/history";
import type { CheckOff } from "../history/purchases";
import { describeItems } from "../items/item";
import type { Item } from "../items/types";
import type { ShoppingList } from "../lists/types";
import { isDefaultAmount } from "../quantity/arithmetic";
import { findStoreById, type StoreIndex } from "../stores/storeIndex";
import { getNameKey } from "../text/normalizeText";
import { findParticipant } from "./membership";

const REMEMBERED_FIELDS = ["name", "quantity", "unit"] as const;
/** Longer than any toast offers its Undo. */
const MAX_UNDO_DELAY_MS = 60_000;

/** Returns the items of `previous` whose latest local edit lost to a tombstone in `current`. */
export function findOverriddenItems(
  previous: ShoppingList,
  current: ShoppingList,
): Item[] {
  const editedIds = new Set([
    ...previous.uploadedRecordIds,
    ...previous.outbox.map((entry) => entry.recordId),
  ]);
  return [...editedIds]
    .flatMap((id) => previous.items.records[id] ?? [])
    .filter((item) => item.id in current.items.tombstones);
}

/** Returns the open item of `current` into which a partner has merged `deletedItem`. */
export function findMergeTarget(
  previous: ShoppingList,
  current: ShoppingList,
  deletedItem: Item,
): Item | undefined {
  return Object.values(current.items.records).find(
    (item) =>
      !item.checked &&
      item.id in previous.items.records &&
      item !== previous.items.records[item.id] &&
      getNameKey(item.name) === getNameKey(deletedItem.name),
  );
}

/** Returns the items whose remembered fields someone other than `userId` has added or changed. A move between stores does not count. */
export function findPartnerItems(
  previous: ShoppingList,
  current: ShoppingList,
  userId: string,
): Item[] {
  return Object.values(current.items.records).filter((item) => {
    const previousItem = previous.items.records[item.id];
    const hasGainedStore =
      previousItem?.storeId === null && item.storeId !== null;
    return (
      item.modifiedBy !== userId &&
      (hasGainedStore ||
        REMEMBERED_FIELDS.some((name) => item[name] !== previousItem?.[name]))
    );
  });
}

/**
 * Infers the check-offs that this device missed: open items of `previous` that `current` shows
 * cleared. "Clear done" gives several tombstones one `deletedAt`, unlike a single deletion.
 * So does the Undo of a batch, whose items were all created together just before.
 */
export function inferMissedCheckOffs(
  previous: ShoppingList,
  current: ShoppingList,
): CheckOff[] {
  const { tombstones } = current.items;
  const deletedItems = Object.values(previous.items.records).filter(
    (item) => !item.checked && item.id in tombstones,
  );
  const deletionTimes = new Set(
    deletedItems.flatMap(({ id }) => tombstones[id]?.deletedAt ?? []),
  );

  return [...deletionTimes].flatMap((deletedAt) => {
    const items = deletedItems.filter(
      ({ id }) => tombstones[id]?.deletedAt === deletedAt,
    );
    const tombstoneCount = Object.values(tombstones).filter(
      (tombstone) => tombstone.deletedAt === deletedAt,
    ).length;
    const isUndoneBatch = items.every(
      ({ createdAt }) =>
        createdAt === items[0]?.createdAt &&
        deletedAt - createdAt < MAX_UNDO_DELAY_MS,
    );
    if (tombstoneCount === 1 || isUndoneBatch) return [];
    return items.map((item) => ({ ...item, checkedAt: deletedAt }));
  });
}

/**
 * A default amount that no edit produced, or a missing store, as from a bare Return, keeps the remembered
 * value. So does a store that was set after the item was added, because that may be a "Not here" move.
 */
export function getPartnerItemUse(
  item: Item,
  previousItem: Item | undefined,
  storeIndex: StoreIndex,
): ItemUse {
  const isAmountUnset = [item, previousItem ?? item].every(isDefaultAmount);
  const storeName = findStoreById(storeIndex, item.storeId)?.name;
  const wasAddedWithStore =
    !previousItem && item.fieldVersions.storeId <= item.fieldVersions.name;
  return {
    name: item.name,
    amount: isAmountUnset ? undefined : item,
    storeName: wasAddedWithStore ? storeName : undefined,
    fallbackStoreName: storeName,
    barcode: item.productId ?? undefined,
  };
}

/** Returns a sentence such as "Sam added Yeast" or "Sam and Noor removed 3 items". */
export function describeItemChange(
  list: ShoppingList,
  verb: "added" | "merged" | "removed",
  items: Item[],
): string {
  const authorNames = items.map(({ id, modifiedBy }) => {
    const authorId = list.items.tombstones[id]?.deletedBy ?? modifiedBy;
    return findParticipant(list, authorId)?.displayName ?? "Someone";
  });
  return `${[...new Set(authorNames)].join(" and ")} ${verb} ${describeItems(items)}`;
}
