import type { LookupResult } from "@domain/products/types";

export type ProductFetcher = {
  /** Makes one request for `barcode`. A timeout or network failure resolves as "pending". */
  fetchProduct: (barcode: string) => Promise<LookupResult>;
};
