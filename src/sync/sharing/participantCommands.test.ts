import { MAX_LIST_COUNT } from "@constants/limits";
import { addItem } from "@state/items/addItemThunks";
import { selectSortedLists } from "@state/lists/listSelectors";
import { createList, LIST_LIMIT_MESSAGE } from "@state/lists/listThunks";
import { selectUserId } from "@state/sharing/sharingSlice";
import { leaveList } from "@state/sharing/sharingThunks";
import { getListKey } from "@storage/keys";
import { dropReply } from "@test/fakes/backend/backendClient";
import { runTimers } from "@test/sharing/runTimers";
import { type Device, startDevice } from "@test/sharing/startDevice";
import {
  joinByUrl,
  readItemNames,
  startInvitation,
  startSharedList,
  unwrapResult,
} from "@test/sharing/startSharedList";
import { getList } from "@test/startRuntime";

const readParticipantNames = ({ runtime }: Device) =>
  getList(runtime).participants.map(({ displayName }) => displayName);

describe("after leaving offline and a restart", () => {
  async function leaveOffline() {
    const setup = await startSharedList();
    const { sam, listId } = setup;
    sam.setOnline(false);
    sam.dispatch(addItem(listId, { name: "Jam" }));
    sam.dispatch(leaveList(listId));
    await runTimers();
    await sam.restartApp();
    return setup;
  }

  test("the list stays hidden", async () => {
    const { sam } = await leaveOffline();

    expect(selectSortedLists(sam.state)).toEqual([]);
  });

  test("reconnecting ends the membership", async () => {
    const { alex, sam } = await leaveOffline();

    sam.setOnline(true);
    await runTimers();

    expect(readParticipantNames(alex)).toEqual(["Alex"]);
  });

  test("reconnecting sends the last edits", async () => {
    const { alex, sam } = await leaveOffline();

    sam.setOnline(true);
    await runTimers();

    expect(readItemNames(alex)).toEqual(["Jam", "Milk"]);
  });
});

test("a double tap on Leave discards no unsent edit", async () => {
  const { alex, sam, listId } = await startSharedList([]);
  sam.dispatch(addItem(listId, { name: "Jam" }));

  sam.dispatch(leaveList(listId));
  sam.dispatch(leaveList(listId));
  await runTimers();

  expect(readItemNames(alex)).toEqual(["Jam"]);
});

test("leaving erases the stored list, even when the reply is lost", async () => {
  const { sam, listId } = await startSharedList();
  sam.network.nextTransports.set("unshareList", dropReply);

  sam.dispatch(leaveList(listId));
  await runTimers(1000);

  expect(sam.storage.values.has(getListKey(listId))).toBe(false);
});

test("a participant who left can join again", async () => {
  const { sam, listId, url } = await startSharedList();
  sam.dispatch(leaveList(listId));
  await runTimers();

  await joinByUrl(sam, url, "Sam");

  expect(readItemNames(sam)).toEqual(["Milk"]);
});

test("a removed participant who dismissed the list can join with a new invitation", async () => {
  const { alex, sam, listId } = await startSharedList();
  await alex.runtime.sharing.removeParticipant(listId, selectUserId(sam.state));
  await runTimers();
  sam.dispatch(leaveList(listId));

  const url = await alex.runtime.sharing.createInvitationUrl(listId);
  await joinByUrl(sam, unwrapResult(url), "Sam");

  expect(readParticipantNames(sam)).toEqual(["Alex", "Sam"]);
});

test("a guest whose session ended keeps their unsent edits through a new invitation", async () => {
  const { server, alex, listId, url } = await startInvitation([]);
  const guest = await startDevice(server, "android");
  await joinByUrl(guest, url, "Noor");
  server.accounts.revokeSessions();
  await alex.runtime.sharing.signInWithApple();
  guest.dispatch(addItem(listId, { name: "Jam" }));
  await runTimers();

  await joinByUrl(guest, url, "Noor");

  expect(readItemNames(alex)).toEqual(["Jam"]);
});

test("joining past the list limit names the limit", async () => {
  const { server, url } = await startInvitation();
  const sam = await startDevice(server, "sam");
  for (let index = 0; index < MAX_LIST_COUNT; index += 1)
    sam.dispatch(createList({ name: `List ${index}`, icon: "basket" }));

  await expect(joinByUrl(sam, url, "Sam")).rejects.toThrow(LIST_LIMIT_MESSAGE);
});

test("a list whose stored value cannot be read is neither left nor fetched", async () => {
  const { sam, listId } = await startSharedList();
  sam.storage.unreadableKeys.add(getListKey(listId));

  await sam.restartApp();
  await runTimers();

  expect(new Set(sam.network.requests)).toEqual(new Set(["getLists"]));
});

test("a corrupt shared list is restored from the server", async () => {
  const { sam, listId } = await startSharedList();
  sam.storage.values.set(getListKey(listId), "{");

  await sam.restartApp();
  await runTimers();

  expect(readItemNames(sam)).toEqual(["Milk"]);
});

test("a list that is no longer shared stays stored until its private copy is saved", async () => {
  const { alex, sam, listId } = await startSharedList();
  await alex.runtime.sharing.stopSharing(listId);
  await runTimers();
  sam.storage.isFull = true;

  sam.runtime.sharing.replaceWithPrivateCopy(listId);
  await runTimers();

  expect(sam.storage.values.has(getListKey(listId))).toBe(true);
});

test("a double tap on Copy makes one private copy", async () => {
  const { alex, sam, listId } = await startSharedList();
  await alex.runtime.sharing.stopSharing(listId);
  await runTimers();

  sam.runtime.sharing.replaceWithPrivateCopy(listId);
  sam.runtime.sharing.replaceWithPrivateCopy(listId);
  await runTimers();

  expect(selectSortedLists(sam.state)).toMatchObject([{ role: "owner" }]);
});
