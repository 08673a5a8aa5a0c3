import { isTombstone } from "../records/tombstone";
import type { ListChanges, OutboxEntry, ShoppingList } from "./types";

/** Appends one entry per record of `changes`, in place of that record's earlier entry. */
export function enqueueChanges(
  outbox: OutboxEntry[],
  { header, items = [], listStores = [] }: ListChanges,
  changeTag: string,
): OutboxEntry[] {
  const entriesByRecordId = new Map(
    outbox.map((entry) => [entry.recordId, entry]),
  );

  function enqueueRecord(
    recordType: OutboxEntry["recordType"],
    record: { id: string },
  ): void {
    const pendingOp = isTombstone(record) ? "delete" : "upsert";
    entriesByRecordId.delete(record.id);
    entriesByRecordId.set(record.id, {
      recordId: record.id,
      recordType,
      changeTag,
      pendingOp,
    });
  }

  if (header) enqueueRecord("header", header);
  for (const listStore of listStores) enqueueRecord("listStore", listStore);
  for (const item of items) enqueueRecord("item", item);
  return [...entriesByRecordId.values()];
}

export function listPendingEntries(outbox: OutboxEntry[]): OutboxEntry[] {
  return outbox.filter((entry) => !entry.isRefused);
}

/** A record that was edited again since `sentEntries` were read has a new `changeTag`, and does not match. */
function wasSent(entry: OutboxEntry, sentEntries: OutboxEntry[]): boolean {
  return sentEntries.some(
    ({ recordId, changeTag }) =>
      recordId === entry.recordId && changeTag === entry.changeTag,
  );
}

export function acknowledgeEntries(
  list: ShoppingList,
  sentEntries: OutboxEntry[],
): ShoppingList {
  const sentIds = sentEntries.map((entry) => entry.recordId);
  return {
    ...list,
    outbox: list.outbox.filter((entry) => !wasSent(entry, sentEntries)),
    uploadedRecordIds: [...new Set([...list.uploadedRecordIds, ...sentIds])],
  };
}

export function markEntriesRefused(
  list: ShoppingList,
  sentEntries: OutboxEntry[],
): ShoppingList {
  const outbox = list.outbox.map((entry) =>
    wasSent(entry, sentEntries) ? { ...entry, isRefused: true } : entry,
  );
  return { ...list, outbox };
}

export function clearRefusals(list: ShoppingList): ShoppingList {
  if (!list.outbox.some((entry) => entry.isRefused)) return list;
  const outbox = list.outbox.map((entry) => ({ ...entry, isRefused: false }));
  return { ...list, outbox };
}
