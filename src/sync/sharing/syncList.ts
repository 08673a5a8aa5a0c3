import { hasErrorCode } from "@api/backend/BackendError";
import { selectStoredList } from "@state/lists/listSelectors";
import {
  applyChangesPage,
  applySharingEnd,
} from "@state/sharing/serverResponseThunks";
import { getListKey } from "@storage/keys";

import { rejectOnNetworkChange } from "./rejectOnNetworkChange";
import type { SharingContext } from "./sessionClient";
import { uploadOutbox } from "./uploadOutbox";

/** Fetches and merges every page after the list's cursor. */
async function fetchChanges(
  { client, dispatch, getState }: SharingContext,
  listId: string,
): Promise<{ wasReset: boolean }> {
  let cursor = selectStoredList(getState(), listId)?.cursor ?? null;
  let wasReset = false;
  let hasMore = true;
  while (hasMore) {
    const page = await client.sendRequest((backend, token) =>
      rejectOnNetworkChange(backend.getChanges(token, listId, cursor)),
    );
    dispatch(applyChangesPage(page));
    wasReset ||= page.isReset;
    ({ cursor, hasMore } = page);
  }
  return { wasReset };
}

async function exchangeChanges(
  context: SharingContext,
  listId: string,
): Promise<void> {
  await uploadOutbox(context, listId);
  const { wasReset } = await fetchChanges(context, listId);
  // A reset has enqueued every local record. A deleted list stores no cursor, and would reset forever.
  if (wasReset && selectStoredList(context.getState(), listId))
    await exchangeChanges(context, listId);
}

/** Runs `operation`, and applies the one response that ends a sharing: the server's own `list_not_shared`. */
async function detectSharingEnd(
  { dispatch }: SharingContext,
  listId: string,
  operation: () => Promise<unknown>,
): Promise<void> {
  try {
    await operation();
  } catch (error) {
    if (!hasErrorCode(error, "list_not_shared")) throw error;
    dispatch(applySharingEnd(listId));
  }
}

/** Stops the sharing of an owned list, or leaves another person's. */
export function unshareList(
  context: SharingContext,
  listId: string,
  expectedCursor: string | null,
): Promise<void> {
  return detectSharingEnd(context, listId, async () => {
    await context.client.sendRequest((backend, token) =>
      backend.unshareList(token, listId, expectedCursor),
    );
    context.dispatch(applySharingEnd(listId));
  });
}

/** Reconciles the server and this device for `listId`, whatever its local state. Call it only from the list's queue. */
export async function syncList(
  context: SharingContext,
  listId: string,
): Promise<void> {
  const { getState, storage } = context;
  const listKey = getListKey(listId);
  // A value that could not be read is neither deleted nor left, and may hold unsent edits.
  if (storage.isReadOnly(listKey)) return;

  // Read before the upload, which then includes every edit made before leaving.
  const isLeaving = selectStoredList(getState(), listId)?.isLeaving;
  const isDeleted = (): boolean => listId in getState().lists.tombstones;
  if (!isDeleted())
    await detectSharingEnd(context, listId, () =>
      exchangeChanges(context, listId),
    );
  if (isLeaving || isDeleted()) {
    await storage.waitUntilSaved(listKey);
    await unshareList(context, listId, null);
  }
}
