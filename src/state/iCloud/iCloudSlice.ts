import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ICloudLink, ICloudPrompt } from "@domain/iCloud/types";

import { storageLoaded } from "../storageStatus/storageStatusSlice";

export type ICloudStatus =
  | "syncing"
  | "synced"
  | "signedOut"
  | "unsupported"
  | "accountChanged"
  | "quotaExceeded"
  | "newerSchema"
  | "failed";

type ICloudState = {
  /** The only part that is saved. */
  link: ICloudLink;
  status: ICloudStatus;
  statusChangedAt: number;
  /** Whether another device's replica reports shared lists. */
  hasRemoteSharedLists: boolean;
};

const initialState: ICloudState = {
  link: { markerKey: null, dismissedPrompt: null },
  status: "syncing",
  statusChangedAt: 0,
  hasRemoteSharedLists: false,
};

export const iCloudSlice = createSlice({
  name: "iCloud",
  initialState,
  reducers: {
    statusChanged(
      state,
      { payload }: PayloadAction<{ status: ICloudStatus; time: number }>,
    ) {
      state.status = payload.status;
      state.statusChangedAt = payload.time;
      // The next change of account must prompt again.
      if (
        payload.status === "synced" &&
        state.link.dismissedPrompt === "accountChange"
      )
        state.link.dismissedPrompt = null;
    },
    accountLinked(state, { payload: markerKey }: PayloadAction<string>) {
      state.link.markerKey = markerKey;
    },
    remoteSharingChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasRemoteSharedLists = payload;
    },
    promptDismissed(state, { payload }: PayloadAction<ICloudPrompt>) {
      state.link.dismissedPrompt = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(storageLoaded, (state, { payload }) => {
      state.link = payload.iCloudLink ?? state.link;
    }),
});

export const {
  statusChanged,
  accountLinked,
  remoteSharingChanged,
  promptDismissed,
} = iCloudSlice.actions;
