import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

import type { CredentialStorage } from "./CredentialStorage";

const SESSION_KEY = "punnet.session";
// With the default accessibility, background work cannot read the value while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureCredentialStorage: CredentialStorage = {
  readCredentials: () => getItemAsync(SESSION_KEY, OPTIONS),
  writeCredentials: (text) => setItemAsync(SESSION_KEY, text, OPTIONS),
  deleteCredentials: () => deleteItemAsync(SESSION_KEY, OPTIONS),
};
