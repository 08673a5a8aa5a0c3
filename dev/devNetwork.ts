import NetInfo from "@react-native-community/netinfo";

import { connectivityChanged } from "@state/connectivity/connectivitySlice";
import type { AppThunk } from "@state/reduxStore";

/** The dev panel's offline switch. */
export const offlineSwitch = { isOn: false };

/** Tells a stand-in whether to fail: the switch is on, or the phone or browser has no network. */
export async function isDevOffline(): Promise<boolean> {
  return offlineSwitch.isOn || (await NetInfo.fetch()).isConnected === false;
}

export function setOfflineSwitch(isOn: boolean): AppThunk<Promise<void>> {
  return async (dispatch) => {
    offlineSwitch.isOn = isOn;
    dispatch(connectivityChanged(!(await isDevOffline())));
  };
}
