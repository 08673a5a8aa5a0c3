export const SYMBOLOGIES = ["ean13", "ean8", "upc_a", "upc_e"] as const;

/** The codes under which Open Food Facts may hold one product. */
export type LookupCodes = {
  /** In the service's normal form. It is the key of the cache and of an item's product link. */
  barcode: string;
  /** The other form of a UPC-E code, which is tried after a miss. */
  fallbackBarcode: string | null;
};

export type Scan = LookupCodes & {
  /** The digits as they were read or typed. */
  digits: string;
};
