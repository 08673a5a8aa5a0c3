import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import {
  getRetryDelay,
  listRecentRequestTimes,
} from "@domain/products/lookupSchedule";
import { isFailedLookup } from "@domain/products/productCache";
import type { Product } from "@domain/products/types";
import type { StoredProducts } from "@storage/loadProducts";

import { connectivityChanged } from "../connectivity/connectivitySlice";
import { storageLoaded } from "../storageStatus/storageStatusSlice";

type ProductsState = StoredProducts & {
  loadingBarcodes: string[];
  requestTimes: number[];
  backoffByBarcode: Record<string, { failureCount: number; retryAt: number }>;
};

const initialState: ProductsState = {
  records: {},
  rejectedBarcodes: [],
  loadingBarcodes: [],
  requestTimes: [],
  backoffByBarcode: {},
};

/** Returns the requests that `product` may have cost, so that the rate limit holds across a restart. */
function estimateRequestTimes({
  lookupState,
  fallbackBarcode,
  fetchedAt,
}: Product): number[] {
  if (lookupState === "pending") return [];
  return fallbackBarcode ? [fetchedAt, fetchedAt] : [fetchedAt];
}

export const productsSlice = createSlice({
  name: "products",
  initialState,
  reducers: {
    lookupStarted(state, { payload: barcode }: PayloadAction<string>) {
      state.loadingBarcodes.push(barcode);
    },
    requestSent(state, { payload: now }: PayloadAction<number>) {
      state.requestTimes = listRecentRequestTimes(
        [...state.requestTimes, now],
        now,
      );
    },
    lookupFinished(state, { payload: product }: PayloadAction<Product>) {
      const { barcode, fetchedAt } = product;
      state.loadingBarcodes = state.loadingBarcodes.filter(
        (other) => other !== barcode,
      );
      if (!isFailedLookup(product)) {
        state.records[barcode] = product;
        delete state.backoffByBarcode[barcode];
        return;
      }

      const failureCount =
        (state.backoffByBarcode[barcode]?.failureCount ?? 0) + 1;
      state.backoffByBarcode[barcode] = {
        failureCount,
        retryAt: fetchedAt + getRetryDelay(failureCount),
      };
      // Expired details stay when their refresh fails.
      if (!state.records[barcode]?.details) state.records[barcode] = product;
    },
    productsEvicted(state, { payload: barcodes }: PayloadAction<string[]>) {
      for (const barcode of barcodes) delete state.records[barcode];
    },
    productRejectionChanged(
      state,
      { payload }: PayloadAction<{ barcode: string; isRejected: boolean }>,
    ) {
      const index = state.rejectedBarcodes.indexOf(payload.barcode);
      if (index !== -1) state.rejectedBarcodes.splice(index, 1);
      if (payload.isRejected) state.rejectedBarcodes.push(payload.barcode);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(storageLoaded, (_, { payload: { products } }) => ({
        ...initialState,
        ...products,
        requestTimes: Object.values(products.records).flatMap(
          estimateRequestTimes,
        ),
      }))
      .addCase(connectivityChanged, (state) => {
        state.backoffByBarcode = {};
      }),
});

export const {
  lookupStarted,
  requestSent,
  lookupFinished,
  productsEvicted,
  productRejectionChanged,
} = productsSlice.actions;
