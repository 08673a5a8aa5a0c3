import { loadHousehold } from "@dev/samples/loadHousehold";
import { addItem } from "@state/items/addItemThunks";
import { ICLOUD_LINK_KEY } from "@storage/keys";
import { setAppState } from "@test/fakes/appState";
import { runICloudSyncs, startTwoPhones } from "@test/iCloud/startTwoPhones";
import { startDevice } from "@test/sharing/startDevice";
import { readItemNames, startPrivateList } from "@test/sharing/startSharedList";

test.each([
  ["none", "signedOut"],
  ["noor", "accountChanged"],
] as const)(
  "edits made under the account %s sync once the first account returns",
  async (accountName, expectedStatus) => {
    const { alex, secondPhone, listId } = await startTwoPhones();
    alex.syncStore.switchAccount(accountName);
    alex.dispatch(addItem(listId, { name: "Tea" }));
    await runICloudSyncs();
    expect(alex.state.iCloud.status).toBe(expectedStatus);

    alex.syncStore.switchAccount("alex");
    await runICloudSyncs();

    expect(readItemNames(secondPhone)).toEqual(["Milk", "Tea"]);
  },
);

describe("after a change to an account that has its own list", () => {
  async function changeAccount() {
    const { server, alex } = await startPrivateList();
    const noor = await startDevice(server, "noor");
    noor.dispatch(loadHousehold({ lists: [{ name: "Party" }] }));
    await runICloudSyncs();
    alex.syncStore.switchAccount("noor");
    await runICloudSyncs();
    const readListNames = () =>
      [alex, noor].map(({ state }) =>
        Object.values(state.lists.records)
          .map(({ header }) => header.name)
          .sort(),
      );
    return { alex, readListNames };
  }

  test("nothing is uploaded or merged", async () => {
    const { readListNames } = await changeAccount();

    expect(readListNames()).toEqual([["Weekly"], ["Party"]]);
  });

  test("confirming merges both ways", async () => {
    const { alex, readListNames } = await changeAccount();

    alex.runtime.iCloud.confirmAccountChange();
    await runICloudSyncs();

    expect(readListNames()).toEqual([
      ["Party", "Weekly"],
      ["Party", "Weekly"],
    ]);
  });
});

test("a change of account while the app is not running uploads nothing", async () => {
  const { alex } = await startTwoPhones();
  alex.runtime.stop();
  alex.syncStore.switchAccount("noor");

  await alex.restartApp();
  await runICloudSyncs();

  expect(await alex.syncStore.readValues()).toEqual({});
});

test("a change of account between a sync's read and its write uploads nothing", async () => {
  const { alex, listId } = await startTwoPhones();
  const values = await alex.syncStore.readValues();
  jest.spyOn(alex.syncStore, "readValues").mockImplementationOnce(async () => {
    alex.syncStore.switchAccount("noor");
    return values;
  });

  alex.dispatch(addItem(listId, { name: "Tea" }));
  await runICloudSyncs();

  expect(await alex.syncStore.readValues()).toEqual({});
});

test("a damaged record of the account asks before uploading", async () => {
  const { alex } = await startTwoPhones();
  alex.storage.values.set(ICLOUD_LINK_KEY, "{");

  await alex.restartApp();
  await runICloudSyncs();

  expect(alex.state.iCloud.status).toBe("accountChanged");
});

describe("when the first sync's values disappear", () => {
  async function discardFirstSync() {
    const { alex } = await startPrivateList();
    await runICloudSyncs();
    alex.syncStore.cloud.getValues("alex").clear();
    return alex;
  }

  test("an app that stayed open publishes again without asking", async () => {
    const alex = await discardFirstSync();

    alex.syncStore.emitEvent("valuesChanged");
    await runICloudSyncs();

    expect(alex.state.iCloud.status).toBe("synced");
  });

  test("an app that returns to the foreground asks", async () => {
    const alex = await discardFirstSync();

    setAppState("active");
    await runICloudSyncs();

    expect(alex.state.iCloud.status).toBe("accountChanged");
  });
});
