import { BackendError } from "@api/backend/BackendError";
import { createFailure, createSuccess, type Result } from "@domain/result";
import { parseDisplayName } from "@domain/text/parseText";
import { applySharingEnd } from "@state/sharing/serverResponseThunks";
import { getListKey } from "@storage/keys";

import { runCommand } from "./runCommand";
import type { SharingContext } from "./sessionClient";
import type { SyncScheduler } from "./syncScheduler";

export type AccountCommands = {
  /** Shows Apple's sign-in dialog. Without `displayName`, the account keeps its name. */
  signInWithApple: (displayName?: string) => Promise<Result<void>>;
  signInAsGuest: (
    displayName: string,
    invitationCode: string,
  ) => Promise<Result<void>>;
  changeDisplayName: (displayName: string) => Promise<Result<void>>;
  /** Owned lists become private, and joined lists are no longer shared. */
  deleteAccount: () => Promise<Result<void>>;
};

export function createAccountCommands(
  { client, dispatch, getState, services, storage }: SharingContext,
  scheduler: SyncScheduler,
): AccountCommands {
  /** A sync skips such a list, so the server may hold its only readable copy. */
  async function hasUnreadableOwnedList(): Promise<boolean> {
    const { lists } = await client.sendRequest((backend, token) =>
      backend.getLists(token),
    );
    return lists.some(
      ({ listId, role }) =>
        role === "owner" && storage.isReadOnly(getListKey(listId)),
    );
  }

  return {
    signInWithApple: (displayName) =>
      runCommand(async () => {
        const name =
          displayName === undefined
            ? createSuccess(null)
            : parseDisplayName(displayName);
        if (!name.ok) return name;

        const { nonce } = await client.sendAnonymousRequest((backend) =>
          backend.createNonce(),
        );
        const identityToken =
          await services.identityProvider.requestIdentityToken(nonce);
        if (identityToken === null)
          return createFailure("Sign-in was cancelled.");

        const session = await client.sendAnonymousRequest((backend) =>
          backend.createSession({ identityToken, displayName: name.value }),
        );
        return createSuccess(await client.saveSession(session));
      }),

    signInAsGuest: (displayName, code) =>
      runCommand(async () => {
        const name = parseDisplayName(displayName);
        if (!name.ok) return name;

        const session = await client.sendAnonymousRequest((backend) =>
          backend.createGuestSession({ code, displayName: name.value }),
        );
        return createSuccess(await client.saveSession(session));
      }),

    changeDisplayName: (displayName) =>
      runCommand(async () => {
        const name = parseDisplayName(displayName);
        if (!name.ok) return name;
        if (name.value === (await client.getSession()).displayName)
          return createSuccess(undefined);

        const profile = await client.sendRequest((backend, token) =>
          backend.updateProfile(token, name.value),
        );
        const session = { ...(await client.getSession()), ...profile };
        return createSuccess(await client.saveSession(session));
      }),

    deleteAccount: () =>
      runCommand(async () => {
        if (await hasUnreadableOwnedList())
          return createFailure(
            "A list that you share couldn't be opened, and would be lost. Restart or update Punnet first.",
          );
        // The server erases the owned lists, so the partners' last edits are fetched and saved first.
        if (!(await scheduler.syncAllLists())) {
          throw new BackendError(
            "unreachable",
            "The sync before the account's deletion failed",
          );
        }
        await storage.waitUntilSaved();
        await client.sendRequest((backend, token) =>
          backend.deleteAccount(token),
        );
        await Promise.all(
          Object.keys(getState().lists.records).map((listId) =>
            scheduler.enqueueTask(listId, async () =>
              dispatch(applySharingEnd(listId)),
            ),
          ),
        );
        return createSuccess(await client.saveSession(null));
      }),
  };
}
