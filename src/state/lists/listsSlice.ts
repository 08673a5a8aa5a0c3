import {
  createAction,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";

import type { ShoppingList } from "@domain/lists/types";
import { createCollection } from "@domain/records/collection";
import type { Tombstone } from "@domain/records/types";

import { storageLoaded } from "../storageStatus/storageStatusSlice";

export const listsSlice = createSlice({
  name: "lists",
  initialState: createCollection<ShoppingList>(),
  reducers: {
    listChanged(state, { payload: list }: PayloadAction<ShoppingList>) {
      state.records[list.header.id] = list;
    },
    listDeleted(state, { payload: tombstone }: PayloadAction<Tombstone>) {
      delete state.records[tombstone.id];
      state.tombstones[tombstone.id] = tombstone;
    },
    /** Drops a participant's copy. It leaves no tombstone, so the user can join again. */
    listRemoved(state, { payload: listId }: PayloadAction<string>) {
      delete state.records[listId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(storageLoaded, (_, { payload }) => payload.lists),
});

export const { listChanged, listDeleted, listRemoved } = listsSlice.actions;

/** Makes storage save the lists that change in this tick in that order, so that a moved item is always on one of them. */
export const itemTransferStarted = createAction("lists/itemTransferStarted");
