import type { Item } from "@domain/items/types";
import type { PastedItem } from "@domain/listText/types";
import type { Result } from "@domain/result";
import { findStoreByName } from "@domain/stores/store";

import type { AppThunk } from "../reduxStore";
import { selectStoreIndex } from "../stores/storeSelectors";
import { createStore } from "../stores/storeThunks";
import { addItems, type ItemInput } from "./addItemsThunk";

/** Adds `items` and creates the stores that they name, with one Undo. */
export function addPastedItems(
  listId: string,
  items: PastedItem[],
): AppThunk<Result<Item[]>> {
  return (dispatch, getState) => {
    const inputs: ItemInput[] = [];
    const createdStoreIds: string[] = [];
    for (const { name, amount, note, storeName, isDone } of items) {
      const { stores } = selectStoreIndex(getState(), listId);
      let storeId = findStoreByName(stores, storeName)?.id;
      if (storeName !== null && storeId === undefined) {
        const store = dispatch(createStore({ name: storeName }));
        if (!store.ok) return store;
        storeId = store.value.id;
        createdStoreIds.push(storeId);
      }
      inputs.push({ name, ...amount, note, storeId, checked: isDone });
    }
    return dispatch(addItems(listId, inputs, createdStoreIds));
  };
}
