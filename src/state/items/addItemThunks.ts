import { getLocales } from "expo-localization";

import { findHistoryEntry } from "@domain/history/history";
import { createItemDraft, getItemFields } from "@domain/items/item";
import { planAddition } from "@domain/items/planAddition";
import type { Item, ItemDraft } from "@domain/items/types";
import { formatAmount } from "@domain/quantity/formatAmount";
import { pickChangedFields } from "@domain/records/editRecord";
import { createFailure, createSuccess, type Result } from "@domain/result";
import { findStoreByName } from "@domain/stores/store";
import { findStoreById } from "@domain/stores/storeIndex";
import { parseItemName } from "@domain/text/parseText";

import { createEditContext } from "../editContext";
import { addToHistory } from "../history/historyThunks";
import { selectList } from "../lists/listSelectors";
import { commitListChanges, LIST_DELETED_MESSAGE } from "../lists/listThunks";
import { selectIsProductRejected } from "../products/productSelectors";
import { productRejectionChanged } from "../products/productsSlice";
import type { AppThunk } from "../reduxStore";
import { selectStoreIndex } from "../stores/storeSelectors";
import { showUndoToast } from "../toast/toastSlice";
import { updateItem } from "./editItemThunks";

/** An omitted `quantity` or `storeId` gives the item the default and leaves the remembered value in history. */
export type ItemInput = Partial<ItemDraft> & { name: string };

function showMergeToast(item: Item, itemBeforeMerge: Item): AppThunk {
  return (dispatch) => {
    const amountText =
      formatAmount(item, getLocales()[0].decimalSeparator ?? ".") || "1";
    dispatch(
      showUndoToast(`${item.name} was on the list. Now ${amountText}.`, {
        type: "updateItem",
        listId: item.listId,
        item,
        fields: pickChangedFields(item, getItemFields(itemBeforeMerge)),
      }),
    );
  };
}

/** Returns the new item, or the open duplicate that the input merged into. */
export function addItem(
  listId: string,
  input: ItemInput,
): AppThunk<Result<Item>> {
  return (dispatch, getState) => {
    const list = selectList(getState(), listId);
    if (!list) return createFailure(LIST_DELETED_MESSAGE);
    const name = parseItemName(input.name);
    if (!name.ok) return name;

    const storeIndex = selectStoreIndex(getState(), listId);
    const draft = createItemDraft({ ...input, name: name.value });
    const addition = planAddition(
      list,
      draft,
      storeIndex,
      dispatch(createEditContext()),
    );
    if (!addition.ok) return addition;

    const { item, itemBeforeMerge, tombstones } = addition.value;
    dispatch(commitListChanges(listId, { items: [...tombstones, item] }));
    if (itemBeforeMerge) dispatch(showMergeToast(item, itemBeforeMerge));

    const storeName = findStoreById(storeIndex, item.storeId)?.name ?? null;
    dispatch(
      addToHistory({
        name: item.name,
        amount: input.quantity === undefined ? undefined : draft,
        storeName: input.storeId === undefined ? undefined : storeName,
        barcode: draft.barcode ?? undefined,
      }),
    );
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
