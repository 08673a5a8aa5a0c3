import { Platform } from "react-native";

import { createHttpBackendClient } from "@services/backendClient/httpBackendClient";
import { nativePlatformDialogs } from "@services/platformDialogs/nativePlatformDialogs";
import { createHttpProductFetcher } from "@services/productFetcher/httpProductFetcher";
import type { Services } from "@services/types";

import { browserPlatformDialogs } from "./browser/browserPlatformDialogs";
import { createDevSyncStore } from "./iCloud/createDevSyncStore";
import type { MemorySyncStore } from "./iCloud/memorySyncStore";
import { createCannedProductFetcher } from "./products/cannedProductFetcher";
import { getServerUrl, loadAccountName } from "./sharing/devSettings";
import { createTestAccountServices } from "./sharing/testAccounts";
import {
  createMemoryWidgetPublisher,
  type MemoryWidgetPublisher,
} from "./widgets/memoryWidgetPublisher";

export type DevServices = Services & {
  syncStore: MemorySyncStore;
  widgetPublisher: MemoryWidgetPublisher;
};

export function createDevServices(): DevServices {
  const accountName = loadAccountName();
  const widgetPublisher = createMemoryWidgetPublisher();
  void accountName.then((name) => {
    widgetPublisher.hasWidgets = name !== "android";
  });
  return {
    ...createTestAccountServices(() => accountName),
    backendClient: createHttpBackendClient(getServerUrl()),
    platformDialogs:
      Platform.OS === "web" ? browserPlatformDialogs : nativePlatformDialogs,
    productFetcher: createCannedProductFetcher(
      createHttpProductFetcher("development build"),
    ),
    syncStore: createDevSyncStore(accountName),
    widgetPublisher,
  };
}
