import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Settings } from "@domain/settings";

import { listDeleted } from "../lists/listsSlice";
import { storageLoaded } from "../storageStatus/storageStatusSlice";

const initialState: Settings = {
  recentListIds: [],
  appearance: "automatic",
  widgetListId: null,
  alertAllergens: [],
  activeTrip: null,
};

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
    listOpened(state, { payload: listId }: PayloadAction<string>) {
      state.recentListIds = [
        listId,
        ...state.recentListIds.filter((id) => id !== listId),
      ];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(storageLoaded, (state, { payload }) => payload.settings ?? state)
      .addCase(listDeleted, (state, { payload: tombstone }) => {
        state.recentListIds = state.recentListIds.filter(
          (id) => id !== tombstone.id,
        );
      }),
});

export const { listOpened, settingsChanged } = settingsSlice.actions;
