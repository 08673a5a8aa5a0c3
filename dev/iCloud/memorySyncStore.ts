import { randomUUID } from "expo-crypto";

import {
  QuotaExceededError,
  type SyncStore,
  type SyncStoreEvent,
} from "@services/syncStore/SyncStore";

import { TEST_ACCOUNTS, type TestAccountName } from "../sharing/testAccounts";
import type { MemoryCloud } from "./memoryCloud";

export type MemorySyncStore = SyncStore & {
  cloud: MemoryCloud;
  emitEvent: (event: SyncStoreEvent) => void;
  /** While disconnected, reads and writes reach only the device's cache. */
  setConnected: (isConnected: boolean) => void;
  /** Discards the cache, with its unsent writes, as iOS does. */
  switchAccount: (accountName: TestAccountName) => void;
};

/** Stands in for the iCloud key-value store of one device. */
export function createMemorySyncStore(
  cloud: MemoryCloud,
  initialAccountName: TestAccountName,
): MemorySyncStore {
  const installationId = randomUUID();
  const listeners = new Set<(event: SyncStoreEvent) => void>();
  const unsentKeys = new Set<string>();
  let cachedValues = new Map<string, string>();
  let accountName = initialAccountName;
  let isConnected = true;

  function emitEvent(event: SyncStoreEvent): void {
    for (const listener of listeners) listener(event);
  }

  function handleUpload(changedAccountName: TestAccountName): void {
    if (isConnected && changedAccountName === accountName)
      emitEvent("valuesChanged");
  }
  cloud.subscribers.add(handleUpload);

  function transferValues(): void {
    if (!isConnected) return;
    const cloudValues = cloud.getValues(accountName);
    for (const key of unsentKeys) {
      const text = cachedValues.get(key);
      if (text === undefined) cloudValues.delete(key);
      else cloudValues.set(key, text);
      for (const subscriber of cloud.subscribers)
        if (subscriber !== handleUpload) subscriber(accountName);
    }
    unsentKeys.clear();
    cachedValues = new Map(cloudValues);
  }

  return {
    cloud,
    emitEvent,
    getAccountStatus: async () => TEST_ACCOUNTS[accountName].accountStatus,
    getInstallationId: async () => installationId,
    async readValues() {
      transferValues();
      return Object.fromEntries(cachedValues);
    },
    async writeValue(key, text) {
      const nextValues = new Map(cachedValues).set(key, text);
      if ([...nextValues].flat().join("").length > cloud.maxByteCount)
        throw new QuotaExceededError(key);
      cachedValues = nextValues;
      unsentKeys.add(key);
      transferValues();
    },
    async removeValue(key) {
      cachedValues.delete(key);
      unsentKeys.add(key);
      transferValues();
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      transferValues();
      handleUpload(accountName);
    },
    switchAccount(nextAccountName) {
      accountName = nextAccountName;
      unsentKeys.clear();
      cachedValues = new Map(cloud.getValues(accountName));
      emitEvent("accountChanged");
    },
  };
}
