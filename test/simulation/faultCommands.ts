import { runTimers } from "../sharing/runTimers";
import { type Command, WRITE_LATENCY_MS } from "./simulation";

/** A change can wait for one write in progress before its own. */
const MAX_SAVE_DURATION_MS = 2 * WRITE_LATENCY_MS;

export const FAULT_COMMANDS = {
  advanceTime: (_simulation, _device, choice) =>
    runTimers(Math.round(choice ** 2 / 2)),

  async killApp({ edits }, device) {
    for (const edit of edits)
      if (
        edit.device === device &&
        Date.now() - edit.time <= MAX_SAVE_DURATION_MS
      )
        edit.isDurable = false;

    // Killing the process discards a write in progress.
    const savedValues = new Map(device.storage.values);
    device.runtime.stop();
    await runTimers(WRITE_LATENCY_MS);
    device.storage.values = savedValues;
    await device.restartApp();
  },

  setConnectivity: (_, device, choice) => device.setOnline(choice % 3 !== 0),

  silenceSocket: (_, { network }) =>
    network.sockets.forEach((socket) => (socket.isSilent = true)),

  expireAccessTokens: ({ server }) => server.accounts.accessTokens.clear(),
} satisfies Record<string, Command>;
