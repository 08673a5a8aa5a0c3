import { millisecondsInDay } from "date-fns/constants";

import { addItem } from "@state/items/addItemThunks";
import { deleteItem } from "@state/items/deleteItemThunks";
import { deleteList } from "@state/lists/listThunks";
import { getListKey } from "@storage/keys";
import {
  overwriteReplica,
  readReplicaContent,
  readReplicaText,
} from "@test/iCloud/replicas";
import { runICloudSyncs, startTwoPhones } from "@test/iCloud/startTwoPhones";
import type { Device } from "@test/sharing/startDevice";
import { readItemNames, startSharedList } from "@test/sharing/startSharedList";
import { getItem, getList } from "@test/startRuntime";

import { DOWNLOAD_TIMEOUT_MS } from "./replicaSync";

async function restartWithinDownloadTimeout(phone: Device, dayCount: number) {
  await runICloudSyncs();
  jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);
  await phone.restartApp();
  await runICloudSyncs();
}

/** Restarts `phone`, and keeps it running until it trusts its iCloud cache. */
async function restartAfterDays(phone: Device, dayCount: number) {
  await restartWithinDownloadTimeout(phone, dayCount);
  jest.setSystemTime(Date.now() + DOWNLOAD_TIMEOUT_MS);
  phone.syncStore.emitEvent("valuesChanged");
  await runICloudSyncs();
}

const deleteMilk = (phone: Device) =>
  phone.dispatch(deleteItem(getItem(phone.runtime, "Milk")));

const countTombstones = (phone: Device) =>
  Object.keys(getList(phone.runtime).items.tombstones).length;

test.each([
  [179, 1],
  [181, 0],
])(
  "%i days after an item's deletion, its list has %i tombstones",
  async (dayCount, expectedCount) => {
    const { alex, secondPhone } = await startTwoPhones();
    deleteMilk(alex);

    await restartAfterDays(alex, dayCount);

    expect([alex, secondPhone].map(countTombstones)).toEqual([
      expectedCount,
      expectedCount,
    ]);
  },
);

test("an expiring tombstone first beats the item in an idle replica", async () => {
  const { alex, secondPhone } = await startTwoPhones();
  secondPhone.runtime.stop();
  deleteMilk(alex);

  await restartAfterDays(alex, 181);
  await restartAfterDays(alex, 1);

  expect(readItemNames(alex)).toEqual([]);
});

test("an expired tombstone in a replica still deletes its item", async () => {
  const { alex, secondPhone } = await startTwoPhones();
  secondPhone.runtime.stop();
  deleteMilk(alex);

  await restartAfterDays(secondPhone, 181);

  expect(readItemNames(secondPhone)).toEqual([]);
});

test("a tombstone that the server has not received does not expire", async () => {
  const { alex } = await startSharedList();
  alex.setOnline(false);
  deleteMilk(alex);

  await restartAfterDays(alex, 181);

  expect(countTombstones(alex)).toBe(1);
});

test("a list's tombstone never expires", async () => {
  const { alex, listId } = await startTwoPhones();
  alex.dispatch(deleteList(listId));

  await restartAfterDays(alex, 1000);

  expect((await readReplicaContent(alex)).listTombstones).toMatchObject([
    { id: listId },
  ]);
});

describe("a replica with an edit that no other phone has", () => {
  async function abandonSecondPhone() {
    const setup = await startTwoPhones();
    setup.alex.runtime.stop();
    setup.secondPhone.dispatch(addItem(setup.listId, { name: "Tea" }));
    await runICloudSyncs();
    setup.secondPhone.runtime.stop();
    return setup;
  }

  test("is kept after 89 idle days", async () => {
    const { alex, secondPhone } = await abandonSecondPhone();

    await restartAfterDays(alex, 89);

    expect(await readReplicaText(secondPhone)).toBeDefined();
  });

  test("is removed after 91 idle days, and its edit is published", async () => {
    const { alex, secondPhone } = await abandonSecondPhone();

    await restartAfterDays(alex, 91);

    expect(await readReplicaText(secondPhone)).toBeUndefined();
    expect(JSON.stringify((await readReplicaContent(alex)).lists)).toContain(
      "Tea",
    );
  });

  test("is kept while its content cannot be published", async () => {
    const { alex, secondPhone } = await abandonSecondPhone();
    alex.syncStore.cloud.maxByteCount = 0;

    await restartAfterDays(alex, 91);

    expect(await readReplicaText(secondPhone)).toBeDefined();
  });

  test("is kept when iCloud discards the write that publishes its content", async () => {
    const { alex, secondPhone } = await abandonSecondPhone();
    alex.syncStore.writeValue = async () =>
      alex.syncStore.emitEvent("quotaExceeded");

    await restartAfterDays(alex, 91);

    expect(await readReplicaText(secondPhone)).toBeDefined();
  });

  test("is kept while one of its lists cannot be merged", async () => {
    const { alex, secondPhone, listId } = await abandonSecondPhone();
    alex.storage.unreadableKeys.add(getListKey(listId));

    await restartAfterDays(alex, 91);

    expect(await readReplicaText(secondPhone)).toBeDefined();
  });

  test("is not removed again when a phone with a wrong clock republishes it", async () => {
    const { alex, secondPhone } = await abandonSecondPhone();
    const text = await readReplicaText(secondPhone);
    await restartAfterDays(alex, 91);

    await overwriteReplica(secondPhone, text);
    await runICloudSyncs();

    expect(await readReplicaText(secondPhone)).toBe(text);
  });
});

async function publishTeaAfter80Days(phone: Device, listId: string) {
  jest.setSystemTime(Date.now() + 80 * millisecondsInDay);
  phone.dispatch(addItem(listId, { name: "Tea" }));
  await runICloudSyncs();
  phone.runtime.stop();
}

test("an offline phone does not remove a replica that only its own cache shows as idle", async () => {
  const { alex, secondPhone, listId } = await startTwoPhones();
  alex.setOnline(false);
  alex.runtime.stop();
  await publishTeaAfter80Days(secondPhone, listId);
  await restartAfterDays(alex, 11);

  alex.setOnline(true);
  await runICloudSyncs();

  expect(readItemNames(alex)).toEqual(["Milk", "Tea"]);
});

test("a phone that iCloud has not reached yet does not remove a replica that its cache shows as idle", async () => {
  const { alex, secondPhone, listId } = await startTwoPhones();
  alex.syncStore.setConnected(false);
  alex.runtime.stop();
  await publishTeaAfter80Days(secondPhone, listId);
  await restartWithinDownloadTimeout(alex, 11);

  alex.syncStore.setConnected(true);
  await runICloudSyncs();

  expect(readItemNames(alex)).toEqual(["Milk", "Tea"]);
});

test("a tombstone outlives 180 days while an idle replica holds its item", async () => {
  const { alex, secondPhone } = await startTwoPhones();
  secondPhone.runtime.stop();
  deleteMilk(alex);
  await restartWithinDownloadTimeout(alex, 181);

  await restartWithinDownloadTimeout(alex, 1);

  expect(readItemNames(alex)).toEqual([]);
});
