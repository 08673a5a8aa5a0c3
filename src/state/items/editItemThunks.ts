import { editItem } from "@domain/items/item";
import type { Item, ItemFields } from "@domain/items/types";
import { findStoreById } from "@domain/stores/storeIndex";

import { createEditContext } from "../editContext";
import { addToHistory } from "../history/historyThunks";
import { type ItemReference, selectItem } from "../lists/listSelectors";
import { commitListChanges } from "../lists/listThunks";
import type { AppThunk } from "../reduxStore";
import { selectStoreIndex } from "../stores/storeSelectors";
import {
  createAddAgainToast,
  showUndoToast,
  toastShown,
} from "../toast/toastSlice";

/** Writes `fields` over the item's current state. Returns undefined when nothing changed. */
export function updateItem(
  reference: ItemReference,
  fields: Partial<ItemFields>,
): AppThunk<Item | undefined> {
  return (dispatch, getState) => {
    const item = selectItem(getState(), reference);
    if (!item) return undefined;
    const editedItem = editItem(item, fields, dispatch(createEditContext()));
    if (editedItem === item) return undefined;

    dispatch(commitListChanges(item.listId, { items: [editedItem] }));
    return editedItem;
  };
}

/** Saves the fields that the user changed in the editor, and records the result in history. */
export function saveItemEdit(
  openedItem: Item,
  fields: Partial<ItemFields>,
): AppThunk {
  return (dispatch, getState) => {
    if (!selectItem(getState(), openedItem)) {
      dispatch(
        toastShown(
          createAddAgainToast(
            `${openedItem.name} was deleted while you edited it`,
            openedItem.listId,
            [{ ...openedItem, ...fields }],
          ),
        ),
      );
      return;
    }
    const item = dispatch(updateItem(openedItem, fields));
    if (!item) return;

    const store = findStoreById(
      selectStoreIndex(getState(), item.listId),
      item.storeId,
    );
    dispatch(
      addToHistory({
        name: item.name,
        amount: item,
        storeName: store?.name ?? null,
        barcode: item.barcode ?? undefined,
      }),
    );
  };
}

export function toggleItem(reference: ItemReference): AppThunk {
  return (dispatch, getState) => {
    const item = selectItem(getState(), reference);
    if (!item) return;

    const openFields = { checked: false, checkedAt: null };
    if (item.checked) {
      dispatch(updateItem(item, openFields));
      return;
    }

    const checkedItem = dispatch(
      updateItem(item, { checked: true, checkedAt: Date.now() }),
    );
    if (!checkedItem) return;
    dispatch(
      showUndoToast(`${item.name} checked off`, {
        type: "updateItem",
        listId: item.listId,
        item: checkedItem,
        fields: openFields,
      }),
    );
  };
}
