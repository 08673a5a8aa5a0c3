/** "unsupported" is a phone that has no iCloud. */
export type AccountStatus = "signedIn" | "signedOut" | "unsupported";

/** The user's private cloud storage. */
export type SyncStore = {
  getAccountStatus: () => Promise<AccountStatus>;
};
