import { type Household, loadHousehold } from "@dev/samples/loadHousehold";
import type { Services } from "@services/types";

import { createRuntime, type Runtime } from "../src/runtime";
import { createTestServices } from "./createTestServices";

const startedRuntimes: Runtime[] = [];

afterEach(() => startedRuntimes.splice(0).forEach((runtime) => runtime.stop()));

export type RuntimeOptions = Household & { services?: Partial<Services> };

/** Starts the real runtime on stand-in services and the fake device storage, and loads `household`. */
export async function startRuntime({
  services,
  ...household
}: RuntimeOptions = {}) {
  const runtime = createRuntime({ ...createTestServices(), ...services });
  startedRuntimes.push(runtime);
  await runtime.start();
  runtime.reduxStore.dispatch(loadHousehold(household));
  await jest.advanceTimersByTimeAsync(0);
  return runtime;
}

/** Ends `runtime` like a killed process, and starts another on the same storage and services. */
export async function restartRuntime(runtime: Runtime) {
  await jest.advanceTimersByTimeAsync(0);
  runtime.stop();
  return startRuntime({ services: runtime.services });
}

export function getList(runtime: Runtime, name = "Weekly") {
  const list = Object.values(runtime.reduxStore.getState().lists.records).find(
    ({ header }) => header.name === name,
  );
  if (!list) throw new Error(`No list is named "${name}"`);
  return list;
}

export function getItems(runtime: Runtime, listName?: string) {
  return Object.values(getList(runtime, listName).items.records);
}

export function getItem(runtime: Runtime, name: string, listName?: string) {
  const item = getItems(runtime, listName).find(
    (candidate) => candidate.name === name,
  );
  if (!item) throw new Error(`No item is named "${name}"`);
  return item;
}
