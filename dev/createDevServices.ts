import { Platform } from "react-native";

import { nativePlatformDialogs } from "@services/platformDialogs/nativePlatformDialogs";
import { createHttpProductFetcher } from "@services/productFetcher/httpProductFetcher";
import type { Services } from "@services/types";

import { browserPlatformDialogs } from "./browser/browserPlatformDialogs";
import { createCannedProductFetcher } from "./products/cannedProductFetcher";

export function createDevServices(): Services {
  return {
    platformDialogs:
      Platform.OS === "web" ? browserPlatformDialogs : nativePlatformDialogs,
    productFetcher: createCannedProductFetcher(
      createHttpProductFetcher("development build"),
    ),
  };
}
