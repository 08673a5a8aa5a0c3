import { Platform } from "react-native";
import { CloudStorage } from "react-native-cloud-storage";

import type { SyncStore } from "./SyncStore";

export const iCloudSyncStore: SyncStore = {
  async getAccountStatus() {
    // On Android the library would answer for Google Drive.
    if (Platform.OS !== "ios") return "unsupported";
    return (await CloudStorage.isCloudAvailable()) ? "signedIn" : "signedOut";
  },
};
