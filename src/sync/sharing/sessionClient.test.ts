import { addItem } from "@state/items/addItemThunks";
import { selectIsSignedOut, selectUserId } from "@state/sharing/sharingSlice";
import { dropReply, dropRequest } from "@test/fakes/backend/backendClient";
import { runTimers } from "@test/sharing/runTimers";
import { readItemNames, startSharedList } from "@test/sharing/startSharedList";
import { getItem, getItems, getList } from "@test/startRuntime";

import { MAX_BACKOFF_MS } from "../backoff";

test("after a 401 and a lost refresh reply, each queued edit is applied once, with no sign-in", async () => {
  const { server, alex, sam, listId } = await startSharedList([]);
  server.accounts.accessTokens.clear();
  alex.network.nextTransports.set("refreshSession", dropReply);
  const names = ["Jam", "Rice", "Tea"];

  for (const name of names) alex.dispatch(addItem(listId, { name }));
  await runTimers(1000);

  expect(getItems(sam.runtime)).toMatchObject(
    names.map((name) => ({ name, quantity: 1 })),
  );
  expect(alex.network.requests).not.toContain("createNonce");
});

test("a network error during a refresh signs nobody out", async () => {
  const { server, alex } = await startSharedList();
  server.accounts.accessTokens.clear();
  alex.network.nextTransports.set("refreshSession", dropRequest);

  await alex.runtime.syncAllData();

  expect(selectIsSignedOut(alex.state)).toBe(false);
});

test("concurrent requests share one refresh", async () => {
  const { server, alex } = await startSharedList();
  server.accounts.accessTokens.clear();

  await Promise.all([alex.runtime.syncAllData(), alex.runtime.syncAllData()]);

  expect(
    alex.network.requests.filter((name) => name === "refreshSession"),
  ).toHaveLength(1);
});

describe("a refused refresh token", () => {
  async function editAfterRevocation() {
    const { server, alex, listId } = await startSharedList();
    server.accounts.revokeSessions();
    alex.dispatch(addItem(listId, { name: "Tea" }));
    await runTimers(2 * MAX_BACKOFF_MS);
    return alex;
  }

  test("stops all requests", async () => {
    const { network } = await editAfterRevocation();

    expect(network.requests).toEqual(["putItem", "refreshSession"]);
  });

  test("keeps the outbox", async () => {
    const { runtime } = await editAfterRevocation();

    expect(getList(runtime).outbox).toHaveLength(1);
  });
});

test("credentials that could not be read at launch are read again", async () => {
  const { alex, sam, listId } = await startSharedList([]);
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  jest
    .spyOn(alex.services.credentialStorage, "readCredentials")
    .mockRejectedValueOnce(new Error("The keychain is locked"));
  await alex.restartApp();

  alex.dispatch(addItem(listId, { name: "Tea" }));
  await runTimers();

  expect(readItemNames(sam)).toEqual(["Tea"]);
});

test("the first edit after an offline launch has its author", async () => {
  const { sam, listId } = await startSharedList();
  const userId = selectUserId(sam.state);
  sam.setOnline(false);
  await sam.restartApp();

  sam.dispatch(addItem(listId, { name: "Tea" }));

  expect(getItem(sam.runtime, "Tea").modifiedBy).toBe(userId);
});
