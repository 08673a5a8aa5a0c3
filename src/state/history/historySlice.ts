import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { History } from "@domain/history/types";

import { storageLoaded } from "../storageStatus/storageStatusSlice";

const initialState: History = { entries: [] };

export const historySlice = createSlice({
  name: "history",
  initialState,
  reducers: {
    historyChanged: (_, { payload }: PayloadAction<History>) => payload,
  },
  extraReducers: (builder) =>
    builder.addCase(
      storageLoaded,
      (state, { payload }) => payload.history ?? state,
    ),
});

export const { historyChanged } = historySlice.actions;
