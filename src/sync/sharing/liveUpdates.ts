import type { ServerMessage, Session } from "@api/backend/generated";
import {
  type EventSocket,
  INVALID_TOKEN_CLOSE_CODE,
} from "@api/backend/openEventSocket";
import { listsConfirmed } from "@state/sharing/sharingSlice";

import { createRetryTimer } from "../backoff";
import type { SharingContext } from "./sessionClient";
import type { SyncScheduler } from "./syncScheduler";

export const POLL_INTERVAL_MS = 30_000;
export const HEARTBEAT_INTERVAL_MS = 15_000;
export const SOCKET_REPLY_TIMEOUT_MS = 10_000;

/** Keeps the one socket open, and polls while it is down. Returns the function that stops both. */
export function startLiveUpdates(
  { client, dispatch, getState, services }: SharingContext,
  scheduler: SyncScheduler,
): () => void {
  const reconnectTimer = createRetryTimer();
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
  let socket: EventSocket | undefined;
  let isReady = false;
  let isStopped = false;

  function closeSocket(): void {
    clearTimeout(heartbeatTimer);
    socket?.close();
    socket = undefined;
    isReady = false;
  }

  /** `rejectedSession` is the session whose access token the server refused. */
  function scheduleReconnect(rejectedSession?: Session): void {
    closeSocket();
    if (!isStopped)
      reconnectTimer.scheduleRetry(() => openSocket(rejectedSession));
  }

  function startReplyTimeout(): void {
    heartbeatTimer = setTimeout(
      () => scheduleReconnect(),
      SOCKET_REPLY_TIMEOUT_MS,
    );
  }

  function sendHeartbeat(): void {
    startReplyTimeout();
    socket?.sendPing();
  }

  function handleMessage(message: ServerMessage): void {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    switch (message.type) {
      case "ready":
        isReady = true;
        reconnectTimer.resetBackoff();
        // Changes made before "ready" produced no event.
        void scheduler.syncAllLists();
        break;
      case "change":
        void scheduler.syncIfStale(message.listId, message.cursor);
        break;
      case "pong":
        if (getState().sharing.isServerReachable)
          dispatch(listsConfirmed(Date.now()));
        break;
    }
  }

  async function openSocket(rejectedSession?: Session): Promise<void> {
    try {
      if (rejectedSession) await client.refreshSession(rejectedSession);
      const session = await client.getSession();
      if (isStopped) return;
      startReplyTimeout();
      socket = services.backendClient.openEventSocket(session.accessToken, {
        onMessage: handleMessage,
        onClose: (closeCode) =>
          scheduleReconnect(
            closeCode === INVALID_TOKEN_CLOSE_CODE ? session : undefined,
          ),
      });
    } catch {
      scheduleReconnect(rejectedSession);
    }
  }

  const pollTimer = setInterval(() => {
    if (!isReady) void scheduler.syncAllLists();
  }, POLL_INTERVAL_MS);
  void scheduler.syncAllLists();
  void openSocket();

  return () => {
    isStopped = true;
    clearInterval(pollTimer);
    reconnectTimer.resetBackoff();
    closeSocket();
  };
}
