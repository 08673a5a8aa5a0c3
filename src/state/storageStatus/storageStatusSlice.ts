import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { StoredData } from "@storage/loadStoredData";
import type { ReadFailure } from "@storage/readValue";

type StorageStatusState = {
  loadState: "loading" | "loaded" | "failed";
  /** The failures that the user has not dismissed. */
  readFailures: ReadFailure[];
  hasFailedWrite: boolean;
};

const initialState: StorageStatusState = {
  loadState: "loading",
  readFailures: [],
  hasFailedWrite: false,
};

export const storageStatusSlice = createSlice({
  name: "storageStatus",
  initialState,
  reducers: {
    storageLoaded(state, { payload }: PayloadAction<StoredData>) {
      state.loadState = "loaded";
      state.readFailures = payload.readFailures;
    },
    storageLoadFailed(state) {
      state.loadState = "failed";
    },
    readFailuresDismissed(state) {
      state.readFailures = [];
    },
    writeFailureChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasFailedWrite = payload;
    },
  },
});

export const {
  storageLoaded,
  storageLoadFailed,
  readFailuresDismissed,
  writeFailureChanged,
} = storageStatusSlice.actions;
