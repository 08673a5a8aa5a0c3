import type { BackendClient } from "./backendClient/BackendClient";
import type { CredentialStorage } from "./credentialStorage/CredentialStorage";
import type { IdentityProvider } from "./identityProvider/IdentityProvider";
import type { PlatformDialogs } from "./platformDialogs/PlatformDialogs";
import type { ProductFetcher } from "./productFetcher/ProductFetcher";
import type { SyncStore } from "./syncStore/SyncStore";
import type { WidgetPublisher } from "./widgets/WidgetPublisher";

/** The roles that each entry point fills: index.ts with real adapters, dev/ and test/ with stand-ins. */
export type Services = {
  backendClient: BackendClient;
  credentialStorage: CredentialStorage;
  identityProvider: IdentityProvider;
  platformDialogs: PlatformDialogs;
  productFetcher: ProductFetcher;
  syncStore: SyncStore;
  widgetPublisher: WidgetPublisher;
};
