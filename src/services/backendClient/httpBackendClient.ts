import * as sdk from "@api/backend/generated";
import { createClient } from "@api/backend/generated/client";
import { openEventSocket } from "@api/backend/openEventSocket";
import { readResponse } from "@api/backend/readResponse";

import type { BackendClient } from "./BackendClient";

export const REQUEST_TIMEOUT_MS = 20_000;

export function createHttpBackendClient(serverUrl: string): BackendClient {
  const baseUrl = serverUrl.replace(/\/+$/, "");
  const client = createClient({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
  });
  return {
    baseUrl,
    openEventSocket: (token, handlers) =>
      openEventSocket(baseUrl, token, handlers),
    createNonce: () => readResponse(sdk.createNonce({ client })),
    createSession: (body) => readResponse(sdk.createSession({ client, body })),
    createGuestSession: (body) =>
      readResponse(sdk.createGuestSession({ client, body })),
    refreshSession: (refreshToken) =>
      readResponse(sdk.refreshSession({ client, body: { refreshToken } })),
    updateProfile: (auth, displayName) =>
      readResponse(sdk.updateProfile({ client, auth, body: { displayName } })),
    deleteAccount: (auth) => readResponse(sdk.deleteAccount({ client, auth })),
    getLists: (auth) => readResponse(sdk.getLists({ client, auth })),
    shareList: (auth, body) =>
      readResponse(
        sdk.shareList({ client, auth, path: { listId: body.header.id }, body }),
      ),
    unshareList: (auth, listId, cursor) =>
      readResponse(
        sdk.unshareList({ client, auth, path: { listId }, query: { cursor } }),
      ),
    removeParticipant: (auth, listId, userId) =>
      readResponse(
        sdk.removeParticipant({ client, auth, path: { listId, userId } }),
      ),
    previewInvitation: (code) =>
      readResponse(sdk.previewInvitation({ client, path: { code } })),
    acceptInvitation: (auth, code) =>
      readResponse(sdk.acceptInvitation({ client, auth, path: { code } })),
    getChanges: (auth, listId, since) =>
      readResponse(
        sdk.getChanges({ client, auth, path: { listId }, query: { since } }),
      ),
    putItem: (auth, body) =>
      readResponse(
        sdk.putItem({ client, auth, path: { itemId: body.id }, body }),
      ),
    uploadChanges: (auth, listId, body) =>
      readResponse(sdk.uploadChanges({ client, auth, path: { listId }, body })),
  };
}
