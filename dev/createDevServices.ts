import { Platform } from "react-native";

import { nativePlatformDialogs } from "@services/platformDialogs/nativePlatformDialogs";
import type { Services } from "@services/types";

import { browserPlatformDialogs } from "./browser/browserPlatformDialogs";

export function createDevServices(): Services {
  return {
    platformDialogs:
      Platform.OS === "web" ? browserPlatformDialogs : nativePlatformDialogs,
  };
}
