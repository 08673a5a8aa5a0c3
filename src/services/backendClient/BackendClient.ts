import type {
  ChangeBatch,
  ChangesPage,
  GuestRequest,
  InvitationLink,
  InvitationPreview,
  Item,
  JoinedList,
  ListSummaries,
  Profile,
  Session,
  ShareRequest,
  SignInNonce,
  SignInRequest,
} from "@api/backend/generated";
import type {
  EventSocket,
  EventSocketHandlers,
} from "@api/backend/openEventSocket";

/** The server's HTTP calls. `token` is an access token. A failed call rejects with a BackendError. */
export type BackendCalls = {
  createNonce: () => Promise<SignInNonce>;
  createSession: (request: SignInRequest) => Promise<Session>;
  createGuestSession: (request: GuestRequest) => Promise<Session>;
  refreshSession: (refreshToken: string) => Promise<Session>;
  updateProfile: (token: string, displayName: string) => Promise<Profile>;
  deleteAccount: (token: string) => Promise<unknown>;
  getLists: (token: string) => Promise<ListSummaries>;
  shareList: (token: string, request: ShareRequest) => Promise<InvitationLink>;
  /** With `cursor`, it is refused while the list has later changes. */
  unshareList: (
    token: string,
    listId: string,
    cursor: string | null,
  ) => Promise<unknown>;
  removeParticipant: (
    token: string,
    listId: string,
    userId: string,
  ) => Promise<unknown>;
  previewInvitation: (code: string) => Promise<InvitationPreview>;
  acceptInvitation: (token: string, code: string) => Promise<JoinedList>;
  getChanges: (
    token: string,
    listId: string,
    since: string | null,
  ) => Promise<ChangesPage>;
  putItem: (token: string, item: Item) => Promise<unknown>;
  uploadChanges: (
    token: string,
    listId: string,
    batch: ChangeBatch,
  ) => Promise<unknown>;
};

export type BackendClient = BackendCalls & {
  /** The server's address, with which its invitation links start. */
  baseUrl: string;
  openEventSocket: (
    token: string,
    handlers: EventSocketHandlers,
  ) => EventSocket;
};
