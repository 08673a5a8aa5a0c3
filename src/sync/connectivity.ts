import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { connectivityChanged } from "@state/connectivity/connectivitySlice";
import type { AppDispatch } from "@state/reduxStore";

/** Dispatches `connectivityChanged` when the phone gains or loses its network. Returns the function that stops it. */
export function watchConnectivity(dispatch: AppDispatch): () => void {
  // The reachability probe would poll a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let wasOnline = true;
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    // `isConnected` is null while the state is unknown.
    const isOnline = isConnected !== false;
    if (isOnline !== wasOnline) dispatch(connectivityChanged(isOnline));
    wasOnline = isOnline;
  });
  // iOS sends no network events to a suspended app.
  const appStateSubscription = AppState.addEventListener(
    "change",
    (appState) => {
      if (appState === "active") void NetInfo.refresh();
    },
  );
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
