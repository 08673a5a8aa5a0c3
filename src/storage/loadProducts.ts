import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";

import type { ProductsByBarcode } from "@domain/products/types";

import { decodeValue } from "./envelope";
import { PRODUCT_KEY_PREFIX, REJECTED_BARCODES_KEY } from "./keys";
import { productSchema, rejectedBarcodesSchema } from "./schemas/product";

export type StoredProducts = {
  records: ProductsByBarcode;
  /** The barcodes for which the user chose "Not this product". */
  rejectedBarcodes: string[];
};

/** Treats a damaged or unreadable value as absent: the next lookup or scan replaces it. */
async function readReplaceableValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(key).catch(() => null);
  if (text === null) return undefined;
  const decoded = decodeValue(text, schema);
  return decoded.status === "valid" ? decoded.value : undefined;
}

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
