import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from "expo-secure-store";

/** Background work can read such a value while the phone is locked, and no backup restores it to another device. */
export const KEYCHAIN_OPTIONS = {
  keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};
