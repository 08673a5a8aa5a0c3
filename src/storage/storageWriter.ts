import AsyncStorage from "@react-native-async-storage/async-storage";

import { encodeValue } from "./envelope";

export const WRITE_RETRY_DELAY_MS = 2000;

type StorageWriterOptions = {
  /** Keys whose stored values must never be overwritten. */
  readOnlyKeys: string[];
  onFailureChange: (hasFailedWrite: boolean) => void;
};

export type StorageWriter = {
  /**
   * Saves `value` under `key`, or removes `key` when `value` is undefined.
   * This write and every later one to `key` wait until `precedingKey` is saved.
   */
  writeValue: (key: string, value: unknown, precedingKey?: string) => void;
  /** Resolves once `key`, or every key when it is omitted, has no unsaved value. */
  waitUntilSaved: (key?: string) => Promise<void>;
  isReadOnly: (key: string) => boolean;
  stopWriting: () => void;
};

/** Serialises and coalesces the writes to each key, and retries a failed write until it succeeds. */
export function createStorageWriter({
  readOnlyKeys,
  onFailureChange,
}: StorageWriterOptions): StorageWriter {
  const unsavedValues = new Map<string, unknown>();
  const activeWrites = new Map<string, Promise<void>>();
  /** Resolves once the key's last write that waits for another key has started. */
  const blockedWrites = new Map<string, Promise<void>>();
  const failedKeys = new Set<string>();
  let isStopped = false;

  async function saveLatestValue(key: string): Promise<void> {
    const value = unsavedValues.get(key);
    if (value === undefined) await AsyncStorage.removeItem(key);
    else await AsyncStorage.setItem(key, encodeValue(value));
    if (unsavedValues.get(key) === value) unsavedValues.delete(key);
  }

  async function drainKey(key: string): Promise<void> {
    // Yielding once turns all changes of one synchronous edit into one write.
    await Promise.resolve();
    while (unsavedValues.has(key) && !isStopped) {
      try {
        await saveLatestValue(key);
        if (failedKeys.delete(key)) onFailureChange(failedKeys.size > 0);
      } catch {
        failedKeys.add(key);
        onFailureChange(true);
        await new Promise((resolve) =>
          setTimeout(resolve, WRITE_RETRY_DELAY_MS),
        );
      }
    }
    activeWrites.delete(key);
  }

  function startWrite(key: string, value: unknown): void {
    unsavedValues.set(key, value);
    if (!activeWrites.has(key)) activeWrites.set(key, drainKey(key));
  }

  async function waitForKey(key: string): Promise<void> {
    await blockedWrites.get(key);
    await activeWrites.get(key);
  }

  function blockWrite(
    key: string,
    value: unknown,
    precedingKey?: string,
  ): void {
    const write = Promise.all([
      blockedWrites.get(key),
      precedingKey && waitForKey(precedingKey),
    ]).then(() => {
      if (blockedWrites.get(key) === write) blockedWrites.delete(key);
      startWrite(key, value);
    });
    blockedWrites.set(key, write);
  }

  const isReadOnly = (key: string): boolean => readOnlyKeys.includes(key);

  return {
    isReadOnly,
    writeValue(key, value, precedingKey) {
      if (isReadOnly(key)) return;
      if (blockedWrites.has(key) || (precedingKey && precedingKey !== key))
        blockWrite(key, value, precedingKey);
      else startWrite(key, value);
    },
    async waitUntilSaved(key) {
      const keys =
        key === undefined
          ? [...blockedWrites.keys(), ...activeWrites.keys()]
          : [key];
      await Promise.all(keys.map(waitForKey));
    },
    stopWriting() {
      isStopped = true;
    },
  };
}
