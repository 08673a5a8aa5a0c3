import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { EMPTY_HISTORY } from "@domain/history/history";
import type { History } from "@domain/history/types";

import { storageLoaded } from "../storageStatus/storageStatusSlice";

export const historySlice = createSlice({
  name: "history",
  initialState: EMPTY_HISTORY,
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
