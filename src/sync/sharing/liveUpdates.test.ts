import { addItem } from "@state/items/addItemThunks";
import { setAppState } from "@test/fakes/appState";
import { runTimers } from "@test/sharing/runTimers";
import type { Device } from "@test/sharing/startDevice";
import {
  readItemNames,
  startPrivateList,
  startSharedList,
} from "@test/sharing/startSharedList";

import {
  HEARTBEAT_INTERVAL_MS,
  POLL_INTERVAL_MS,
  SOCKET_REPLY_TIMEOUT_MS,
} from "./liveUpdates";

function silenceSockets({ network }: Device) {
  for (const socket of network.sockets) socket.isSilent = true;
}

async function addApples(device: Device, listId: string) {
  device.dispatch(addItem(listId, { name: "Apples" }));
  await runTimers();
}

test("a phone that has never shared contacts no server", async () => {
  const { alex } = await startPrivateList();

  await runTimers(POLL_INTERVAL_MS);

  expect([...alex.network.requests, ...alex.network.sockets]).toEqual([]);
});

test("nothing is polled while the socket is up", async () => {
  const { alex } = await startSharedList();

  await runTimers(4 * POLL_INTERVAL_MS);

  expect(alex.network.requests).toEqual([]);
});

test("the socket closes in the background", async () => {
  const { alex } = await startSharedList();
  expect(alex.network.sockets.size).toBe(1);

  setAppState("background");

  expect(alex.network.sockets.size).toBe(0);
});

test("a change made while in the background arrives on foreground, even with no socket", async () => {
  const { alex, sam, listId } = await startSharedList([]);
  silenceSockets(alex);
  setAppState("background");
  await addApples(sam, listId);
  alex.network.refusesSockets = true;

  setAppState("active");
  await runTimers();

  expect(alex.network.requests).toEqual(["getLists", "getChanges"]);
  expect(readItemNames(alex)).toEqual(["Apples"]);
});

test("the heartbeat replaces a dead socket before the next poll", async () => {
  const { alex, sam, listId } = await startSharedList([]);
  silenceSockets(alex);
  await addApples(sam, listId);

  await runTimers(HEARTBEAT_INTERVAL_MS + SOCKET_REPLY_TIMEOUT_MS + 1000);

  expect(readItemNames(alex)).toEqual(["Apples"]);
});

test("changes are polled every 30 seconds while the socket is down", async () => {
  const { alex, sam, listId } = await startSharedList([]);
  alex.network.refusesSockets = true;
  await alex.restartApp();
  await runTimers();
  await addApples(sam, listId);

  await runTimers(29_999);
  expect(readItemNames(alex)).toEqual([]);
  await runTimers(1);
  expect(readItemNames(alex)).toEqual(["Apples"]);
});

test("a socket whose token is refused reconnects with a new one", async () => {
  const { server, alex } = await startSharedList();
  server.accounts.accessTokens.clear();
  silenceSockets(alex);

  await runTimers(POLL_INTERVAL_MS - 1);

  expect(alex.network.requests).toEqual(["refreshSession", "getLists"]);
});
