import { BackendError, hasErrorCode } from "@api/backend/BackendError";
import type { Session } from "@api/backend/generated";
import { zSession } from "@api/backend/generated/zod.gen";
import type { BackendCalls } from "@services/backendClient/BackendClient";
import { selectIsOnline } from "@state/connectivity/connectivitySlice";
import { sessionChanged, sessionExpired } from "@state/sharing/sharingSlice";
import { decodeValue, encodeValue } from "@storage/envelope";

import { rejectOnNetworkChange } from "./rejectOnNetworkChange";
import type { SyncDependencies } from "../types";

type SessionClient = {
  /** Reads the stored session, unless that has already succeeded. */
  loadSession: () => Promise<void>;
  /** Rejects with `invalid_refresh_token` when the user is signed out. */
  getSession: () => Promise<Session>;
  saveSession: (session: Session | null) => Promise<void>;
  /** Replaces the access token of `staleSession`. Concurrent callers share one request. */
  refreshSession: (staleSession: Session) => Promise<void>;
  sendAnonymousRequest: <Body>(
    request: (backend: BackendCalls) => Promise<Body>,
  ) => Promise<Body>;
  /** After a 401, refreshes the access token silently and repeats `request` once. */
  sendRequest: <Body>(
    request: (backend: BackendCalls, token: string) => Promise<Body>,
  ) => Promise<Body>;
};

export type SharingContext = SyncDependencies & { client: SessionClient };

/** Holds the tokens, which stay out of Redux and AsyncStorage, and adds them to requests. */
export function createSessionClient({
  dispatch,
  getState,
  services: { backendClient, credentialStorage },
  signal,
}: SyncDependencies): SessionClient {
  let currentSession: Session | null | undefined;
  let activeRefresh: Promise<void> | undefined;

  function setSession(session: Session | null): void {
    currentSession = session;
    const profile = session && {
      userId: session.userId,
      displayName: session.displayName,
      isGuest: session.isGuest,
    };
    dispatch(sessionChanged(profile));
  }

  async function loadSession(): Promise<void> {
    if (currentSession !== undefined) return;
    const text = await credentialStorage.readCredentials();
    const decoded = text === null ? undefined : decodeValue(text, zSession);
    if (currentSession === undefined)
      setSession(decoded?.status === "valid" ? decoded.value : null);
  }

  async function getSession(): Promise<Session> {
    await loadSession();
    if (currentSession) return currentSession;
    throw new BackendError("invalid_refresh_token", "There is no session");
  }

  async function saveSession(session: Session | null): Promise<void> {
    setSession(session);
    if (session) await credentialStorage.writeCredentials(encodeValue(session));
    else await credentialStorage.deleteCredentials();
  }

  const sendAnonymousRequest: SessionClient["sendAnonymousRequest"] = async (
    request,
  ) => {
    if (signal.aborted || !selectIsOnline(getState()))
      throw new BackendError("unreachable", "The device is offline");
    return request(backendClient);
  };

  async function exchangeRefreshToken(refreshToken: string): Promise<void> {
    // A sign-in or an account deletion during the request makes its response obsolete.
    const isCurrent = (): boolean =>
      currentSession?.refreshToken === refreshToken;
    try {
      const session = await sendAnonymousRequest((backend) =>
        rejectOnNetworkChange(backend.refreshSession(refreshToken)),
      );
      if (isCurrent()) await saveSession(session);
    } catch (error) {
      if (hasErrorCode(error, "invalid_refresh_token") && isCurrent()) {
        currentSession = null;
        dispatch(sessionExpired());
      }
      throw error;
    }
  }

  async function refreshSession(staleSession: Session): Promise<void> {
    if (currentSession?.accessToken !== staleSession.accessToken) return;
    activeRefresh ??= exchangeRefreshToken(staleSession.refreshToken).finally(
      () => {
        activeRefresh = undefined;
      },
    );
    await activeRefresh;
  }

  const sendRequest: SessionClient["sendRequest"] = async (request) => {
    const sendWithSession = ({
      accessToken,
    }: Session): ReturnType<typeof request> =>
      sendAnonymousRequest((backend) => request(backend, accessToken));

    const session = await getSession();
    try {
      return await sendWithSession(session);
    } catch (error) {
      if (!hasErrorCode(error, "invalid_token")) throw error;
      await refreshSession(session);
      return sendWithSession(await getSession());
    }
  };

  return {
    loadSession,
    getSession,
    saveSession,
    refreshSession,
    sendAnonymousRequest,
    sendRequest,
  };
}
