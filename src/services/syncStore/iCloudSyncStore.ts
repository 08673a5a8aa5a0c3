import { randomUUID } from "expo-crypto";
import { getItemAsync, setItemAsync } from "expo-secure-store";
import { Platform } from "react-native";
import {
  CloudKVChangeReason,
  type CloudKVExternalChangeEvent,
  CloudKVStorage,
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
} from "react-native-cloud-storage";

import { KEYCHAIN_OPTIONS } from "../keychainOptions";
import {
  QuotaExceededError,
  type SyncStore,
  type SyncStoreEvent,
} from "./SyncStore";

const INSTALLATION_ID_KEY = "punnet.installationId";

const EVENTS_BY_REASON: Record<CloudKVChangeReason, SyncStoreEvent> = {
  [CloudKVChangeReason.ServerChange]: "valuesChanged",
  [CloudKVChangeReason.InitialSync]: "valuesChanged",
  [CloudKVChangeReason.AccountChange]: "accountChanged",
  [CloudKVChangeReason.QuotaViolation]: "quotaExceeded",
};

/** On Android the library would use Google Drive. */
const isSupported = (): boolean => Platform.OS === "ios";

export const iCloudSyncStore: SyncStore = {
  async getAccountStatus() {
    if (!isSupported()) return "unsupported";
    // This reads `ubiquityIdentityToken`, which requires the container in app.config.ts.
    return (await CloudStorage.isCloudAvailable()) ? "signedIn" : "signedOut";
  },

  async getInstallationId() {
    const storedId = await getItemAsync(INSTALLATION_ID_KEY, KEYCHAIN_OPTIONS);
    if (storedId !== null) return storedId;
    const installationId = randomUUID();
    await setItemAsync(INSTALLATION_ID_KEY, installationId, KEYCHAIN_OPTIONS);
    return installationId;
  },

  async readValues() {
    await CloudKVStorage.sync();
    return CloudKVStorage.getAllItems();
  },

  async writeValue(key, text) {
    try {
      await CloudKVStorage.setItem(key, text);
    } catch (error) {
      const isQuotaError =
        error instanceof CloudStorageError &&
        error.code === CloudStorageErrorCode.KV_QUOTA_EXCEEDED;
      throw isQuotaError ? new QuotaExceededError(key) : error;
    }
    // Until this call, the value is only in the app's memory.
    await CloudKVStorage.sync();
  },

  removeValue: (key) => CloudKVStorage.removeItem(key),

  addListener(listener) {
    if (!isSupported()) return () => {};
    const cloudStorage = CloudStorage.getDefaultInstance();
    const handleChange = ({ reason }: CloudKVExternalChangeEvent): void =>
      listener(EVENTS_BY_REASON[reason]);
    const handleIdentityChange = (): void => listener("accountChanged");

    CloudKVStorage.subscribeToExternalChanges(handleChange);
    cloudStorage.subscribeToCloudAvailability(handleIdentityChange);
    return () => {
      CloudKVStorage.unsubscribeFromExternalChanges(handleChange);
      cloudStorage.unsubscribeFromCloudAvailability(handleIdentityChange);
    };
  },
};
