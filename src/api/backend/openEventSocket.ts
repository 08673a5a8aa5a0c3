import type { ClientMessage, ServerMessage } from "./generated";
import { zServerMessage } from "./generated/zod.gen";

export const INVALID_TOKEN_CLOSE_CODE = 4401;

export type EventSocketHandlers = {
  onMessage: (message: ServerMessage) => void;
  onClose: (closeCode: number) => void;
};

export type EventSocket = {
  sendPing: () => void;
  /** No handler is called afterwards. */
  close: () => void;
};

/** Returns undefined for a message that this version of the app does not know. */
function parseMessage(text: string): ServerMessage | undefined {
  try {
    return zServerMessage.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function openEventSocket(
  baseUrl: string,
  accessToken: string,
  { onMessage, onClose }: EventSocketHandlers,
): EventSocket {
  const socket = new WebSocket(`${baseUrl.replace(/^http/, "ws")}/events`);
  const sendMessage = (message: ClientMessage): void =>
    socket.send(JSON.stringify(message));

  socket.onopen = () =>
    sendMessage({ type: "authenticate", token: accessToken });
  socket.onclose = ({ code }) => onClose(code);
  socket.onmessage = ({ data }) => {
    const message = parseMessage(data);
    if (message) onMessage(message);
  };

  return {
    sendPing: () => sendMessage({ type: "ping" }),
    close() {
      socket.onopen = socket.onclose = socket.onmessage = null;
      socket.close();
    },
  };
}
