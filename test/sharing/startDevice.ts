import { weakMapMemoize } from "@reduxjs/toolkit";

import * as backendErrorModule from "@api/backend/BackendError";
import { createMemoryCloud } from "@dev/iCloud/memoryCloud";
import type { TestAccountName } from "@dev/sharing/testAccounts";
import type { AppDispatch } from "@state/reduxStore";

import type { FakeServer } from "../fakes/backend/server";
import type * as DevicePlatform from "./devicePlatform";

const platformsByName = new Map<string, typeof DevicePlatform>();
const stopCallbacks: (() => void)[] = [];

/** The devices of one server also share one iCloud. */
const getCloud = weakMapMemoize((_server: FakeServer) => createMemoryCloud());

/** Loads the app and the native fakes again, which gives `deviceName` its own storage and connectivity. */
function loadPlatform(deviceName: string) {
  if (!platformsByName.has(deviceName)) {
    // `instanceof` must recognise the errors of the one server on every device.
    jest.doMock("@api/backend/BackendError", () => backendErrorModule);
    jest.isolateModules(() => {
      platformsByName.set(deviceName, jest.requireActual("./devicePlatform"));
    });
  }
  return platformsByName.get(deviceName)!;
}

export function stopDevices() {
  stopCallbacks.splice(0).forEach((stopCallback) => stopCallback());
}

afterEach(stopDevices);

/** Starts the real runtime on a freshly installed phone. A second phone of one account needs its own `deviceName`. */
export async function startDevice(
  server: FakeServer,
  accountName: TestAccountName,
  deviceName: string = accountName,
) {
  const platform = loadPlatform(deviceName);
  platform.resetFakeAsyncStorage();
  platform.resetFakeNetInfo();
  const services = platform.createTestServices(
    accountName,
    server,
    getCloud(server),
  );

  const device = {
    runtime: platform.createRuntime(services),
    services,
    network: services.backendClient.network,
    storage: platform.deviceStorage,
    syncStore: services.syncStore,
    setOnline(isOnline: boolean) {
      services.syncStore.setConnected(isOnline);
      platform.setOnline(isOnline);
    },
    switchToCellular: platform.switchToCellular,
    get dispatch(): AppDispatch {
      return this.runtime.reduxStore.dispatch;
    },
    get state() {
      return this.runtime.reduxStore.getState();
    },
    /** Starts a new process on the same storage. */
    async restartApp() {
      device.runtime.stop();
      device.runtime = platform.createRuntime(services);
      await device.runtime.start();
    },
  };
  stopCallbacks.push(() => device.runtime.stop());
  await device.runtime.start();
  return device;
}

export type Device = Awaited<ReturnType<typeof startDevice>>;
