import { getListKey } from "@storage/keys";
import { WRITE_RETRY_DELAY_MS } from "@storage/storageWriter";
import { dropRequest } from "@test/fakes/backend/backendClient";
import { runTimers } from "@test/sharing/runTimers";
import {
  readItemNames,
  startPrivateList,
  startSharedList,
  startWithUnfetchedItem,
} from "@test/sharing/startSharedList";
import { getList } from "@test/startRuntime";

test("a cancelled sign-in creates no session", async () => {
  const { alex } = await startPrivateList();
  alex.services.identityProvider.requestIdentityToken = async () => null;

  const result = await alex.runtime.sharing.signInWithApple("Alex");

  expect(result).toEqual({ ok: false, message: "Sign-in was cancelled." });
});

test("a new display name reaches the partners", async () => {
  const { alex, sam } = await startSharedList();

  await sam.runtime.sharing.changeDisplayName("  Samira ");
  await runTimers();

  expect(getList(alex.runtime).participants).toMatchObject([
    { displayName: "Alex" },
    { displayName: "Samira" },
  ]);
});

test("deleting the account makes its lists private", async () => {
  const { alex } = await startSharedList();

  await alex.runtime.sharing.deleteAccount();

  expect(getList(alex.runtime)).toMatchObject({
    isShared: false,
    role: "owner",
  });
});

test("deleting the account erases the credentials", async () => {
  const { alex } = await startSharedList();

  await alex.runtime.sharing.deleteAccount();

  expect(await alex.services.credentialStorage.readCredentials()).toBeNull();
});

test("an account is not deleted until a partner's last edit is fetched", async () => {
  const { alex } = await startWithUnfetchedItem();
  alex.network.nextTransports.set("getChanges", dropRequest);

  const firstResult = await alex.runtime.sharing.deleteAccount();
  const secondResult = await alex.runtime.sharing.deleteAccount();

  expect(readItemNames(alex)).toEqual(["Jam", "Milk"]);
  expect([firstResult.ok, secondResult.ok]).toEqual([false, true]);
});

test("an account is not deleted until a partner's last edit is saved", async () => {
  const { server, alex } = await startWithUnfetchedItem();
  alex.storage.isFull = true;

  void alex.runtime.sharing.deleteAccount();
  await runTimers(WRITE_RETRY_DELAY_MS);
  expect(server.lists.size).toBe(1);

  alex.storage.isFull = false;
  await runTimers(WRITE_RETRY_DELAY_MS);
  expect(server.lists.size).toBe(0);
});

test("deleting the account after its session has ended asks for a sign-in", async () => {
  const { server, alex } = await startSharedList();
  server.accounts.revokeSessions();

  expect(await alex.runtime.sharing.deleteAccount()).toEqual({
    ok: false,
    message: "You've been signed out. Sign in and try again.",
  });
});

test("an account is not deleted while an owned list is unreadable on the phone", async () => {
  const { server, alex, listId } = await startWithUnfetchedItem();
  alex.storage.unreadableKeys.add(getListKey(listId));
  await alex.restartApp();

  await alex.runtime.sharing.deleteAccount();

  expect(server.lists.size).toBe(1);
});
