import type { SampleItem } from "@dev/samples/loadHousehold";
import { SYNC_DELAY_MS } from "@sync/iCloud/createICloudSync";

import type { FakeServer } from "../fakes/backend/server";
import { runTimers } from "../sharing/runTimers";
import { type Device, startDevice } from "../sharing/startDevice";
import { startPrivateList } from "../sharing/startSharedList";

/** Lets every phone publish, merge the others' replicas and publish the result. */
export const runICloudSyncs = () => runTimers(5 * SYNC_DELAY_MS);

/** Starts another phone on Alex's iCloud account, not signed in to the server. */
export async function startSecondPhone(server: FakeServer) {
  const secondPhone = await startDevice(server, "alex", "second");
  await runICloudSyncs();
  return secondPhone;
}

/** Alex's two phones have synced the private list "Weekly". */
export async function startTwoPhones(items?: SampleItem[]) {
  const setup = await startPrivateList(items);
  return { ...setup, secondPhone: await startSecondPhone(setup.server) };
}

/** Runs `applyEdits` while `phone` is offline, then reconnects it and syncs. */
export async function editWhileOffline(
  phone: Device,
  applyEdits: () => unknown,
) {
  phone.setOnline(false);
  await applyEdits();
  await runICloudSyncs();
  phone.setOnline(true);
  await runICloudSyncs();
}

export function readHistoryNames({ state }: Device) {
  return state.history.entries.map((entry) => entry.displayName);
}
