import type { PlatformDialogs } from "./platformDialogs/PlatformDialogs";
import type { ProductFetcher } from "./productFetcher/ProductFetcher";

/** The roles that each entry point fills: index.ts with real adapters, dev/ and test/ with stand-ins. */
export type Services = {
  platformDialogs: PlatformDialogs;
  productFetcher: ProductFetcher;
};
