import { useEffect } from "react";

import type { LookupCodes } from "@domain/barcodes/types";
import type { LookupResult } from "@domain/products/types";
import { selectIsOnline } from "@state/connectivity/connectivitySlice";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { lookUpProduct } from "@state/products/lookupThunks";
import {
  selectIsLookingUp,
  selectProduct,
} from "@state/products/productSelectors";

export type ProductLookup =
  LookupResult | { lookupState: "loading"; details?: undefined };

/** Looks the product up on mount and on reconnecting. Cached details are returned at once, also while they are refreshed. */
export function useProductLookup({ barcode, fallbackBarcode }: LookupCodes): {
  lookup: ProductLookup;
  retryLookup: () => void;
} {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const product = useAppSelector((state) => selectProduct(state, barcode));
  const isLookingUp = useAppSelector((state) =>
    selectIsLookingUp(state, barcode),
  );

  useEffect(() => {
    void dispatch(lookUpProduct({ barcode, fallbackBarcode }));
  }, [barcode, dispatch, fallbackBarcode, isOnline]);

  const isLoading = !product || (isLookingUp && !product.details);
  return {
    lookup: isLoading ? { lookupState: "loading" } : product,
    retryLookup: () => dispatch(lookUpProduct({ barcode, fallbackBarcode })),
  };
}
