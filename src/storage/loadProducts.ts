import type { ProductsByBarcode } from "@domain/products/types";

import { PRODUCT_KEY_PREFIX, REJECTED_BARCODES_KEY } from "./keys";
import { readReplaceableValue } from "./readValue";
import { productSchema, rejectedBarcodesSchema } from "./schemas/product";

export type StoredProducts = {
  records: ProductsByBarcode;
  /** The barcodes for which the user chose "Not this product". */
  rejectedBarcodes: string[];
};

/** The next lookup or scan replaces a value that could not be read. */
export async function loadProducts(
  keys: readonly string[],
): Promise<StoredProducts> {
  const productKeys = keys.filter((key) => key.startsWith(PRODUCT_KEY_PREFIX));
  const [products, rejectedBarcodes = []] = await Promise.all([
    Promise.all(
      productKeys.map((key) => readReplaceableValue(key, productSchema)),
    ),
    readReplaceableValue(REJECTED_BARCODES_KEY, rejectedBarcodesSchema),
  ]);
  const entries = products.flatMap((product) =>
    product ? [[product.barcode, product]] : [],
  );
  return { records: Object.fromEntries(entries), rejectedBarcodes };
}
