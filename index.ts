import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";

import { createHttpBackendClient } from "@services/backendClient/httpBackendClient";
import { secureCredentialStorage } from "@services/credentialStorage/secureCredentialStorage";
import { appleIdentityProvider } from "@services/identityProvider/appleIdentityProvider";
import { nativePlatformDialogs } from "@services/platformDialogs/nativePlatformDialogs";
import { createHttpProductFetcher } from "@services/productFetcher/httpProductFetcher";
import { iCloudSyncStore } from "@services/syncStore/iCloudSyncStore";
import { createNativeWidgetPublisher } from "@services/widgets/nativeWidgetPublisher";

import { App } from "./src/App";
import { registerBackgroundTask } from "./src/backgroundTask";
import { createRuntime } from "./src/runtime";

const runtime = createRuntime({
  // app.config.ts fails a production build that lacks the address.
  backendClient: createHttpBackendClient(process.env.EXPO_PUBLIC_API_URL ?? ""),
  credentialStorage: secureCredentialStorage,
  identityProvider: appleIdentityProvider,
  platformDialogs: nativePlatformDialogs,
  productFetcher: createHttpProductFetcher(
    Constants.expoConfig?.extra?.contact,
  ),
  syncStore: iCloudSyncStore,
  widgetPublisher: createNativeWidgetPublisher(),
});

registerBackgroundTask(runtime);
registerRootComponent(() => createElement(App, { runtime }));
