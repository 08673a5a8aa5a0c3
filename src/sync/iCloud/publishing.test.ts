import { loadHousehold } from "@dev/samples/loadHousehold";
import { addItem } from "@state/items/addItemThunks";
import { setAppState } from "@test/fakes/appState";
import {
  overwriteReplica,
  readReplicaContent,
  readReplicaText,
} from "@test/iCloud/replicas";
import { runICloudSyncs, startTwoPhones } from "@test/iCloud/startTwoPhones";
import { runTimers } from "@test/sharing/runTimers";
import { startDevice } from "@test/sharing/startDevice";
import { readItemNames, startPrivateList } from "@test/sharing/startSharedList";

import { SYNC_DELAY_MS } from "./createICloudSync";

async function startSyncedPhone() {
  const setup = await startPrivateList();
  await runICloudSyncs();
  return {
    ...setup,
    writeValue: jest.spyOn(setup.alex.syncStore, "writeValue"),
  };
}

test("a burst of edits is published once, after the last", async () => {
  const { alex, listId, writeValue } = await startSyncedPhone();

  for (const name of ["Tea", "Jam", "Eggs"]) {
    alex.dispatch(addItem(listId, { name }));
    await runTimers(SYNC_DELAY_MS - 1);
  }
  expect(writeValue).not.toHaveBeenCalled();
  await runICloudSyncs();

  expect(writeValue).toHaveBeenCalledTimes(1);
});

test("going to the background publishes at once", async () => {
  const { alex, listId, writeValue } = await startSyncedPhone();
  alex.dispatch(addItem(listId, { name: "Tea" }));

  setAppState("background");
  await runTimers();

  expect(writeValue).toHaveBeenCalledTimes(1);
});

test("an edit whose process was killed before publishing is published after the next launch", async () => {
  const { alex, secondPhone, listId } = await startTwoPhones();
  alex.dispatch(addItem(listId, { name: "Tea" }));
  await runTimers();

  await alex.restartApp();
  await runICloudSyncs();

  expect(readItemNames(secondPhone)).toEqual(["Milk", "Tea"]);
});

test("a launch with no change publishes nothing", async () => {
  const { alex, writeValue } = await startSyncedPhone();

  await alex.restartApp();
  await runICloudSyncs();

  expect(writeValue).not.toHaveBeenCalled();
});

test("one edit makes each phone write its own key once", async () => {
  const { alex, secondPhone, listId } = await startTwoPhones();
  for (const { syncStore } of [alex, secondPhone])
    jest.spyOn(syncStore, "writeValue");

  alex.dispatch(addItem(listId, { name: "Tea" }));
  await runTimers(30 * SYNC_DELAY_MS);

  for (const { syncStore } of [alex, secondPhone])
    expect(jest.mocked(syncStore.writeValue).mock.calls).toEqual([
      [`replica:${await syncStore.getInstallationId()}`, expect.any(String)],
    ]);
});

test("a replica holds the 1,000 most recent history entries", async () => {
  const { alex } = await startPrivateList();
  const history = Array.from({ length: 1001 }, (_, index) => ({
    name: `Item ${index}`,
  }));

  alex.dispatch(loadHousehold({ history }));
  await runICloudSyncs();

  const { entries } = (await readReplicaContent(alex)).history;
  expect(entries).toHaveLength(1000);
  expect(entries.at(-1)?.displayName).toBe("Item 1");
});

test("a phone whose own key is missing publishes again", async () => {
  const { alex } = await startSyncedPhone();

  await overwriteReplica(alex, undefined);
  await runICloudSyncs();

  expect((await readReplicaContent(alex)).lists).toHaveLength(1);
});

test("a reinstalled app restores its own replica and does not overwrite it", async () => {
  const { alex } = await startSyncedPhone();
  alex.storage.values.clear();

  await alex.restartApp();
  await runICloudSyncs();

  expect(readItemNames(alex)).toEqual(["Milk"]);
});

test("an Android phone publishes nothing", async () => {
  const { server } = await startPrivateList();
  const phone = await startDevice(server, "android");

  phone.dispatch(loadHousehold({ lists: [{ name: "Weekly" }] }));
  await runICloudSyncs();

  expect(await readReplicaText(phone)).toBeUndefined();
});
