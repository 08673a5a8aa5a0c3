import { openSettings } from "expo-linking";
import { Share } from "react-native";

import type { PlatformDialogs } from "./PlatformDialogs";

export const nativePlatformDialogs: PlatformDialogs = {
  openSettings,
  async shareText(message) {
    await Share.share({ message });
  },
};
