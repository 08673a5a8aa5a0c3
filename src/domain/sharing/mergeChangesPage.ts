import { mergeListChanges } from "../lists/listChanges";
import { enqueueChanges } from "../lists/outbox";
import type { OutboxEntry, ShoppingList } from "../lists/types";
import { listEntries } from "../records/collection";
import type { EditContext } from "../records/types";
import { findParticipant, overlaySharedHeader } from "./membership";
import type { ChangesPage } from "./types";

function enqueueAllRecords(
  { header, items, listStores, outbox }: ShoppingList,
  changeTag: string,
): OutboxEntry[] {
  return enqueueChanges(
    outbox,
    { header, items: listEntries(items), listStores: listEntries(listStores) },
    changeTag,
  );
}

/**
 * Merges `page` into `list`, and never replaces its content. After a reset the
 * server may lack any local record, so all are enqueued along with the cursor.
 */
export function mergeChangesPage(
  list: ShoppingList,
  page: ChangesPage,
  context: EditContext,
): ShoppingList {
  const mergedList = mergeListChanges(list, {
    header: overlaySharedHeader(list.header, page.header),
    items: [...page.items, ...page.itemTombstones],
    listStores: [...page.listStores, ...page.listStoreTombstones],
  });
  return {
    ...mergedList,
    isShared: true,
    role: findParticipant(page, context.authorId)?.role ?? list.role,
    participants: page.participants,
    outbox: page.isReset ? enqueueAllRecords(list, context.nonce) : list.outbox,
    uploadedRecordIds: page.hasMore ? list.uploadedRecordIds : [],
    cursor: page.cursor,
    fetchedAt: context.now,
  };
}
