import { hasErrorCode } from "@api/backend/BackendError";
import { createFailure, createSuccess, type Result } from "@domain/result";
import { getSharedHeader } from "@domain/sharing/buildChangeBatch";
import { omitParticipant } from "@domain/sharing/membership";
import { selectList } from "@state/lists/listSelectors";
import { LIST_DELETED_MESSAGE, transformList } from "@state/lists/listThunks";
import { applyMembership } from "@state/sharing/serverResponseThunks";
import { getListKey } from "@storage/keys";

import { NOT_SHARED_MESSAGE, runCommand } from "./runCommand";
import type { SharingContext } from "./sessionClient";
import { syncList, unshareList } from "./syncList";
import type { SyncScheduler } from "./syncScheduler";

const MAX_STOP_ATTEMPT_COUNT = 5;

export type OwnerCommands = {
  /** Shares the list if it is private, and returns a link once the server has all of it. */
  createInvitationUrl: (listId: string) => Promise<Result<string>>;
  removeParticipant: (listId: string, userId: string) => Promise<Result<void>>;
  stopSharing: (listId: string) => Promise<Result<void>>;
};

export function createOwnerCommands(
  context: SharingContext,
  scheduler: SyncScheduler,
): OwnerCommands {
  const { client, dispatch, getState, storage } = context;

  async function enqueueCommand<Value>(
    listId: string,
    command: () => Promise<Result<Value>>,
  ): Promise<Result<Value>> {
    const result = await runCommand(() =>
      scheduler.enqueueTask(listId, command),
    );
    // The request may have taken effect although its reply was lost.
    if (!result.ok) void scheduler.requestSync(listId);
    return result;
  }

  async function shareList(
    listId: string,
    create: boolean,
  ): Promise<Result<string>> {
    const list = selectList(getState(), listId);
    if (!list) return createFailure(LIST_DELETED_MESSAGE);

    const header = getSharedHeader(list.header);
    try {
      const { url } = await client.sendRequest((backend, token) =>
        backend.shareList(token, { create, header }),
      );
      dispatch(applyMembership(header, "owner"));
      await syncList(context, listId);
      return selectList(getState(), listId)?.isShared
        ? createSuccess(url)
        : createFailure(NOT_SHARED_MESSAGE);
    } catch (error) {
      if (!create || !hasErrorCode(error, "list_not_shared")) throw error;
      return createFailure(
        "Another Apple Account shared this list before, and only that account can share it again.",
      );
    }
  }

  /** The server erases its copy, so it accepts the stop only once this device has saved every edit. */
  async function syncAndUnshare(
    listId: string,
    attemptCount = 1,
  ): Promise<Result<void>> {
    await syncList(context, listId);
    await storage.waitUntilSaved(getListKey(listId));
    const cursor = selectList(getState(), listId)?.cursor ?? null;
    try {
      return createSuccess(await unshareList(context, listId, cursor));
    } catch (error) {
      if (
        !hasErrorCode(error, "stale_cursor") ||
        attemptCount === MAX_STOP_ATTEMPT_COUNT
      )
        throw error;
      return syncAndUnshare(listId, attemptCount + 1);
    }
  }

  return {
    createInvitationUrl(listId) {
      // Read before queueing: a sync ahead in the queue may find that the sharing was stopped.
      const isPrivate = !selectList(getState(), listId)?.isShared;
      return enqueueCommand(listId, () => shareList(listId, isPrivate));
    },

    removeParticipant: (listId, userId) =>
      enqueueCommand(listId, async () => {
        await client.sendRequest((backend, token) =>
          backend.removeParticipant(token, listId, userId),
        );
        dispatch(
          transformList(listId, (list) => omitParticipant(list, userId)),
        );
        // The removal has succeeded even if this sync fails: it is then retried.
        void scheduler.requestSync(listId);
        return createSuccess(undefined);
      }),

    stopSharing: (listId) =>
      enqueueCommand(listId, () => syncAndUnshare(listId)),
  };
}
