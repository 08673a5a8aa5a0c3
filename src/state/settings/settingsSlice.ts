import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Allergen } from "@domain/allergens/types";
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
    allergenToggled(state, { payload: allergen }: PayloadAction<Allergen>) {
      const index = state.alertAllergens.indexOf(allergen);
      if (index === -1) state.alertAllergens.push(allergen);
      else state.alertAllergens.splice(index, 1);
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

export const { allergenToggled, listOpened, settingsChanged } =
  settingsSlice.actions;
