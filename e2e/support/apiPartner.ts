import { randomUUID } from "node:crypto";

import { createItem, createItemDraft } from "@domain/items/item";
import { createRecord } from "@domain/records/editRecord";
import { findStoreByName } from "@domain/stores/store";
import { createHttpBackendClient } from "@services/backendClient/httpBackendClient";

import type { TestServer } from "./testServer";

/** Signs in a person who uses the API directly, which is much cheaper than a second browser. */
export async function signInPartner(server: TestServer, displayName: string) {
  const backend = createHttpBackendClient(server.url);
  const { nonce } = await backend.createNonce();
  const { accessToken, userId } = await backend.createSession({
    identityToken: `test:${randomUUID()}:${nonce}`,
    displayName,
  });
  const context = {
    now: Date.now(),
    nonce: "00000000",
    authorId: userId,
    createId: randomUUID,
  };
  let listId = "";

  async function addItems(names: string[], storeName: string | null = null) {
    const { listStores } = await backend.getChanges(accessToken, listId, null);
    const storeId = findStoreByName(listStores, storeName)?.id;
    for (const name of names) {
      const fields = {
        ...createItemDraft({ name, storeId }),
        checked: false,
        checkedAt: null,
        sortIndex: Date.now(),
      };
      await backend.putItem(accessToken, createItem(listId, fields, context));
    }
  }

  return {
    addItems,
    async deleteItem(name: string) {
      const { items } = await backend.getChanges(accessToken, listId, null);
      const itemTombstones = items
        .filter((item) => item.name === name)
        .map(({ id }) => ({ id, deletedAt: Date.now(), deletedBy: userId }));
      await backend.uploadChanges(accessToken, listId, {
        header: null,
        items: [],
        listStores: [],
        itemTombstones,
        listStoreTombstones: [],
      });
    },
    async joinList(code: string) {
      ({ listId } = await backend.acceptInvitation(accessToken, code));
    },
    /** Returns the invitation code. */
    async shareCampingList() {
      const header = createRecord(
        { name: "Camping trip", icon: "camping" },
        context,
      );
      const { code } = await backend.shareList(accessToken, {
        create: true,
        header,
      });
      listId = header.id;
      await addItems(["Marshmallows", "Gas canister", "Porridge oats"]);
      return code;
    },
    stopSharing: () => backend.unshareList(accessToken, listId, null),
  };
}
