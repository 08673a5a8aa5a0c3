import { MAX_BATCH_SIZE } from "@constants/limits";
import { addItem } from "@state/items/addItemThunks";
import { toggleItem, updateItem } from "@state/items/editItemThunks";
import { updateList } from "@state/lists/listThunks";
import { WRITE_RETRY_DELAY_MS } from "@storage/storageWriter";
import { setAppState } from "@test/fakes/appState";
import {
  delayReply,
  deliverRequest,
  dropRequest,
} from "@test/fakes/backend/backendClient";
import { runTimers } from "@test/sharing/runTimers";
import type { Device } from "@test/sharing/startDevice";
import { readItemNames, startSharedList } from "@test/sharing/startSharedList";
import { getItem, getItems, getList } from "@test/startRuntime";

import { MAX_BACKOFF_MS } from "../backoff";

async function addItemsOffline(
  device: Device,
  listId: string,
  itemCount: number,
) {
  device.setOnline(false);
  for (let index = 0; index < itemCount; index += 1)
    device.dispatch(addItem(listId, { name: `Item ${index}` }));
  await runTimers();
  device.setOnline(true);
  await runTimers();
}

const listUploads = ({ network }: Device) =>
  network.requests.filter(
    (name) => name === "putItem" || name === "uploadChanges",
  );

test("a lone edit costs one PUT and one fetch", async () => {
  const { alex } = await startSharedList();

  alex.dispatch(toggleItem(getItem(alex.runtime, "Milk")));
  await runTimers();

  expect(alex.network.requests).toEqual(["putItem", "getChanges"]);
});

test("200 offline edits go up in one request", async () => {
  const { alex, sam, listId } = await startSharedList([]);

  await addItemsOffline(alex, listId, 200);

  expect(listUploads(alex)).toEqual(["uploadChanges"]);
  expect(getItems(sam.runtime)).toHaveLength(200);
});

test("a longer outbox is split into batches", async () => {
  const { alex, listId } = await startSharedList([]);

  await addItemsOffline(alex, listId, MAX_BATCH_SIZE + 2);

  expect(listUploads(alex)).toEqual(["uploadChanges", "uploadChanges"]);
});

test("an offline phone sends no request", async () => {
  const { alex, listId } = await startSharedList();
  alex.setOnline(false);

  alex.dispatch(addItem(listId, { name: "Tea" }));
  await runTimers(MAX_BACKOFF_MS);

  expect(alex.network.requests).toEqual([]);
});

test("an edit is uploaded only once it is saved", async () => {
  const { alex, sam, listId } = await startSharedList();
  alex.storage.isFull = true;

  alex.dispatch(addItem(listId, { name: "Tea" }));
  await runTimers(WRITE_RETRY_DELAY_MS);
  expect(readItemNames(sam)).toEqual(["Milk"]);

  alex.storage.isFull = false;
  await runTimers(WRITE_RETRY_DELAY_MS);
  expect(readItemNames(sam)).toEqual(["Milk", "Tea"]);
});

test("an edit made during the upload of its item is uploaded too", async () => {
  const { alex, sam } = await startSharedList();
  const milk = getItem(alex.runtime, "Milk");
  alex.network.nextTransports.set("putItem", delayReply);

  alex.dispatch(updateItem(milk, { note: "Whole" }));
  await runTimers(500);
  alex.dispatch(updateItem(milk, { note: "Skimmed" }));
  await runTimers(1000);

  expect(getItem(sam.runtime, "Milk").note).toBe("Skimmed");
});

test("a reply made before five check-offs opens no row again", async () => {
  const names = ["A", "B", "C", "D", "E"];
  const { alex, sam } = await startSharedList(names.map((name) => ({ name })));
  alex.network.nextTransports.set("getChanges", delayReply);
  for (const item of getItems(sam.runtime))
    sam.dispatch(updateItem(item, { note: "Large" }));
  await runTimers(500);

  alex.network.transport = dropRequest;
  for (const item of getItems(alex.runtime)) alex.dispatch(toggleItem(item));
  await runTimers(1000);

  expect(getItems(alex.runtime)).toMatchObject(
    names.map(() => ({ note: "Large", checked: true })),
  );
});

test("offline edits survive a restart and merge with a partner's", async () => {
  const { alex, sam, listId } = await startSharedList();
  alex.setOnline(false);
  alex.dispatch(toggleItem(getItem(alex.runtime, "Milk")));
  alex.dispatch(addItem(listId, { name: "Tea" }));
  await runTimers();
  await alex.restartApp();
  sam.dispatch(addItem(listId, { name: "Jam" }));

  alex.setOnline(true);
  await runTimers();

  const expectedNames = ["Jam", "Milk (done)", "Tea"];
  expect([alex, sam].map(readItemNames)).toEqual([
    expectedNames,
    expectedNames,
  ]);
});

test("a failed upload is retried on a timer while the phone stays online", async () => {
  const { alex, sam, listId } = await startSharedList();
  alex.network.transport = dropRequest;
  alex.dispatch(addItem(listId, { name: "Tea" }));
  await runTimers(120_000);

  alex.network.transport = deliverRequest;
  await runTimers(MAX_BACKOFF_MS);

  expect(readItemNames(sam)).toEqual(["Milk", "Tea"]);
});

test("going to the background retries a failed upload without its timer", async () => {
  const { server, alex, listId } = await startSharedList();
  alex.network.nextTransports.set("putItem", dropRequest);
  alex.dispatch(toggleItem(getItem(alex.runtime, "Milk")));
  await runTimers();

  setAppState("background");
  await runTimers();

  expect(server.lists.get(listId)?.getItems()).toMatchObject([
    { checked: true },
  ]);
});

test("going to the background with nothing to send makes no request", async () => {
  const { alex } = await startSharedList();

  setAppState("background");
  await runTimers();

  expect(alex.network.requests).toEqual([]);
});

test("a refused record does not block the rest of its batch", async () => {
  const { server, alex, sam, listId } = await startSharedList();
  server.limits.maxItemCount = 1;

  alex.dispatch(addItem(listId, { name: "Tea" }));
  alex.dispatch(toggleItem(getItem(alex.runtime, "Milk")));
  await runTimers(MAX_BACKOFF_MS);

  expect(listUploads(alex)).toEqual(["uploadChanges", "putItem", "putItem"]);
  expect(readItemNames(sam)).toEqual(["Milk (done)"]);
});

test("a refused record is sent again at the next launch", async () => {
  const { server, alex, sam, listId } = await startSharedList([]);
  server.limits.maxItemCount = 0;
  await addItemsOffline(alex, listId, 1);

  server.limits.maxItemCount = 1;
  await alex.restartApp();
  await runTimers();

  expect(readItemNames(sam)).toEqual(["Item 0"]);
});

test("a participant's rename reaches the owner", async () => {
  const { alex, sam, listId } = await startSharedList();

  sam.dispatch(updateList(listId, { name: "Party" }));
  await runTimers();

  expect(getList(alex.runtime, "Party").header.id).toBe(listId);
});
