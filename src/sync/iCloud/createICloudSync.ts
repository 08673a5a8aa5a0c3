import { AppState, type AppStateStatus } from "react-native";

import {
  QuotaExceededError,
  type SyncStoreEvent,
} from "@services/syncStore/SyncStore";
import { type ICloudStatus, statusChanged } from "@state/iCloud/iCloudSlice";
import { expireItemTombstones } from "@state/iCloud/replicaThunks";
import type { AppListeners, RootState } from "@state/reduxStore";

import { createRetryTimer } from "../backoff";
import type { SyncDependencies } from "../types";
import { createAccountGuard } from "./accountGuard";
import { createReplicaSync } from "./replicaSync";

/** A sync starts this long after its last trigger, so it delays neither an edit nor the launch. */
export const SYNC_DELAY_MS = 2000;

export type ICloudCommands = {
  /** Merges this device's data with that of the iCloud account that is now signed in. */
  confirmAccountChange: () => void;
};

type ICloudSync = {
  commands: ICloudCommands;
  /** Call it once the stored data is loaded. Returns the function that stops it. */
  startSync: (listeners: AppListeners) => () => void;
  /** Syncs without the delay. Never rejects: the outcome is the status in Redux. */
  runSync: () => Promise<void>;
};

function requiresSync(current: RootState, previous: RootState): boolean {
  return (
    current.lists !== previous.lists ||
    current.stores !== previous.stores ||
    current.history !== previous.history ||
    current.connectivity !== previous.connectivity ||
    current.sharing.sessionStatus !== previous.sharing.sessionStatus
  );
}

export function createICloudSync(dependencies: SyncDependencies): ICloudSync {
  const { dispatch, getState, signal } = dependencies;
  const { syncStore } = dependencies.services;
  const accountGuard = createAccountGuard(dependencies);
  const { syncReplicas, hasIdleReplica } = createReplicaSync(
    dependencies,
    accountGuard,
  );
  const retryTimer = createRetryTimer();
  let delayTimer: ReturnType<typeof setTimeout> | undefined;
  let lastSync = Promise.resolve();

  function setStatus(status: ICloudStatus): void {
    dispatch(statusChanged({ status, time: Date.now() }));
  }

  function handleError(error: unknown): ICloudStatus {
    if (error instanceof QuotaExceededError) return "quotaExceeded";
    console.warn("iCloud sync failed", error);
    if (!signal.aborted) retryTimer.scheduleRetry(runSync);
    return "failed";
  }

  function runSync(): Promise<void> {
    clearTimeout(delayTimer);
    lastSync = lastSync.then(async () => {
      const status = await syncReplicas().catch(handleError);
      if (status !== "failed") retryTimer.resetBackoff();
      setStatus(status);
      // The next launch merges an idle replica again, and only the tombstones keep its deleted items out.
      if (!hasIdleReplica()) dispatch(expireItemTombstones());
    });
    return lastSync;
  }

  function scheduleSync(): void {
    clearTimeout(delayTimer);
    delayTimer = setTimeout(runSync, SYNC_DELAY_MS);
    if (getState().iCloud.status === "synced") setStatus("syncing");
  }

  function handleStoreEvent(event: SyncStoreEvent): void {
    if (event === "accountChanged") accountGuard.setLinkingAllowed(false);
    // The sync whose write was discarded may still be running, and would overwrite the status.
    if (event === "quotaExceeded") void lastSync.then(() => setStatus(event));
    else scheduleSync();
  }

  function handleAppStateChange(appState: AppStateStatus): void {
    // Outside the app, the user can change accounts.
    accountGuard.setLinkingAllowed(false);
    if (appState === "background") void runSync();
    else if (appState === "active") scheduleSync();
  }

  function startSync(listeners: AppListeners): () => void {
    listeners.startListening({
      predicate: (_, current, previous) => requiresSync(current, previous),
      effect: scheduleSync,
    });
    const removeStoreListener = syncStore.addListener(handleStoreEvent);
    const subscription = AppState.addEventListener(
      "change",
      handleAppStateChange,
    );
    void syncStore.getAccountStatus().then((accountStatus) => {
      if (accountStatus !== "signedIn") setStatus(accountStatus);
    });
    scheduleSync();

    return () => {
      removeStoreListener();
      subscription.remove();
      clearTimeout(delayTimer);
      retryTimer.resetBackoff();
    };
  }

  function confirmAccountChange(): void {
    accountGuard.setLinkingAllowed(true);
    setStatus("syncing");
    void runSync();
  }

  return { commands: { confirmAccountChange }, startSync, runSync };
}
