import type { Item } from "@domain/items/types";
import type { Tombstone } from "@domain/records/types";
import type { SharedHeader } from "@domain/sharing/types";

import { resetFakeAppState } from "../fakes/appState";
import {
  deliverRequest,
  dropRequest,
  type Transport,
} from "../fakes/backend/backendClient";
import { runICloudSyncs } from "../iCloud/startTwoPhones";
import { createDelay } from "../sharing/runTimers";
import { type Device, startDevice, stopDevices } from "../sharing/startDevice";
import { joinByUrl, startSharedList } from "../sharing/startSharedList";

export const DEVICE_COUNT = 4;
export const WRITE_LATENCY_MS = 20;
const MAX_LATENCY_MS = 2000;
/** The longest time for which a request that its sender gave up on can still arrive. */
export const MAX_REQUEST_LIFETIME_MS = 20_000;

const HOUR_MS = 3_600_000;
const CLOCK_OFFSETS_MS = [0, HOUR_MS, -HOUR_MS, 2 * HOUR_MS];

/** A record or tombstone as one edit left it. */
export type LoggedEdit = {
  device: Device;
  time: number;
  entry: Item | SharedHeader | Tombstone;
  /** False when its process was killed too soon after the edit for a save. */
  isDurable: boolean;
  precedesLeaving?: boolean;
};

/** Replaces `Math.random`, from which ids, jitter and faults are drawn, with a Lehmer generator. */
function seedRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  Math.random = () => (state = (state * 48_271) % modulus) / modulus;
}

const drawLatency = (maxMs = MAX_LATENCY_MS) =>
  Math.floor(Math.random() ** 3 * maxMs);

const deliverUnreliably: Transport = async (execute) => {
  const faultDraw = Math.random();
  await createDelay(drawLatency());
  if (faultDraw < 0.1) return dropRequest();
  if (faultDraw < 0.15) {
    void Promise.allSettled([
      createDelay(drawLatency(MAX_REQUEST_LIFETIME_MS)).then(execute),
    ]);
    return dropRequest();
  }
  const reply = execute();
  await Promise.allSettled([reply, createDelay(drawLatency())]);
  return faultDraw < 0.25 ? dropRequest() : reply;
};

export function setFaultsEnabled(
  { network, storage }: Device,
  isEnabled: boolean,
) {
  network.transport = isEnabled ? deliverUnreliably : deliverRequest;
  network.deliverMessage = (deliver) =>
    isEnabled ? setTimeout(deliver, drawLatency()) : queueMicrotask(deliver);
  storage.writeLatencyMs = isEnabled ? WRITE_LATENCY_MS : 0;
}

/** Starts an owner with two phones, a participant and a guest on one list. Each phone has its own clock and an unreliable network. */
export async function createSimulation(seed: number) {
  stopDevices();
  jest.clearAllTimers();
  jest.setSystemTime(Date.UTC(2027, 0, 1));
  resetFakeAppState();
  seedRandom(seed);

  const { server, alex, sam, listId, url } = await startSharedList([
    { name: "Milk", storeName: "Market" },
    { name: "Tea" },
  ]);
  const guest = await startDevice(server, "android");
  await joinByUrl(guest, url, "Guest");
  const secondPhone = await startDevice(server, "alex", "second");
  await runICloudSyncs();
  const devices = [alex, sam, guest, secondPhone];
  for (const device of devices) setFaultsEnabled(device, true);

  return {
    server,
    listId,
    devices,
    owner: alex,
    /** It gets the list through iCloud, and from the server only once a step signs it in. */
    secondPhone,
    ownerPhones: [alex, secondPhone],
    invitationUrl: url,
    edits: [] as LoggedEdit[],
    /** The devices that may have lost their access without knowing it yet. */
    revokedDevices: new Set<Device>(),
    runOnDeviceClock(device: Device, operation: () => void) {
      const now = Date.now();
      jest.setSystemTime(now + CLOCK_OFFSETS_MS[devices.indexOf(device)]!);
      operation();
      jest.setSystemTime(now);
    },
  };
}

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

/** One step of a schedule. `choice` selects the record or value that it uses. */
export type Command = (
  simulation: Simulation,
  device: Device,
  choice: number,
) => void | Promise<void>;
