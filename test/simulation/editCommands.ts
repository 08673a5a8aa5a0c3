import { weakMapMemoize } from "@reduxjs/toolkit";

import type { Item, ItemFields } from "@domain/items/types";
import type { ShoppingList } from "@domain/lists/types";
import { listEntries } from "@domain/records/collection";
import { getSharedHeader } from "@domain/sharing/buildChangeBatch";
import { isAccessRevoked } from "@domain/sharing/membership";
import { addItem } from "@state/items/addItemThunks";
import { deleteItem } from "@state/items/deleteItemThunks";
import { toggleItem, updateItem } from "@state/items/editItemThunks";
import {
  selectItem,
  selectItems,
  selectList,
} from "@state/lists/listSelectors";
import { updateList } from "@state/lists/listThunks";
import type { AppThunk } from "@state/reduxStore";
import {
  selectSortedStores,
  selectStoreIndex,
} from "@state/stores/storeSelectors";
import {
  createStore,
  deleteStore,
  updateStore,
} from "@state/stores/storeThunks";

import type { Command } from "./simulation";

/** Memoised, so that an unchanged header keeps its identity. */
const getStableSharedHeader = weakMapMemoize(getSharedHeader);

export function indexEntries({ header, items }: ShoppingList) {
  return new Map(
    [getStableSharedHeader(header), ...listEntries(items)].map((entry) => [
      entry.id,
      entry,
    ]),
  );
}

function pickElement<Value>(values: Value[], choice: number) {
  return values[choice % values.length];
}

/** Dispatches the edit on the device's clock, and logs each record that it changed. */
function defineEdit(
  createThunk: (listId: string, choice: number) => AppThunk<unknown>,
): Command {
  return ({ listId, edits, runOnDeviceClock }, device, choice) => {
    const list = selectList(device.state, listId);
    if (!list || isAccessRevoked(list)) return;
    runOnDeviceClock(device, () =>
      device.dispatch(createThunk(listId, choice)),
    );

    const seenEntries = indexEntries(list);
    for (const [id, entry] of indexEntries(selectList(device.state, listId)!)) {
      if (entry !== seenEntries.get(id))
        edits.push({ device, time: Date.now(), entry, isDurable: true });
    }
  };
}

function defineItemEdit(
  createThunk: (item: Item, choice: number) => AppThunk<unknown>,
) {
  return defineEdit((listId, choice) => (dispatch, getState) => {
    const item = pickElement(selectItems(getState(), listId), choice);
    if (item) dispatch(createThunk(item, choice));
  });
}

function defineStoreEdit(
  createThunk: (storeId: string, choice: number) => AppThunk<unknown>,
) {
  return defineEdit((_, choice) => (dispatch, getState) => {
    const store = pickElement(selectSortedStores(getState()), choice);
    if (store) dispatch(createThunk(store.id, choice));
  });
}

/** Writes `fields`, and checks that they beat the values that their author saw. */
function overwriteFields(item: Item, fields: Partial<ItemFields>): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateItem(item, fields));
    expect(selectItem(getState(), item)).toMatchObject(fields);
  };
}

export const EDIT_COMMANDS = {
  addItem: defineEdit((listId, choice) =>
    addItem(listId, { name: `Item ${choice % 8}` }),
  ),
  renameList: defineEdit((listId, choice) =>
    updateList(listId, { name: `List ${choice}` }),
  ),
  toggleItem: defineItemEdit(toggleItem),
  deleteItem: defineItemEdit(deleteItem),
  editNote: defineItemEdit((item, choice) =>
    overwriteFields(item, { note: `Note ${choice}` }),
  ),
  editQuantity: defineItemEdit((item, choice) =>
    overwriteFields(item, { quantity: choice + 1 }),
  ),
  assignStore: defineItemEdit((item, choice) => (dispatch, getState) => {
    const { stores } = selectStoreIndex(getState(), item.listId);
    dispatch(
      overwriteFields(item, {
        storeId: pickElement(stores, choice)?.id ?? null,
      }),
    );
  }),
  createStore: defineEdit((_, choice) =>
    createStore({ name: `Store ${choice}` }),
  ),
  renameStore: defineStoreEdit((storeId, choice) =>
    updateStore(storeId, { name: `Store ${choice}` }),
  ),
  deleteStore: defineStoreEdit(deleteStore),
};
