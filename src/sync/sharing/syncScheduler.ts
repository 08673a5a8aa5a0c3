import { BackendError } from "@api/backend/BackendError";
import { hasUnsentChanges } from "@domain/sharing/membership";
import { selectIsOnline } from "@state/connectivity/connectivitySlice";
import { selectStoredList } from "@state/lists/listSelectors";
import {
  listsConfirmed,
  reachabilityChanged,
  selectIsSignedOut,
} from "@state/sharing/sharingSlice";

import { createRetryTimer, type RetryTimer } from "../backoff";
import type { SharingContext } from "./sessionClient";
import { syncList } from "./syncList";

/** Each sync resolves to whether it succeeded. A failed one is retried with backoff. */
export type SyncScheduler = {
  /** Runs `task` after the earlier tasks of `listId`. */
  enqueueTask: <Value>(
    listId: string,
    task: () => Promise<Value>,
  ) => Promise<Value>;
  requestSync: (listId: string) => Promise<boolean>;
  /** Syncs `listId` unless it is at `serverCursor` and has nothing to send. */
  syncIfStale: (listId: string, serverCursor?: string) => Promise<boolean>;
  syncAllLists: () => Promise<boolean>;
  cancelRetries: () => void;
};

type ListQueue = {
  lastTask: Promise<unknown>;
  /** A sync that has not started, and so also serves later requests. */
  waitingSync?: Promise<boolean>;
  retryTimer: RetryTimer;
};

export function createSyncScheduler(context: SharingContext): SyncScheduler {
  const { client, dispatch, getState, signal } = context;
  const queuesByListId = new Map<string, ListQueue>();
  const summaryRetryTimer = createRetryTimer();

  function getQueue(listId: string): ListQueue {
    const queue = queuesByListId.get(listId) ?? {
      lastTask: Promise.resolve(),
      retryTimer: createRetryTimer(),
    };
    queuesByListId.set(listId, queue);
    return queue;
  }

  const enqueueTask: SyncScheduler["enqueueTask"] = (listId, task) => {
    const queue = getQueue(listId);
    const result = queue.lastTask.then(task);
    queue.lastTask = Promise.allSettled([result]);
    return result;
  };

  function handleSuccess(retryTimer: RetryTimer): true {
    retryTimer.resetBackoff();
    dispatch(reachabilityChanged(true));
    return true;
  }

  function handleFailure(
    error: unknown,
    retryTimer: RetryTimer,
    retry: () => void,
  ): false {
    if (!(error instanceof BackendError)) console.warn("Sync failed", error);
    // Coming online and signing in each start a sync of their own.
    if (
      signal.aborted ||
      !selectIsOnline(getState()) ||
      selectIsSignedOut(getState())
    )
      return false;
    dispatch(reachabilityChanged(false));
    retryTimer.scheduleRetry(retry);
    return false;
  }

  function requestSync(listId: string): Promise<boolean> {
    const queue = getQueue(listId);
    queue.waitingSync ??= enqueueTask(listId, () => {
      queue.waitingSync = undefined;
      return syncList(context, listId).then(
        () => handleSuccess(queue.retryTimer),
        (error) =>
          handleFailure(error, queue.retryTimer, () => requestSync(listId)),
      );
    });
    return queue.waitingSync;
  }

  async function syncIfStale(
    listId: string,
    serverCursor?: string,
  ): Promise<boolean> {
    // The running task may reach `serverCursor`, as it does for the event of its own upload.
    await getQueue(listId).lastTask;
    const list = selectStoredList(getState(), listId);
    const isCurrent =
      list !== undefined &&
      list.cursor === serverCursor &&
      !hasUnsentChanges(list);
    return isCurrent || requestSync(listId);
  }

  /**
   * The summaries may predate a share, join, stop or leave that has since
   * finished. So they only select the lists to sync, and each list's own
   * request, in its queue, sets `isShared` and `role`.
   */
  async function syncAllLists(): Promise<boolean> {
    const cursorsByListId = new Map<string, string | undefined>();
    try {
      const { lists } = await client.sendRequest((backend, token) =>
        backend.getLists(token),
      );
      for (const { header, isShared } of Object.values(
        getState().lists.records,
      ))
        if (isShared) cursorsByListId.set(header.id, undefined);
      for (const { listId, cursor } of lists)
        cursorsByListId.set(listId, cursor);
      handleSuccess(summaryRetryTimer);
    } catch (error) {
      return handleFailure(error, summaryRetryTimer, syncAllLists);
    }

    const results = await Promise.all(
      Array.from(cursorsByListId, ([listId, cursor]) =>
        syncIfStale(listId, cursor),
      ),
    );
    const isComplete = results.every(Boolean);
    if (isComplete) dispatch(listsConfirmed(Date.now()));
    return isComplete;
  }

  function cancelRetries(): void {
    summaryRetryTimer.resetBackoff();
    queuesByListId.forEach((queue) => queue.retryTimer.resetBackoff());
  }

  return { enqueueTask, requestSync, syncIfStale, syncAllLists, cancelRetries };
}
