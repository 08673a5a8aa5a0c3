import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import { KEYCHAIN_OPTIONS } from "../keychainOptions";
import type { CredentialStorage } from "./CredentialStorage";

const SESSION_KEY = "punnet.session";

export const secureCredentialStorage: CredentialStorage = {
  readCredentials: () => getItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
  writeCredentials: (text) => setItemAsync(SESSION_KEY, text, KEYCHAIN_OPTIONS),
  deleteCredentials: () => deleteItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
};
