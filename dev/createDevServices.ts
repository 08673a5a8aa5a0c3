import { Platform } from "react-native";

import { createHttpBackendClient } from "@services/backendClient/httpBackendClient";
import { nativePlatformDialogs } from "@services/platformDialogs/nativePlatformDialogs";
import { createHttpProductFetcher } from "@services/productFetcher/httpProductFetcher";
import type { Services } from "@services/types";

import { browserPlatformDialogs } from "./browser/browserPlatformDialogs";
import { createCannedProductFetcher } from "./products/cannedProductFetcher";
import { getServerUrl, loadAccountName } from "./sharing/devSettings";
import { createTestAccountServices } from "./sharing/testAccounts";

export function createDevServices(): Services {
  const accountName = loadAccountName();
  return {
    ...createTestAccountServices(() => accountName),
    backendClient: createHttpBackendClient(getServerUrl()),
    platformDialogs:
      Platform.OS === "web" ? browserPlatformDialogs : nativePlatformDialogs,
    productFetcher: createCannedProductFetcher(
      createHttpProductFetcher("development build"),
    ),
  };
}
