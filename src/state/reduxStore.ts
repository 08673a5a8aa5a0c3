import {
  combineSlices,
  configureStore,
  type ListenerMiddlewareInstance,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";

import type { Services } from "@services/types";

import { connectivitySlice } from "./connectivity/connectivitySlice";
import { historySlice } from "./history/historySlice";
import { iCloudSlice } from "./iCloud/iCloudSlice";
import { listsSlice } from "./lists/listsSlice";
import { productsSlice } from "./products/productsSlice";
import { settingsSlice } from "./settings/settingsSlice";
import { sharingSlice } from "./sharing/sharingSlice";
import { storageStatusSlice } from "./storageStatus/storageStatusSlice";
import { storesSlice } from "./stores/storesSlice";
import { toastSlice } from "./toast/toastSlice";

const rootReducer = combineSlices(
  connectivitySlice,
  historySlice,
  iCloudSlice,
  listsSlice,
  productsSlice,
  settingsSlice,
  sharingSlice,
  storageStatusSlice,
  storesSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Return = void> = ThunkAction<
  Return,
  RootState,
  Services,
  UnknownAction
>;
export type AppListeners = ListenerMiddlewareInstance<
  RootState,
  AppDispatch,
  Services
>;
export type ReduxStore = Store<RootState> & { dispatch: AppDispatch };

export function createReduxStore(
  services: Services,
  listeners: AppListeners,
): ReduxStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every item of every list on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
