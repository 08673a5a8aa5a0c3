import { signInAsync } from "expo-apple-authentication";

import type { IdentityProvider } from "./IdentityProvider";

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    "code" in error &&
    error.code === "ERR_REQUEST_CANCELED"
  );
}

/** Requests no scope, so Apple reveals neither a name nor an e-mail address. */
export const appleIdentityProvider: IdentityProvider = {
  async requestIdentityToken(nonce) {
    try {
      return (await signInAsync({ requestedScopes: [], nonce })).identityToken;
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
