/** "unsupported" is a phone that has no iCloud. */
export type AccountStatus = "signedIn" | "signedOut" | "unsupported";

/** "quotaExceeded" reports that a write was discarded after it had resolved. */
export type SyncStoreEvent =
  "valuesChanged" | "accountChanged" | "quotaExceeded";

export class QuotaExceededError extends Error {
  constructor(key: string) {
    super(`Writing key "${key}" would exceed the iCloud quota`);
  }
}

/**
 * The user's private key-value storage. Reads and writes use a cache on the
 * device, so they also work offline, and the system transfers the values.
 */
export type SyncStore = {
  getAccountStatus: () => Promise<AccountStatus>;
  /** Returns an id that no other device has, even one restored from this device's backup. */
  getInstallationId: () => Promise<string>;
  readValues: () => Promise<Record<string, string>>;
  /** Rejects with `QuotaExceededError` when `text` does not fit. */
  writeValue: (key: string, text: string) => Promise<void>;
  removeValue: (key: string) => Promise<void>;
  /** Returns the function that removes `listener`. */
  addListener: (listener: (event: SyncStoreEvent) => void) => () => void;
};
