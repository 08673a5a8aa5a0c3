import type { PlatformDialogs } from "./platformDialogs/PlatformDialogs";

/** The roles that each entry point fills: index.ts with real adapters, dev/ and test/ with stand-ins. */
export type Services = {
  platformDialogs: PlatformDialogs;
};
