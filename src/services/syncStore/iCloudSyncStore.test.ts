import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import { Platform, TurboModuleRegistry } from "react-native";

import type * as AdapterModule from "./iCloudSyncStore";
import { QuotaExceededError } from "./SyncStore";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
}));

const createEventMock = () =>
  jest.fn((_listener: (event: object) => void) => ({ remove: jest.fn() }));

// The library's own JavaScript runs on this stand-in for its native modules.
const nativeValues = new Map<string, string>();
const nativeModule = {
  isCloudAvailable: jest.fn(async () => true),
  onCloudAvailabilityChanged: createEventMock(),
  onKVStoreChangedExternally: createEventMock(),
  kvGetAllItems: async () =>
    Array.from(nativeValues, ([key, value]) => ({ key, value })),
  kvSetItem: async (key: string, value: string) => nativeValues.set(key, value),
  kvRemoveItem: async (key: string) => nativeValues.delete(key),
  kvSync: async () => true,
  getConstants: () => ({}),
};
const getNativeModule = TurboModuleRegistry.get;
jest
  .spyOn(TurboModuleRegistry, "get")
  .mockImplementation((name) =>
    name.startsWith("CloudStorage") ? nativeModule : getNativeModule(name),
  );
const { iCloudSyncStore } =
  jest.requireActual<typeof AdapterModule>("./iCloudSyncStore");

afterEach(() => {
  Platform.OS = "ios";
  nativeValues.clear();
  jest.clearAllMocks();
});

test.each([
  [true, "signedIn"],
  [false, "signedOut"],
])(
  "an availability of %s is the status %s",
  async (isAvailable, expectedStatus) => {
    nativeModule.isCloudAvailable.mockResolvedValueOnce(isAvailable);

    expect(await iCloudSyncStore.getAccountStatus()).toBe(expectedStatus);
  },
);

test("Android is unsupported", async () => {
  Platform.OS = "android";

  expect(await iCloudSyncStore.getAccountStatus()).toBe("unsupported");
});

test("a read returns the values that were written and not removed", async () => {
  await iCloudSyncStore.writeValue("first", "1");
  await iCloudSyncStore.writeValue("second", "2");
  await iCloudSyncStore.removeValue("first");

  expect(await iCloudSyncStore.readValues()).toEqual({ second: "2" });
});

test("the quota covers the values of other devices", async () => {
  nativeValues.set("other", "x".repeat(600_000));
  await iCloudSyncStore.readValues();

  await expect(
    iCloudSyncStore.writeValue("own", "x".repeat(600_000)),
  ).rejects.toThrow(QuotaExceededError);
});

test.each([
  ["server_change", "valuesChanged"],
  ["initial_sync", "valuesChanged"],
  ["account_change", "accountChanged"],
  ["quota_violation", "quotaExceeded"],
])("the reason %s is the event %s", (reason, expectedEvent) => {
  const listener = jest.fn();
  const removeListener = iCloudSyncStore.addListener(listener);

  nativeModule.onKVStoreChangedExternally.mock.lastCall![0]({
    reason,
    changedKeys: [],
  });
  removeListener();

  expect(listener.mock.calls).toEqual([[expectedEvent]]);
});

test("a new installation id is saved where no backup can clone it", async () => {
  const installationId = await iCloudSyncStore.getInstallationId();

  expect(setItemAsync).toHaveBeenCalledWith(
    "punnet.installationId",
    installationId,
    {
      keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});

test("a saved installation id is reused", async () => {
  jest.mocked(getItemAsync).mockResolvedValueOnce("saved");

  expect(await iCloudSyncStore.getInstallationId()).toBe("saved");
});
