import { isTombstone } from "../records/tombstone";
import type { ListChanges, OutboxEntry } from "./types";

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
