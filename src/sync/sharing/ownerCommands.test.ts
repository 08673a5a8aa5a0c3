import { MAX_ITEM_COUNT } from "@constants/limits";
import { isAccessRevoked } from "@domain/sharing/membership";
import { addItem } from "@state/items/addItemThunks";
import { deleteItem } from "@state/items/deleteItemThunks";
import { deleteList } from "@state/lists/listThunks";
import { selectUserId } from "@state/sharing/sharingSlice";
import { setAppState } from "@test/fakes/appState";
import {
  delayReply,
  dropReply,
  dropRequest,
} from "@test/fakes/backend/backendClient";
import { runTimers } from "@test/sharing/runTimers";
import { startDevice } from "@test/sharing/startDevice";
import {
  joinByUrl,
  readItemNames,
  startInvitation,
  startPrivateList,
  startSharedList,
  startWithUnfetchedItem,
  unwrapResult,
} from "@test/sharing/startSharedList";
import { getItem, getItems, getList } from "@test/startRuntime";

async function startSignedInOwner() {
  const setup = await startPrivateList();
  await setup.alex.runtime.sharing.signInWithApple("Alex");
  await runTimers();
  return setup;
}

test("a private list never reaches the server", async () => {
  const { alex, listId } = await startSignedInOwner();
  alex.network.requests = [];

  alex.dispatch(addItem(listId, { name: "Tea" }));
  await alex.runtime.syncAllData();

  expect(alex.network.requests).toEqual(["getLists"]);
});

test("there is no link until the first upload is done", async () => {
  const { alex, listId } = await startSignedInOwner();
  alex.network.nextTransports.set("uploadChanges", dropRequest);

  const url = await alex.runtime.sharing.createInvitationUrl(listId);

  expect(url.ok).toBe(false);
});

test("a share whose reply is lost still marks the list as shared", async () => {
  const { alex, listId } = await startSignedInOwner();
  setAppState("background");
  alex.network.nextTransports.set("shareList", dropReply);

  await alex.runtime.sharing.createInvitationUrl(listId);
  await runTimers();

  expect(getList(alex.runtime).isShared).toBe(true);
});

test("a list of 1,000 items arrives whole, over several pages", async () => {
  const { sam } = await startSharedList(
    Array.from({ length: MAX_ITEM_COUNT }, (_, index) => ({
      name: `Item ${index}`,
    })),
  );

  expect(getItems(sam.runtime)).toHaveLength(MAX_ITEM_COUNT);
});

test("the owner's second phone gets the list and its role on sign-in", async () => {
  const { server } = await startInvitation();
  const secondPhone = await startDevice(server, "alex", "second");

  await secondPhone.runtime.sharing.signInWithApple();
  await runTimers();

  expect(getList(secondPhone.runtime)).toMatchObject({
    isShared: true,
    role: "owner",
  });
});

test("a phone that missed the end of a sharing cannot restart it by inviting", async () => {
  const { server, alex, listId } = await startInvitation();
  server.lists.clear();

  const url = await alex.runtime.sharing.createInvitationUrl(listId);

  expect(url).toEqual({ ok: false, message: "This list is no longer shared." });
});

test("there is no link if the sharing ends while the link is created", async () => {
  const { server, alex, listId } = await startInvitation();
  alex.network.nextTransports.set("shareList", (execute) =>
    execute().finally(() => server.lists.clear()),
  );

  const url = await alex.runtime.sharing.createInvitationUrl(listId);

  expect(url).toEqual({ ok: false, message: "This list is no longer shared." });
});

test("a removal succeeds even if the fetch after it fails", async () => {
  const { alex, sam, listId } = await startSharedList();
  alex.network.transport = (execute, callName) =>
    callName === "getChanges" ? dropRequest() : execute();

  const result = await alex.runtime.sharing.removeParticipant(
    listId,
    selectUserId(sam.state),
  );

  expect(result.ok).toBe(true);
  expect(getList(alex.runtime).participants).toMatchObject([
    { displayName: "Alex" },
  ]);
});

test("stopping first fetches the partners' last edits", async () => {
  const { alex, listId } = await startWithUnfetchedItem();

  await alex.runtime.sharing.stopSharing(listId);

  expect(readItemNames(alex)).toEqual(["Jam", "Milk"]);
});

test("stopping keeps an edit that arrives after its last fetch", async () => {
  const { alex, sam, listId } = await startSharedList();
  alex.network.nextTransports.set("unshareList", async (execute) => {
    sam.dispatch(addItem(listId, { name: "Jam" }));
    await runTimers();
    return execute();
  });

  await alex.runtime.sharing.stopSharing(listId);

  expect(readItemNames(alex)).toEqual(["Jam", "Milk"]);
});

test("a share and a stop run in the order of their requests", async () => {
  const { server, alex, listId } = await startSignedInOwner();
  alex.network.nextTransports.set("shareList", delayReply);

  const results = Promise.all([
    alex.runtime.sharing.createInvitationUrl(listId),
    alex.runtime.sharing.stopSharing(listId),
  ]);
  await runTimers(1000);

  expect(await results).toMatchObject([{ ok: true }, { ok: true }]);
  expect(server.lists.size).toBe(0);
});

test("summaries made before a share do not end it", async () => {
  const { alex, listId } = await startSignedInOwner();
  alex.network.nextTransports.set("getLists", delayReply);
  void alex.runtime.syncAllData();
  await runTimers();

  await alex.runtime.sharing.createInvitationUrl(listId);
  await runTimers(1000);

  expect(getList(alex.runtime).isShared).toBe(true);
});

test("sharing again keeps the private edits and a partner's unsent ones", async () => {
  const { alex, sam, listId } = await startSharedList();
  sam.setOnline(false);
  sam.dispatch(addItem(listId, { name: "Jam" }));
  await alex.runtime.sharing.stopSharing(listId);
  sam.setOnline(true);
  alex.dispatch(deleteItem(getItem(alex.runtime, "Milk")));
  alex.dispatch(addItem(listId, { name: "Tea" }));
  await runTimers();

  const url = await alex.runtime.sharing.createInvitationUrl(listId);
  await joinByUrl(sam, unwrapResult(url), "Sam");

  expect([alex, sam].map(readItemNames)).toEqual([
    ["Jam", "Tea"],
    ["Jam", "Tea"],
  ]);
});

test("deleting a shared list ends its sharing", async () => {
  const { alex, sam, listId } = await startSharedList();

  alex.dispatch(deleteList(listId));
  await runTimers();

  expect(isAccessRevoked(getList(sam.runtime))).toBe(true);
});

test("a list deleted offline is unshared after a restart, and does not return", async () => {
  const { server, alex, listId } = await startSharedList();
  alex.setOnline(false);
  alex.dispatch(deleteList(listId));
  await runTimers();

  await alex.restartApp();
  alex.setOnline(true);
  await runTimers();

  expect(server.lists.size).toBe(0);
  expect(alex.state.lists.records).toEqual({});
});
