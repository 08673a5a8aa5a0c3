import { createListenerMiddleware } from "@reduxjs/toolkit";

import type { Services } from "@services/types";
import {
  type AppListeners,
  createReduxStore,
  type ReduxStore,
} from "@state/reduxStore";
import { storageLoadFailed } from "@state/storageStatus/storageStatusSlice";
import { watchConnectivity } from "@sync/connectivity";
import { startPersistence } from "@sync/persistence";
import { startProductQueue } from "@sync/productQueue";

export type Runtime = {
  reduxStore: ReduxStore;
  services: Services;
  /** Loads the stored data and starts the background work, once. A call after a failed load retries it. */
  start: () => Promise<void>;
  /** Ends all background work, as the end of the process does. */
  stop: () => void;
};

export function createRuntime(services: Services): Runtime {
  const listeners: AppListeners = createListenerMiddleware({ extra: services });
  const reduxStore = createReduxStore(services, listeners);
  const stopCallbacks: (() => void)[] = [listeners.clearListeners];
  let startPromise: Promise<void> | undefined;

  async function startBackgroundWork(): Promise<void> {
    const writer = await startPersistence(reduxStore.dispatch, listeners);
    stopCallbacks.push(
      writer.stopWriting,
      watchConnectivity(reduxStore.dispatch),
      startProductQueue(reduxStore, listeners),
    );
  }

  function handleStartError(error: unknown): void {
    console.error("Runtime failed to start", error);
    startPromise = undefined;
    reduxStore.dispatch(storageLoadFailed());
  }

  return {
    reduxStore,
    services,
    start: () =>
      (startPromise ??= startBackgroundWork().catch(handleStartError)),
    stop: () => stopCallbacks.forEach((stopCallback) => stopCallback()),
  };
}
