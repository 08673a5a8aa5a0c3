import { BackendError } from "@api/backend/BackendError";
import type { ServerMessage } from "@api/backend/generated";
import {
  type EventSocketHandlers,
  INVALID_TOKEN_CLOSE_CODE,
} from "@api/backend/openEventSocket";
import type { BackendCalls } from "@services/backendClient/BackendClient";

import { createDelay } from "../../sharing/runTimers";
import { type FakeServer, SERVER_URL } from "./server";

const ABNORMAL_CLOSE_CODE = 1006;

/** Carries one request. `execute` runs it on the server and resolves to the reply. */
export type Transport = (
  execute: () => Promise<unknown>,
  callName: keyof BackendCalls,
) => Promise<unknown>;

export const deliverRequest: Transport = (execute) => execute();

export const dropRequest = () =>
  Promise.reject(new BackendError("unreachable"));

export const dropReply: Transport = (execute) =>
  execute().then(dropRequest, dropRequest);

export const delayReply: Transport = (execute) =>
  execute().finally(() => createDelay(1000));

/** Serialises and parses `value`, so that no object is shared between a device and the server. */
function copyAsJson(value: unknown) {
  return JSON.parse(JSON.stringify(value ?? null));
}

/** One device's connection to `server`. A test sets the faults in `network`, and reads its `requests` and `sockets`. */
export function createFakeBackendClient(server: FakeServer) {
  const network = {
    transport: deliverRequest,
    /** Each carries the next request of its call, in place of `transport`. */
    nextTransports: new Map<keyof BackendCalls, Transport>(),
    deliverMessage: (deliver: () => void) => queueMicrotask(deliver),
    refusesSockets: false,
    requests: [] as (keyof BackendCalls)[],
    /** The open sockets. A silent one delivers nothing, not even its closure. */
    sockets: new Set<{ isSilent: boolean }>(),
  };

  function openEventSocket(token: string, handlers: EventSocketHandlers) {
    const socket = { isSilent: false };
    const callHandler = (handler: () => void) =>
      network.deliverMessage(() => {
        if (network.sockets.has(socket) && !socket.isSilent) handler();
      });
    const sendMessage = (message: ServerMessage) =>
      callHandler(() => handlers.onMessage(message));

    network.sockets.add(socket);
    const user = server.accounts.accessTokens.get(token);
    if (network.refusesSockets) {
      callHandler(() => handlers.onClose(ABNORMAL_CLOSE_CODE));
    } else if (user) {
      server.subscribers.set(sendMessage, user);
      sendMessage({ type: "ready" });
    } else {
      callHandler(() => handlers.onClose(INVALID_TOKEN_CLOSE_CODE));
    }
    return {
      sendPing: () => sendMessage({ type: "pong" }),
      close() {
        network.sockets.delete(socket);
        server.subscribers.delete(sendMessage);
      },
    };
  }

  function sendRequest(callName: keyof BackendCalls, parameters: unknown[]) {
    network.requests.push(callName);
    const transport = network.nextTransports.get(callName) ?? network.transport;
    network.nextTransports.delete(callName);
    const sentParameters = copyAsJson(parameters);
    return transport(
      () =>
        Reflect.apply(server.calls[callName], undefined, sentParameters).then(
          copyAsJson,
        ),
      callName,
    );
  }

  const calls = { ...server.calls };
  for (const callName of Object.keys(calls) as (keyof BackendCalls)[])
    Object.assign(calls, {
      [callName]: (...parameters: unknown[]) =>
        sendRequest(callName, parameters),
    });
  return { ...calls, baseUrl: SERVER_URL, openEventSocket, network };
}
