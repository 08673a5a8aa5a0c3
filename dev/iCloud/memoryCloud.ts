import type { TestAccountName } from "../sharing/testAccounts";

export const QUOTA_BYTE_COUNT = 1024 * 1024;

/** Stands in for iCloud's servers. Simulated devices share one. */
export type MemoryCloud = {
  /** The quota of each account. */
  maxByteCount: number;
  getValues: (accountName: TestAccountName) => Map<string, string>;
  /** One per device, called after another device has uploaded to `accountName`. */
  subscribers: Set<(accountName: TestAccountName) => void>;
};

export function createMemoryCloud(): MemoryCloud {
  const valuesByAccount: Record<string, Map<string, string>> = {};
  return {
    maxByteCount: QUOTA_BYTE_COUNT,
    getValues: (accountName) => (valuesByAccount[accountName] ??= new Map()),
    subscribers: new Set(),
  };
}
