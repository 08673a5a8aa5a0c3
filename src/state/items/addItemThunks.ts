import { getLocales } from "expo-localization";

import { findHistoryEntry } from "@domain/history/history";
import type { Additions } from "@domain/items/planAdditions";
import type { Item } from "@domain/items/types";
import { formatAmount } from "@domain/quantity/formatAmount";
import { createSuccess, type Result } from "@domain/result";
import { findStoreByName } from "@domain/stores/store";

import { selectIsProductRejected } from "../products/productSelectors";
import { productRejectionChanged } from "../products/productsSlice";
import type { AppThunk } from "../reduxStore";
import { selectStoreIndex } from "../stores/storeSelectors";
import { showUndoToast } from "../toast/toastSlice";
import {
  commitAdditions,
  createUnmergeCommand,
  type ItemInput,
} from "./addItemsThunk";
import { updateItem } from "./editItemThunks";

function showMergeToast(merge: Additions["merges"][number]): AppThunk {
  return (dispatch) => {
    const { item } = merge;
    const amountText =
      formatAmount(item, getLocales()[0].decimalSeparator ?? ".") || "1";
    dispatch(
      showUndoToast(
        `${item.name} was on the list. Now ${amountText}.`,
        createUnmergeCommand(merge),
      ),
    );
  };
}

/** Returns the new item, or the open duplicate that the input merged into. */
export function addItem(
  listId: string,
  input: ItemInput,
): AppThunk<Result<Item>> {
  return (dispatch) => {
    const additions = dispatch(commitAdditions(listId, [input]));
    if (!additions.ok) return additions;

    const [merge] = additions.value.merges;
    if (merge) dispatch(showMergeToast(merge));
    const item = merge?.item ?? additions.value.createdItems[0];
    if (!item) throw new Error(`Adding "${input.name}" produced no item`);
    return createSuccess(item);
  };
}

/** Adds `name` with its remembered amount, store and product; `fallbackStoreId` applies when it has no store. */
export function addRememberedItem(
  listId: string,
  name: string,
  fallbackStoreId?: string,
): AppThunk<Result<Item>> {
  return (dispatch, getState) => {
    const entry = findHistoryEntry(getState().history, name);
    if (!entry)
      return dispatch(addItem(listId, { name, storeId: fallbackStoreId }));

    const { stores } = selectStoreIndex(getState(), listId);
    const { barcode } = entry;
    const isLinked =
      barcode !== null && !selectIsProductRejected(getState(), barcode);
    return dispatch(
      addItem(listId, {
        name: entry.displayName,
        quantity: entry.lastQuantity,
        unit: entry.lastUnit,
        storeId:
          findStoreByName(stores, entry.lastStoreName)?.id ?? fallbackStoreId,
        barcode,
        productId: isLinked ? barcode : null,
      }),
    );
  };
}

type ScannedItemInput = {
  name: string;
  storeId: string | null;
  barcode: string;
  /** Whether the user chose "Not this product". The choice is remembered for `barcode`. */
  isRejected: boolean;
};

export function addScannedItem(
  listId: string,
  { isRejected, ...input }: ScannedItemInput,
): AppThunk<Result<Item>> {
  return (dispatch) => {
    const { barcode } = input;
    const productId = isRejected ? null : barcode;
    const item = dispatch(addItem(listId, { ...input, productId }));
    if (!item.ok) return item;

    dispatch(productRejectionChanged({ barcode, isRejected }));
    // A merge keeps the open item's link, which this scan's choice overrides.
    if (item.value.barcode !== barcode) return item;
    return createSuccess(
      dispatch(updateItem(item.value, { productId })) ?? item.value,
    );
  };
}
