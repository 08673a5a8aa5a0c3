import { getLocales } from "expo-localization";

import { findHistoryEntries, findHistoryEntry } from "@domain/history/history";
import type { HistoryEntry } from "@domain/history/types";
import type { Item } from "@domain/items/types";
import { formatAmount } from "@domain/quantity/formatAmount";
import type { Amount } from "@domain/quantity/types";
import { createSuccess, type Result } from "@domain/result";
import { findStoreByName } from "@domain/stores/store";

import { selectOpenNameKeys } from "../history/historySelectors";
import { selectIsProductRejected } from "../products/productSelectors";
import { productRejectionChanged } from "../products/productsSlice";
import type { AppThunk, RootState } from "../reduxStore";
import { selectStoreIndex } from "../stores/storeSelectors";
import { showUndoToast } from "../toast/toastSlice";
import { addItems, commitAdditions, type ItemInput } from "./addItemsThunk";
import { updateItem } from "./editItemThunks";

function describeMerge(item: Item): string {
  const amountText =
    formatAmount(item, getLocales()[0].decimalSeparator ?? ".") || "1";
  return `Already on the list: ${item.name}. Now ${amountText}.`;
}

/** Returns the new item, or the open duplicate that the input merged into. */
export function addItem(
  listId: string,
  input: ItemInput,
): AppThunk<Result<Item>> {
  return (dispatch) => {
    const additions = dispatch(commitAdditions(listId, [input]));
    if (!additions.ok) return additions;

    const { createdItems, mergedItems, undoCommand } = additions.value;
    const [item] = [...createdItems, ...mergedItems];
    if (!item) throw new Error(`Adding "${input.name}" produced no item`);
    if (mergedItems.length > 0)
      dispatch(showUndoToast(describeMerge(item), undoCommand));
    return createSuccess(item);
  };
}

function selectRememberedInput(
  state: RootState,
  listId: string,
  entry: HistoryEntry,
  fallbackStoreId: string | undefined,
): ItemInput {
  const { stores } = selectStoreIndex(state, listId);
  const { barcode } = entry;
  const isLinked = barcode !== null && !selectIsProductRejected(state, barcode);
  return {
    name: entry.displayName,
    quantity: entry.lastQuantity,
    unit: entry.lastUnit,
    storeId:
      findStoreByName(stores, entry.lastStoreName)?.id ?? fallbackStoreId,
    barcode,
    productId: isLinked ? barcode : null,
  };
}

/**
 * Adds `name` with its remembered amount, store and product. `fallbackStoreId`
 * applies when it has no store, and `amount` overrides the remembered one.
 */
export function addRememberedItem(
  listId: string,
  name: string,
  fallbackStoreId?: string,
  amount?: Amount,
): AppThunk<Result<Item>> {
  return (dispatch, getState) => {
    const entry = findHistoryEntry(getState().history, name);
    const input = entry
      ? selectRememberedInput(getState(), listId, entry, fallbackStoreId)
      : { name, storeId: fallbackStoreId };
    return dispatch(addItem(listId, { ...input, ...amount }));
  };
}

/** Adds the remembered `names` with one Undo. It skips those that are open, so a double tap adds nothing twice. */
export function addUsualItems(
  listId: string,
  names: string[],
  fallbackStoreId?: string,
): AppThunk<Result<Item[]>> {
  return (dispatch, getState) => {
    const state = getState();
    const openNameKeys = selectOpenNameKeys(state, listId);
    const inputs = [...findHistoryEntries(state.history, names).values()]
      .filter((entry) => !openNameKeys.has(entry.nameKey))
      .map((entry) =>
        selectRememberedInput(state, listId, entry, fallbackStoreId),
      );
    return dispatch(addItems(listId, inputs));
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
