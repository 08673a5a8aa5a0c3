import { AppState } from "react-native";

import { listPendingEntries } from "@domain/lists/outbox";
import type { ShoppingList } from "@domain/lists/types";
import { hasUnsentChanges } from "@domain/sharing/membership";
import { selectIsOnline } from "@state/connectivity/connectivitySlice";
import { selectStoredList } from "@state/lists/listSelectors";
import { listChanged, listDeleted } from "@state/lists/listsSlice";
import type { AppListeners, RootState } from "@state/reduxStore";
import { selectIsSignedOut } from "@state/sharing/sharingSlice";
import { retryRefusedChanges } from "@state/sharing/sharingThunks";

import { startLiveUpdates } from "./liveUpdates";
import type { SharingContext } from "./sessionClient";
import type { SyncScheduler } from "./syncScheduler";

function hasNewChanges(
  previous: ShoppingList | undefined,
  current: ShoppingList,
): boolean {
  if (current.isLeaving && !previous?.isLeaving) return true;
  const previousEntries = new Set(previous?.outbox);
  return listPendingEntries(current.outbox).some(
    (entry) => !previousEntries.has(entry),
  );
}

/** Syncs a shared list after it is edited, left or deleted. */
export function watchLocalChanges(
  listeners: AppListeners,
  scheduler: SyncScheduler,
): void {
  listeners.startListening({
    actionCreator: listChanged,
    effect: ({ payload: list }, { getOriginalState }) => {
      const listId = list.header.id;
      if (hasNewChanges(selectStoredList(getOriginalState(), listId), list))
        void scheduler.requestSync(listId);
    },
  });
  listeners.startListening({
    actionCreator: listDeleted,
    effect: ({ payload: { id } }, { getOriginalState }) => {
      if (selectStoredList(getOriginalState(), id)?.isShared)
        void scheduler.requestSync(id);
    },
  });
}

function selectCanConnect(state: RootState): boolean {
  return selectIsOnline(state) && !selectIsSignedOut(state);
}

/** Runs live updates while the app is signed in, online and in the foreground. Returns the function that stops it. */
export function watchConnectionConditions(
  listeners: AppListeners,
  context: SharingContext,
  scheduler: SyncScheduler,
): () => void {
  const { dispatch, getState } = context;
  // iOS's "inactive" state, as under a system dialog, counts as the foreground.
  let isInForeground = AppState.currentState !== "background";
  let stopLiveUpdates: (() => void) | undefined;

  function updateConnection(): void {
    if (!isInForeground || !selectCanConnect(getState())) {
      stopLiveUpdates?.();
      stopLiveUpdates = undefined;
    } else if (!stopLiveUpdates) {
      stopLiveUpdates = startLiveUpdates(context, scheduler);
      for (const listId of Object.keys(getState().lists.records))
        dispatch(retryRefusedChanges(listId));
    }
  }

  /** Retry timers do not run while the app is suspended, so each unsent change gets one more attempt first. */
  function syncUnsentChanges(): void {
    for (const list of Object.values(getState().lists.records))
      if (hasUnsentChanges(list)) void scheduler.requestSync(list.header.id);
  }

  const subscription = AppState.addEventListener("change", (appState) => {
    isInForeground = appState !== "background";
    updateConnection();
    if (!isInForeground) syncUnsentChanges();
  });
  listeners.startListening({
    predicate: (_, current, previous) =>
      selectCanConnect(current) !== selectCanConnect(previous),
    effect: updateConnection,
  });
  updateConnection();

  return () => {
    subscription.remove();
    stopLiveUpdates?.();
  };
}
