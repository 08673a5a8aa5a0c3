import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { connectivityChanged } from "@state/connectivity/connectivitySlice";
import type { AppDispatch } from "@state/reduxStore";

/** iOS sends no network events to a suspended app, so work that follows a suspension calls this first. */
export async function refreshConnectivity(): Promise<void> {
  await NetInfo.refresh();
}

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
  const appStateSubscription = AppState.addEventListener(
    "change",
    (appState) => {
      if (appState === "active") void refreshConnectivity();
    },
  );
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
