import AsyncStorage from "@react-native-async-storage/async-storage";

import type { AccountStatus } from "@services/syncStore/SyncStore";
import type { Services } from "@services/types";

export const TEST_ACCOUNTS = {
  alex: { label: "Alex", accountStatus: "signedIn" },
  sam: { label: "Sam", accountStatus: "signedIn" },
  noor: { label: "Noor", accountStatus: "signedIn" },
  none: { label: "an iPhone signed out of iCloud", accountStatus: "signedOut" },
  android: { label: "an Android phone", accountStatus: "unsupported" },
} satisfies Record<string, { label: string; accountStatus: AccountStatus }>;

export type TestAccountName = keyof typeof TEST_ACCOUNTS;

export function isTestAccountName(name: unknown): name is TestAccountName {
  return typeof name === "string" && Object.hasOwn(TEST_ACCOUNTS, name);
}

export const TEST_ACCOUNT_NAMES =
  Object.keys(TEST_ACCOUNTS).filter(isTestAccountName);

/** Stands in for Sign in with Apple and the keychain. The server's dev entry accepts the identity token. */
export function createTestAccountServices(
  getAccountName: () => Promise<TestAccountName>,
): Pick<Services, "credentialStorage" | "identityProvider"> {
  const getCredentialsKey = async (): Promise<string> =>
    `punnet-dev:credentials:${await getAccountName()}`;
  return {
    credentialStorage: {
      readCredentials: async () =>
        AsyncStorage.getItem(await getCredentialsKey()),
      writeCredentials: async (text) =>
        AsyncStorage.setItem(await getCredentialsKey(), text),
      deleteCredentials: async () =>
        AsyncStorage.removeItem(await getCredentialsKey()),
    },
    identityProvider: {
      requestIdentityToken: async (nonce) =>
        `test:${await getAccountName()}:${nonce}`,
    },
  };
}
