import { createSelector } from "@reduxjs/toolkit";

import type { LookupCodes } from "@domain/barcodes/types";
import { compressToUpcE } from "@domain/barcodes/upcE";
import type { ShoppingList } from "@domain/lists/types";
import type { Product } from "@domain/products/types";

import type { RootState } from "../reduxStore";

export function selectProduct(
  state: RootState,
  barcode: string | null,
): Product | undefined {
  return barcode === null ? undefined : state.products.records[barcode];
}

export function selectIsLookingUp(state: RootState, barcode: string): boolean {
  return state.products.loadingBarcodes.includes(barcode);
}

export function selectIsProductRejected(
  state: RootState,
  barcode: string,
): boolean {
  return state.products.rejectedBarcodes.includes(barcode);
}

/** A `barcode` that is not in the cache, such as a partner's, may have been printed as UPC-E. */
export function selectLookupCodes(
  state: RootState,
  barcode: string,
): LookupCodes {
  return (
    selectProduct(state, barcode) ?? {
      barcode,
      fallbackBarcode: compressToUpcE(barcode) ?? null,
    }
  );
}

/** The server accepts any text as `productId`, and only digits can be looked up. */
const selectLinkedItemsOfList = createSelector(
  [(list: ShoppingList) => list.items.records],
  (itemsById) =>
    Object.values(itemsById).filter(
      ({ productId }) => productId !== null && /^\d+$/.test(productId),
    ),
);

export const selectLinkedItems = createSelector(
  [(state: RootState) => state.lists.records],
  (listsById) =>
    Object.values(listsById).flatMap((list) => selectLinkedItemsOfList(list)),
);

export const selectLinkedBarcodes = createSelector(
  [selectLinkedItems],
  (items) => new Set(items.flatMap((item) => item.productId ?? [])),
);
