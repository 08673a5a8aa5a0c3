import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** `isOnline` means that the phone has a network. On a weak signal, requests can still fail. */
export const connectivitySlice = createSlice({
  name: "connectivity",
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { connectivityChanged } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;
