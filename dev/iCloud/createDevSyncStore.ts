import { getMarkerKey } from "@sync/iCloud/keys";

import {
  TEST_ACCOUNT_NAMES,
  type TestAccountName,
} from "../sharing/testAccounts";
import { createMemoryCloud } from "./memoryCloud";
import { createMemorySyncStore, type MemorySyncStore } from "./memorySyncStore";

export function createDevSyncStore(
  accountName: Promise<TestAccountName>,
): MemorySyncStore {
  const cloud = createMemoryCloud();
  // A reload empties the cloud. Fixed markers keep that from looking like a change of account.
  for (const name of TEST_ACCOUNT_NAMES)
    cloud.getValues(name).set(getMarkerKey(name), "");

  const syncStore = createMemorySyncStore(cloud, "none");
  void accountName.then(syncStore.switchAccount);
  return syncStore;
}
