import { findEntry } from "@domain/records/collection";
import type { RootState } from "@state/reduxStore";
import { getListKey } from "@storage/keys";
import type { StorageWriter } from "@storage/storageWriter";

type Lists = RootState["lists"];

export type ListSaver = {
  saveChangedLists: (previous: Lists, current: Lists) => void;
  /** Until the end of this tick, each list's write waits for that of the list changed before it. */
  startTransfer: () => void;
};

export function createListSaver(writer: StorageWriter): ListSaver {
  let transfer: { precedingKey?: string } | undefined;
  return {
    saveChangedLists(previous, current) {
      const listIds = Object.keys({
        ...previous.records,
        ...current.records,
        ...current.tombstones,
      });
      for (const listId of listIds) {
        const entry = findEntry(current, listId);
        if (entry === findEntry(previous, listId)) continue;
        const key = getListKey(listId);
        writer.writeValue(key, entry, transfer?.precedingKey);
        if (transfer) transfer.precedingKey = key;
      }
    },
    startTransfer() {
      transfer = {};
      queueMicrotask(() => (transfer = undefined));
    },
  };
}
