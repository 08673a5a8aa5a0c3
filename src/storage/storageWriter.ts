import AsyncStorage from "@react-native-async-storage/async-storage";

import { encodeValue } from "./envelope";

export const WRITE_RETRY_DELAY_MS = 2000;

type StorageWriterOptions = {
  /** Keys whose stored values must never be overwritten. */
  readOnlyKeys: string[];
  onFailureChange: (hasFailedWrite: boolean) => void;
};

export type StorageWriter = {
  /** Saves `value` under `key`, or removes `key` when `value` is undefined. */
  writeValue: (key: string, value: unknown) => void;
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

  const isReadOnly = (key: string): boolean => readOnlyKeys.includes(key);

  return {
    isReadOnly,
    writeValue(key, value) {
      if (isReadOnly(key)) return;
      unsavedValues.set(key, value);
      if (!activeWrites.has(key)) activeWrites.set(key, drainKey(key));
    },
    async waitUntilSaved(key) {
      await (key === undefined
        ? Promise.all(activeWrites.values())
        : activeWrites.get(key));
    },
    stopWriting() {
      isStopped = true;
    },
  };
}
