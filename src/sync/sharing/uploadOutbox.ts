import { type BackendErrorCode, hasErrorCode } from "@api/backend/BackendError";
import { MAX_BATCH_SIZE } from "@constants/limits";
import {
  acknowledgeEntries,
  listPendingEntries,
  markEntriesRefused,
} from "@domain/lists/outbox";
import type { OutboxEntry, ShoppingList } from "@domain/lists/types";
import { buildChangeBatch } from "@domain/sharing/buildChangeBatch";
import { selectStoredList } from "@state/lists/listSelectors";
import { transformList } from "@state/lists/listThunks";
import { getListKey } from "@storage/keys";

import { rejectOnNetworkChange } from "./rejectOnNetworkChange";
import type { SharingContext } from "./sessionClient";

/** The errors that a request's records cause, so that repeating the request cannot succeed. */
const REFUSAL_CODES: BackendErrorCode[] = [
  "invalid_request",
  "body_too_large",
  "item_limit_reached",
  "store_limit_reached",
];

async function uploadEntries(
  context: SharingContext,
  savedList: ShoppingList,
  entries: OutboxEntry[],
): Promise<void> {
  const { client, dispatch } = context;
  const listId = savedList.header.id;
  const batch = buildChangeBatch(savedList, entries);
  const singleItem = entries.length === 1 ? batch.items[0] : undefined;
  try {
    await client.sendRequest((backend, token) =>
      rejectOnNetworkChange(
        singleItem
          ? backend.putItem(token, singleItem)
          : backend.uploadChanges(token, listId, batch),
      ),
    );
    dispatch(
      transformList(listId, (list) => acknowledgeEntries(list, entries)),
    );
  } catch (error) {
    if (!hasErrorCode(error, ...REFUSAL_CODES)) throw error;
    if (entries.length === 1) {
      dispatch(
        transformList(listId, (list) => markEntriesRefused(list, entries)),
      );
      return;
    }
    for (const entry of entries)
      await uploadEntries(context, savedList, [entry]);
  }
}

/** Uploads the outbox as it is now, once it is saved: the server never holds an edit that its author could lose. */
export async function uploadOutbox(
  context: SharingContext,
  listId: string,
): Promise<void> {
  const list = selectStoredList(context.getState(), listId);
  const entries = listPendingEntries(list?.outbox ?? []);
  if (!list || entries.length === 0) return;

  await context.storage.waitUntilSaved(getListKey(listId));
  for (let start = 0; start < entries.length; start += MAX_BATCH_SIZE)
    await uploadEntries(
      context,
      list,
      entries.slice(start, start + MAX_BATCH_SIZE),
    );
}
