import { toByteArray } from "base64-js";
import { inflateSync, strFromU8 } from "fflate";

import { addToHistory } from "@state/history/historyThunks";
import { selectICloudPrompt } from "@state/iCloud/iCloudSelectors";
import { addItem } from "@state/items/addItemThunks";
import { deleteList } from "@state/lists/listThunks";
import { readReplicaContent, readReplicaText } from "@test/iCloud/replicas";
import {
  editWhileOffline,
  runICloudSyncs,
  startSecondPhone,
  startTwoPhones,
} from "@test/iCloud/startTwoPhones";
import { startDevice } from "@test/sharing/startDevice";
import {
  joinByUrl,
  readItemNames,
  startSharedList,
  unwrapResult,
} from "@test/sharing/startSharedList";
import { getList } from "@test/startRuntime";

test("a list shared on one phone while it is edited on the other gets every edit", async () => {
  const { server, alex, secondPhone, listId } = await startTwoPhones();
  const sam = await startDevice(server, "sam");

  await editWhileOffline(secondPhone, async () => {
    secondPhone.dispatch(addItem(listId, { name: "Tea" }));
    await alex.runtime.sharing.signInWithApple("Alex");
    const url = await alex.runtime.sharing.createInvitationUrl(listId);
    await joinByUrl(sam, unwrapResult(url), "Sam");
    sam.dispatch(addItem(listId, { name: "Jam" }));
  });

  for (const device of [alex, secondPhone, sam])
    expect(readItemNames(device)).toEqual(["Jam", "Milk", "Tea"]);
});

test("a replica omits a list's role and sharing state", async () => {
  const { alex } = await startSharedList();
  await runICloudSyncs();

  const json = strFromU8(
    inflateSync(toByteArray((await readReplicaText(alex))!)),
  );

  expect(Object.keys(JSON.parse(json).value.content.lists[0])).toEqual([
    "header",
    "items",
    "listStores",
  ]);
});

test("a replica omits a joined list", async () => {
  const { sam } = await startSharedList();

  await runICloudSyncs();

  expect((await readReplicaContent(sam)).lists).toEqual([]);
});

test("a replica reports that its phone has joined a list", async () => {
  const { sam } = await startSharedList();

  await runICloudSyncs();

  expect((await readReplicaContent(sam)).hasSharedLists).toBe(true);
});

test("a joined list takes no changes from iCloud", async () => {
  const { server, alex, sam, listId } = await startSharedList();
  const secondPhone = await startSecondPhone(server);
  alex.runtime.stop();
  secondPhone.dispatch(addItem(listId, { name: "Tea" }));

  sam.syncStore.switchAccount("alex");
  sam.runtime.iCloud.confirmAccountChange();
  await runICloudSyncs();

  expect(readItemNames(sam)).toEqual(["Milk"]);
});

test("deleting a list on a phone that is not signed in stops its sharing", async () => {
  const { server, sam, listId } = await startSharedList();
  const secondPhone = await startSecondPhone(server);

  secondPhone.dispatch(deleteList(listId));
  await runICloudSyncs();

  expect(server.lists.size).toBe(0);
  expect(getList(sam.runtime).isShared).toBe(false);
});

test("a second phone offers no sign-in when nothing is shared", async () => {
  const { secondPhone } = await startTwoPhones();

  expect(selectICloudPrompt(secondPhone.state)).toBeUndefined();
});

test("history never reaches the server", async () => {
  const { server, listId } = await startSharedList();
  const secondPhone = await startSecondPhone(server);
  const spies = (
    Object.keys(server.calls) as (keyof typeof server.calls)[]
  ).map((name) => jest.spyOn(server.calls, name));

  secondPhone.dispatch(addToHistory({ name: "Engagement ring" }));
  secondPhone.dispatch(addItem(listId, { name: "Tea" }));
  await runICloudSyncs();
  await secondPhone.runtime.sharing.signInWithApple();
  await runICloudSyncs();

  const requestText = JSON.stringify(spies.map((spy) => spy.mock.calls));
  expect(requestText).toContain("Tea");
  expect(requestText).not.toMatch(/engagement|useCount/i);
});
