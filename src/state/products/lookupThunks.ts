import { isNamedByBarcode } from "@domain/barcodes/parseBarcode";
import type { LookupCodes } from "@domain/barcodes/types";
import { editItem } from "@domain/items/item";
import type { Item } from "@domain/items/types";
import { getItemName } from "@domain/products/getItemName";
import {
  getRateLimitDelay,
  MAX_REQUESTS_PER_MINUTE,
} from "@domain/products/lookupSchedule";
import {
  getExpiryTime,
  listEvictableBarcodes,
} from "@domain/products/productCache";
import type { LookupResult, Product } from "@domain/products/types";
import { findStoreById } from "@domain/stores/storeIndex";

import { selectIsOnline } from "../connectivity/connectivitySlice";
import { createEditContext } from "../editContext";
import { addToHistory } from "../history/historyThunks";
import { commitListChanges } from "../lists/listThunks";
import type { AppThunk } from "../reduxStore";
import { selectStoreIndex } from "../stores/storeSelectors";
import {
  selectIsLookingUp,
  selectLinkedBarcodes,
  selectLinkedItems,
  selectProduct,
} from "./productSelectors";
import {
  lookupFinished,
  lookupStarted,
  productsEvicted,
  requestSent,
} from "./productsSlice";

function fetchWithinRateLimit(
  barcode: string,
): AppThunk<Promise<LookupResult>> {
  return async (dispatch, getState, { productFetcher }) => {
    while (selectIsOnline(getState())) {
      const delayMs = getRateLimitDelay(
        getState().products.requestTimes,
        MAX_REQUESTS_PER_MINUTE,
        Date.now(),
      );
      if (delayMs === 0) {
        dispatch(requestSent(Date.now()));
        return productFetcher.fetchProduct(barcode);
      }
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    return { lookupState: "pending" };
  };
}

function replacePlaceholderName(item: Item, name: string): AppThunk {
  return (dispatch, getState) => {
    // With `now` at 0, the version is the lowest that replaces the placeholder,
    // so a name typed on another phone in the meantime wins the merge.
    const context = { ...dispatch(createEditContext()), now: 0 };
    const items = [editItem(item, { name }, context)];
    dispatch(commitListChanges(item.listId, { items }));

    const storeIndex = selectStoreIndex(getState(), item.listId);
    dispatch(
      addToHistory({
        name,
        storeName: findStoreById(storeIndex, item.storeId)?.name,
        barcode: item.barcode ?? undefined,
      }),
    );
  };
}

/** Gives the product's name to its items that are still named by their barcode. */
function renameLinkedItems({ barcode, details }: Product): AppThunk {
  return (dispatch, getState) => {
    if (!details?.name) return;
    for (const item of selectLinkedItems(getState())) {
      if (item.productId === barcode && isNamedByBarcode(item))
        dispatch(replacePlaceholderName(item, getItemName(details.name)));
    }
  };
}

function saveProduct(product: Product): AppThunk {
  return (dispatch, getState) => {
    // Items are written first: if the process ends in between, the lookup is repeated.
    dispatch(renameLinkedItems(product));
    dispatch(lookupFinished(product));

    const retainedBarcodes = new Set([
      product.barcode,
      ...selectLinkedBarcodes(getState()),
    ]);
    dispatch(
      productsEvicted(
        listEvictableBarcodes(getState().products.records, retainedBarcodes),
      ),
    );
  };
}

/** Fetches the product into the cache, unless it is there and unexpired, or already being fetched. */
export function lookUpProduct({
  barcode,
  fallbackBarcode,
}: LookupCodes): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isFresh =
      getExpiryTime(selectProduct(getState(), barcode)) > Date.now();
    if (isFresh || selectIsLookingUp(getState(), barcode)) return;

    dispatch(lookupStarted(barcode));
    let result = await dispatch(fetchWithinRateLimit(barcode));
    if (result.lookupState === "notFound" && fallbackBarcode)
      result = await dispatch(fetchWithinRateLimit(fallbackBarcode));
    dispatch(
      saveProduct({
        ...result,
        barcode,
        fallbackBarcode,
        fetchedAt: Date.now(),
      }),
    );
  };
}
