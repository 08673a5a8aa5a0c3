import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type Collection, createCollection } from "@domain/records/collection";
import type { Store } from "@domain/stores/types";

import { storageLoaded } from "../storageStatus/storageStatusSlice";

export const storesSlice = createSlice({
  name: "stores",
  initialState: createCollection<Store>(),
  reducers: {
    storesChanged: (_, { payload }: PayloadAction<Collection<Store>>) =>
      payload,
  },
  extraReducers: (builder) =>
    builder.addCase(
      storageLoaded,
      (state, { payload }) => payload.stores ?? state,
    ),
});

export const { storesChanged } = storesSlice.actions;
