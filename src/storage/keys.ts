export const LIST_KEY_PREFIX = "punnet:list:";
export const STORES_KEY = "punnet:stores";
export const HISTORY_KEY = "punnet:history";
export const SETTINGS_KEY = "punnet:settings";
export const ICLOUD_LINK_KEY = "punnet:iCloudLink";
export const PRODUCT_KEY_PREFIX = "punnet:product:";
export const REJECTED_BARCODES_KEY = "punnet:rejectedBarcodes";

export function getListKey(listId: string): string {
  return LIST_KEY_PREFIX + listId;
}

export function getProductKey(barcode: string): string {
  return PRODUCT_KEY_PREFIX + barcode;
}

/** Returns the key that keeps the corrupt value found under `key` at time `now`. */
export function getQuarantineKey(key: string, now: number): string {
  return `punnet:quarantine:${now}:${key}`;
}
