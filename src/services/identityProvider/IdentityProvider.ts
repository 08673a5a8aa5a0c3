export type IdentityProvider = {
  /** Shows a system dialog, so only a tap may call it. Resolves to null when the user cancels. */
  requestIdentityToken: (nonce: string) => Promise<string | null>;
};
