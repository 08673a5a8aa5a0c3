import { randomUUID } from "expo-crypto";

import { BackendError } from "@api/backend/BackendError";
import type {
  ListHeader,
  Profile,
  ServerMessage,
} from "@api/backend/generated";
import type { BackendCalls } from "@services/backendClient/BackendClient";

import { createAccounts } from "./accounts";
import {
  createSharedList,
  type ServerLimits,
  type SharedList,
} from "./sharedList";

export const SERVER_URL = "https://punnet.test";

/** An in-memory version of the sharing server, with its access rules, revisions, paging and events. */
export function createFakeServer() {
  const accounts = createAccounts();
  const { getUser } = accounts;
  const limits: ServerLimits = { maxItemCount: 2000, maxPageSize: 500 };
  const lists = new Map<string, SharedList>();
  const ownersByListId = new Map<string, Profile>();
  const subscribers = new Map<(message: ServerMessage) => void, Profile>();

  const getListsOfUser = (user: Profile) =>
    [...lists].filter(([, list]) => list.hasMember(user));

  function getList(token: string, listId: string) {
    const user = getUser(token);
    const list = lists.get(listId);
    if (!list?.hasMember(user)) throw new BackendError("list_not_shared");
    return list;
  }

  function getOwnedList(token: string, listId: string) {
    const list = getList(token, listId);
    if (list.owner !== getUser(token)) throw new BackendError("owner_required");
    return list;
  }

  function getInvitedList(code: string) {
    const list = [...lists.values()].find(({ invitationCodes }) =>
      invitationCodes.has(code),
    );
    if (!list) throw new BackendError("invitation_not_found");
    return list;
  }

  function startSharing(owner: Profile, header: ListHeader) {
    const listId = header.id;
    if (lists.has(listId) || (ownersByListId.get(listId) ?? owner) !== owner)
      return;
    if (owner.isGuest) throw new BackendError("account_required");
    const list = createSharedList(header, owner, limits, (member, cursor) => {
      for (const [sendMessage, user] of subscribers)
        if (user === member) sendMessage({ type: "change", listId, cursor });
    });
    ownersByListId.set(listId, owner);
    lists.set(listId, list);
    list.addMember(owner);
  }

  function unshareList(token: string, listId: string) {
    const list = getList(token, listId);
    list.removeMember(getUser(token).userId);
    if (list.owner === getUser(token)) lists.delete(listId);
  }

  const calls: BackendCalls = {
    createNonce: async () => ({ nonce: randomUUID() }),
    createSession: async ({ identityToken, displayName }) =>
      accounts.createSession(identityToken, displayName),
    async createGuestSession({ code, displayName }) {
      getInvitedList(code);
      return accounts.createGuestSession(displayName);
    },
    refreshSession: async (token) => accounts.refreshSession(token),
    async updateProfile(token, displayName) {
      const user = Object.assign(getUser(token), { displayName });
      for (const [, list] of getListsOfUser(user)) list.publishRevision();
      return user;
    },
    async deleteAccount(token) {
      const user = getUser(token);
      for (const [listId] of getListsOfUser(user)) unshareList(token, listId);
      for (const [listId, owner] of ownersByListId)
        if (owner === user) ownersByListId.delete(listId);
      accounts.deleteUser(user);
    },
    getLists: async (token) => ({
      lists: getListsOfUser(getUser(token)).map(([listId, list]) => ({
        listId,
        role: list.getRole(getUser(token)),
        cursor: list.getCursor(),
      })),
    }),
    async shareList(token, { create, header }) {
      if (create) startSharing(getUser(token), header);
      const code = randomUUID().replaceAll("-", "");
      getOwnedList(token, header.id).invitationCodes.add(code);
      return {
        url: `${SERVER_URL}/i/${code}`,
        code,
        expiresAt: Date.now() + 7 * 24 * 3_600_000,
      };
    },
    async unshareList(token, listId, cursor) {
      if (cursor !== null && cursor !== getList(token, listId).getCursor())
        throw new BackendError("stale_cursor");
      unshareList(token, listId);
    },
    async removeParticipant(token, listId, userId) {
      const list = getOwnedList(token, listId);
      list.removeMember(userId);
      list.invitationCodes.clear();
    },
    async previewInvitation(code) {
      const { getHeader, getItems, owner } = getInvitedList(code);
      const { id: listId, name: listName, icon } = getHeader();
      return {
        listId,
        listName,
        icon,
        ownerDisplayName: owner.displayName,
        itemCount: getItems().length,
      };
    },
    async acceptInvitation(token, code) {
      const user = getUser(token);
      const list = getInvitedList(code);
      list.addMember(user);
      const header = list.getHeader();
      return { listId: header.id, role: list.getRole(user), header };
    },
    getChanges: async (token, listId, since) =>
      getList(token, listId).getChanges(since),
    putItem: (token, item) =>
      calls.uploadChanges(token, item.listId, {
        header: null,
        items: [item],
        listStores: [],
        itemTombstones: [],
        listStoreTombstones: [],
      }),
    uploadChanges: async (token, listId, batch) =>
      getList(token, listId).applyChanges(batch),
  };

  return { accounts, calls, limits, lists, subscribers };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
