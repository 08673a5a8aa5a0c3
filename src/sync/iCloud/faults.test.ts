import { encodeNewerReplica } from "@dev/iCloud/sampleReplicas";
import { loadHousehold } from "@dev/samples/loadHousehold";
import { addItem } from "@state/items/addItemThunks";
import { deleteList } from "@state/lists/listThunks";
import { getListKey } from "@storage/keys";
import {
  overwriteReplica,
  readReplicaContent,
  readReplicaText,
} from "@test/iCloud/replicas";
import { runICloudSyncs, startTwoPhones } from "@test/iCloud/startTwoPhones";
import { runTimers } from "@test/sharing/runTimers";
import { readItemNames } from "@test/sharing/startSharedList";
import { getList } from "@test/startRuntime";

import { SYNC_DELAY_MS } from "./createICloudSync";

test.each([
  ["missing", undefined, "synced"],
  ["corrupt", "not a replica", "synced"],
  ["newer", encodeNewerReplica(), "newerSchema"],
])(
  "another phone's %s replica deletes nothing and is left alone",
  async (_, text, expectedStatus) => {
    const { alex, secondPhone } = await startTwoPhones();
    alex.runtime.stop();

    await overwriteReplica(alex, text);
    await runICloudSyncs();

    expect(readItemNames(secondPhone)).toEqual(["Milk"]);
    expect(secondPhone.state.iCloud.status).toBe(expectedStatus);
    expect(await readReplicaText(alex)).toBe(text);
  },
);

test("a phone does not overwrite its own replica from a newer app", async () => {
  const { alex } = await startTwoPhones();

  await overwriteReplica(alex, encodeNewerReplica());
  await runICloudSyncs();

  expect(await readReplicaText(alex)).toBe(encodeNewerReplica());
});

describe("past the quota", () => {
  async function exceedQuota() {
    const setup = await startTwoPhones();
    const { alex, listId } = setup;
    const items = Array.from({ length: 300 }, (_, index) => ({
      name: `Item ${index}`,
    }));
    alex.syncStore.cloud.maxByteCount = 5000;
    alex.dispatch(loadHousehold({ lists: [{ name: "Large", items }] }));
    alex.dispatch(addItem(listId, { name: "Tea" }));
    await runICloudSyncs();
    return setup;
  }

  test("a phone keeps its edits and still receives the other's", async () => {
    const { alex, secondPhone, listId } = await exceedQuota();

    secondPhone.dispatch(addItem(listId, { name: "Jam" }));
    await runICloudSyncs();

    expect(alex.state.iCloud.status).toBe("quotaExceeded");
    expect(readItemNames(alex)).toEqual(["Jam", "Milk", "Tea"]);
  });

  test("deleting a list lets the waiting edits through", async () => {
    const { alex, secondPhone } = await exceedQuota();

    alex.dispatch(deleteList(getList(alex.runtime, "Large").header.id));
    await runICloudSyncs();

    expect(alex.state.iCloud.status).toBe("synced");
    expect(readItemNames(secondPhone)).toEqual(["Milk", "Tea"]);
  });
});

test("a quota violation reported during a write is not shown as synced", async () => {
  const { alex, listId } = await startTwoPhones();
  alex.syncStore.writeValue = async () =>
    alex.syncStore.emitEvent("quotaExceeded");

  alex.dispatch(addItem(listId, { name: "Tea" }));
  await runICloudSyncs();

  expect(alex.state.iCloud.status).toBe("quotaExceeded");
});

test("a failed sync is retried", async () => {
  const { alex, secondPhone, listId } = await startTwoPhones();
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  jest
    .spyOn(alex.syncStore, "getInstallationId")
    .mockRejectedValueOnce(new Error("The keychain is locked"));

  alex.dispatch(addItem(listId, { name: "Tea" }));
  await runTimers(SYNC_DELAY_MS);
  expect(alex.state.iCloud.status).toBe("failed");
  await runICloudSyncs();

  expect(readItemNames(secondPhone)).toEqual(["Milk", "Tea"]);
});

test("a list that is corrupt on the phone comes back from iCloud", async () => {
  const { alex, listId } = await startTwoPhones();
  alex.storage.values.set(getListKey(listId), "{");

  await alex.restartApp();
  await runICloudSyncs();

  expect(readItemNames(alex)).toEqual(["Milk"]);
});

test("a list that is unreadable on one phone is not merged there and stays intact on the other", async () => {
  const { alex, secondPhone, listId } = await startTwoPhones();
  alex.storage.unreadableKeys.add(getListKey(listId));

  await alex.restartApp();
  await runICloudSyncs();

  expect(alex.state.lists.records).toEqual({});
  expect(readItemNames(secondPhone)).toEqual(["Milk"]);
});

test("a list that is unreadable on the phone stays in the phone's replica", async () => {
  const { alex, listId } = await startTwoPhones();
  alex.storage.unreadableKeys.add(getListKey(listId));
  await alex.restartApp();

  for (const name of ["Party", "Camping"]) {
    alex.dispatch(loadHousehold({ lists: [{ name, items: [] }] }));
    await runICloudSyncs();
  }

  const { lists } = await readReplicaContent(alex);
  expect(lists.map(({ header }) => header.id)).toContain(listId);
});
