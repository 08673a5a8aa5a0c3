import type { ListHeader, OutboxEntry, ShoppingList } from "../lists/types";
import type { ChangeBatch, SharedHeader } from "./types";

export function getSharedHeader(header: ListHeader): SharedHeader {
  const { id, createdAt, updatedAt, name, icon, fieldVersions } = header;
  return {
    id,
    createdAt,
    updatedAt,
    name,
    icon,
    fieldVersions: { name: fieldVersions.name, icon: fieldVersions.icon },
  };
}

/** Collects the whole record, or the tombstone, of each of `entries`. */
export function buildChangeBatch(
  { header, items, listStores }: ShoppingList,
  entries: OutboxEntry[],
): ChangeBatch {
  function pickValues<Value>(valuesById: Record<string, Value>): Value[] {
    return entries.flatMap(({ recordId }) => valuesById[recordId] ?? []);
  }

  const hasHeader = entries.some((entry) => entry.recordType === "header");
  return {
    header: hasHeader ? getSharedHeader(header) : null,
    items: pickValues(items.records),
    listStores: pickValues(listStores.records),
    itemTombstones: pickValues(items.tombstones),
    listStoreTombstones: pickValues(listStores.tombstones),
  };
}
