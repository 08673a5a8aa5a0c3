import { hasErrorCode } from "@api/backend/BackendError";
import type { InvitationPreview } from "@api/backend/generated";
import { MAX_LIST_COUNT } from "@constants/limits";
import type { ListHeader } from "@domain/lists/types";
import { createFailure, createSuccess, type Result } from "@domain/result";
import { selectList, selectSortedLists } from "@state/lists/listSelectors";
import {
  LIST_DELETED_MESSAGE,
  LIST_LIMIT_MESSAGE,
} from "@state/lists/listThunks";
import { applyMembership } from "@state/sharing/serverResponseThunks";
import { selectIsSignedOut } from "@state/sharing/sharingSlice";
import { copyOpenItems, leaveList } from "@state/sharing/sharingThunks";
import { getListKey } from "@storage/keys";

import type { AccountCommands } from "./accountCommands";
import { runCommand } from "./runCommand";
import type { SharingContext } from "./sessionClient";
import type { SyncScheduler } from "./syncScheduler";

export type OpenInvitation = InvitationPreview & { code: string };

export type ParticipantCommands = {
  /** The value is null when `code` is unknown, expired or revoked. */
  previewInvitation: (code: string) => Promise<Result<OpenInvitation | null>>;
  /** Signs in first if necessary: with Apple, or as a guest on a phone that has no iCloud. */
  joinList: (
    invitation: OpenInvitation,
    displayName: string,
  ) => Promise<Result<void>>;
  /** Replaces a list that is no longer shared with a private copy of its open items. */
  replaceWithPrivateCopy: (listId: string) => Result<ListHeader>;
};

export function createParticipantCommands(
  { client, dispatch, getState, services, storage }: SharingContext,
  scheduler: SyncScheduler,
  account: AccountCommands,
): ParticipantCommands {
  const unsavedCopiesBySourceId = new Map<string, ListHeader>();

  function checkCanStoreList(listId: string): Result<void> {
    const state = getState();
    if (listId in state.lists.tombstones)
      return createFailure(LIST_DELETED_MESSAGE);
    if (storage.isReadOnly(getListKey(listId)))
      return createFailure(
        "This list is on your phone but couldn't be opened. Restart or update Punnet.",
      );
    if (
      !selectList(state, listId) &&
      selectSortedLists(state).length >= MAX_LIST_COUNT
    )
      return createFailure(LIST_LIMIT_MESSAGE);
    return createSuccess(undefined);
  }

  async function prepareSession(
    displayName: string,
    code: string,
  ): Promise<Result<void>> {
    await client.loadSession();
    if (!selectIsSignedOut(getState()))
      return account.changeDisplayName(displayName);
    return (await services.syncStore.getAccountStatus()) === "unsupported"
      ? account.signInAsGuest(displayName, code)
      : account.signInWithApple(displayName);
  }

  return {
    previewInvitation: (code) =>
      runCommand(async () => {
        try {
          const preview = await client.sendAnonymousRequest((backend) =>
            backend.previewInvitation(code),
          );
          return createSuccess({ ...preview, code });
        } catch (error) {
          if (hasErrorCode(error, "invitation_not_found"))
            return createSuccess(null);
          throw error;
        }
      }),

    joinList: ({ code, listId }, displayName) =>
      runCommand(async () => {
        const storageCheck = checkCanStoreList(listId);
        if (!storageCheck.ok) return storageCheck;
        const signIn = await prepareSession(displayName, code);
        if (!signIn.ok) return signIn;

        await scheduler.enqueueTask(listId, async () => {
          const { header, role } = await client.sendRequest((backend, token) =>
            backend.acceptInvitation(token, code),
          );
          dispatch(applyMembership(header, role));
        });
        // The user has joined even if this sync fails: it is then retried.
        await scheduler.requestSync(listId);
        return createSuccess(undefined);
      }),

    replaceWithPrivateCopy(listId) {
      const unsavedCopy = unsavedCopiesBySourceId.get(listId);
      if (unsavedCopy) return createSuccess(unsavedCopy);
      const header = dispatch(copyOpenItems(listId));
      if (!header.ok) return header;

      // The two lists have separate keys, so the source stays until the copy is saved.
      unsavedCopiesBySourceId.set(listId, header.value);
      void storage.waitUntilSaved(getListKey(header.value.id)).then(() => {
        unsavedCopiesBySourceId.delete(listId);
        dispatch(leaveList(listId));
      });
      return header;
    },
  };
}
