import { millisecondsInDay } from "date-fns/constants";

import { MAX_CACHED_PRODUCT_COUNT } from "@constants/limits";

import type { LookupResult, Product, ProductsByBarcode } from "./types";

const TIME_TO_LIVE_MS = {
  found: 30 * millisecondsInDay,
  notFound: millisecondsInDay,
};

export function isFailedLookup({ lookupState }: LookupResult): boolean {
  return lookupState === "pending" || lookupState === "error";
}

/** Returns the time from which `product` needs a lookup: 0 when the service has not answered yet. */
export function getExpiryTime(product: Product | undefined): number {
  return product?.lookupState === "found" || product?.lookupState === "notFound"
    ? product.fetchedAt + TIME_TO_LIVE_MS[product.lookupState]
    : 0;
}

/** Returns the oldest products that exceed the cache's limit and that no item links to. */
export function listEvictableBarcodes(
  products: ProductsByBarcode,
  linkedBarcodes: Set<string>,
): string[] {
  const excessCount = Object.keys(products).length - MAX_CACHED_PRODUCT_COUNT;
  if (excessCount <= 0) return [];
  return Object.values(products)
    .filter(({ barcode }) => !linkedBarcodes.has(barcode))
    .sort((first, second) => first.fetchedAt - second.fetchedAt)
    .slice(0, excessCount)
    .map(({ barcode }) => barcode);
}
