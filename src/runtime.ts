import { createListenerMiddleware } from "@reduxjs/toolkit";

import type { Services } from "@services/types";
import {
  type AppListeners,
  createReduxStore,
  type ReduxStore,
} from "@state/reduxStore";
import { storageLoadFailed } from "@state/storageStatus/storageStatusSlice";
import type { StorageWriter } from "@storage/storageWriter";
import { refreshConnectivity, watchConnectivity } from "@sync/connectivity";
import {
  createICloudSync,
  type ICloudCommands,
} from "@sync/iCloud/createICloudSync";
import { startPersistence } from "@sync/persistence";
import { startProductQueue } from "@sync/productQueue";
import {
  createSharing,
  type SharingCommands,
} from "@sync/sharing/createSharing";
import type { SyncDependencies } from "@sync/types";
import { startWidgetUpdates, updateWidgets } from "@sync/widgetUpdates";

export type Runtime = {
  reduxStore: ReduxStore;
  services: Services;
  sharing: SharingCommands;
  iCloud: ICloudCommands;
  /** Loads the stored data and starts the background work, once. A call after a failed load retries it. */
  start: () => Promise<void>;
  /** Starts the runtime, syncs iCloud and every shared list, updates the widgets and saves, with no dialog. Resolves to whether it all succeeded. */
  syncAllData: () => Promise<boolean>;
  /** Ends all background work, as the end of the process does. */
  stop: () => void;
};

export function createRuntime(services: Services): Runtime {
  const listeners: AppListeners = createListenerMiddleware({ extra: services });
  const reduxStore = createReduxStore(services, listeners);
  const abortController = new AbortController();
  const stopCallbacks: (() => void)[] = [
    listeners.clearListeners,
    () => abortController.abort(),
  ];
  let startPromise: Promise<void> | undefined;
  let writer: StorageWriter | undefined;

  const dependencies: SyncDependencies = {
    dispatch: reduxStore.dispatch,
    getState: reduxStore.getState,
    services,
    storage: {
      waitUntilSaved: async (key) => writer?.waitUntilSaved(key),
      isReadOnly: (key) => writer?.isReadOnly(key) ?? true,
    },
    signal: abortController.signal,
  };
  const sharing = createSharing(dependencies);
  const iCloud = createICloudSync(dependencies);

  async function startBackgroundWork(): Promise<void> {
    // The session is read first, so that the first edit has its author.
    await sharing.loadSession();
    writer = await startPersistence(reduxStore.dispatch, listeners);
    stopCallbacks.push(
      writer.stopWriting,
      watchConnectivity(reduxStore.dispatch),
      startProductQueue(reduxStore, listeners),
      sharing.startSync(listeners),
      iCloud.startSync(listeners),
      startWidgetUpdates(
        reduxStore.getState,
        services.widgetPublisher,
        listeners,
      ),
    );
  }

  function handleStartError(error: unknown): void {
    console.error("Runtime failed to start", error);
    startPromise = undefined;
    reduxStore.dispatch(storageLoadFailed());
  }

  function startRuntime(): Promise<void> {
    return (startPromise ??= startBackgroundWork().catch(handleStartError));
  }

  async function syncAllData(): Promise<boolean> {
    await startRuntime();
    if (!writer) return false;
    await refreshConnectivity();
    // The first iCloud sync can add to the outboxes, and the second publishes what the server sent.
    await iCloud.runSync();
    const areListsSynced = await sharing.syncAllLists();
    updateWidgets(reduxStore.getState(), services.widgetPublisher);
    await iCloud.runSync();
    await writer.waitUntilSaved();
    return areListsSynced && reduxStore.getState().iCloud.status !== "failed";
  }

  return {
    reduxStore,
    services,
    sharing: sharing.commands,
    iCloud: iCloud.commands,
    start: startRuntime,
    syncAllData,
    stop: () => stopCallbacks.forEach((stopCallback) => stopCallback()),
  };
}
