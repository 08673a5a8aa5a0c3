import type { ItemUse } from "../history/history";
import type { Item } from "../items/types";
import type { ShoppingList } from "../lists/types";
import { DEFAULT_AMOUNT } from "../quantity/types";
import { findStoreById, type StoreIndex } from "../stores/storeIndex";
import { formatCount } from "../text/formatCount";
import { findParticipant } from "./membership";

const REMEMBERED_FIELDS = ["name", "quantity", "unit", "storeId"] as const;

/** Returns the open items of `previous` whose latest local edit lost to a tombstone in `current`. */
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
    .filter((item) => !item.checked && item.id in current.items.tombstones);
}

/** Returns the items whose remembered fields someone other than `userId` has added or changed. */
export function findPartnerItems(
  previous: ShoppingList,
  current: ShoppingList,
  userId: string,
): Item[] {
  return Object.values(current.items.records).filter((item) => {
    const previousItem = previous.items.records[item.id];
    return (
      item.modifiedBy !== userId &&
      REMEMBERED_FIELDS.some((name) => item[name] !== previousItem?.[name])
    );
  });
}

/** A default amount or a missing store, as from a bare Return, keeps the remembered value. */
export function getPartnerItemUse(item: Item, storeIndex: StoreIndex): ItemUse {
  const hasDefaultAmount =
    item.quantity === DEFAULT_AMOUNT.quantity &&
    item.unit === DEFAULT_AMOUNT.unit;
  return {
    name: item.name,
    amount: hasDefaultAmount ? undefined : item,
    storeName: findStoreById(storeIndex, item.storeId)?.name,
    barcode: item.productId ?? undefined,
  };
}

/** Returns a sentence such as "Sam added Yeast" or "Sam and Noor removed 3 items". */
export function describeItemChange(
  list: ShoppingList,
  verb: "added" | "removed",
  items: Item[],
): string {
  const authorNames = items.map(({ id, modifiedBy }) => {
    const authorId = list.items.tombstones[id]?.deletedBy ?? modifiedBy;
    return findParticipant(list, authorId)?.displayName ?? "Someone";
  });
  const itemText =
    items.length === 1 ? items[0]?.name : formatCount(items.length, "item");
  return `${[...new Set(authorNames)].join(" and ")} ${verb} ${itemText}`;
}
