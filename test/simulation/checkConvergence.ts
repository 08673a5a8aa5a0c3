import type { ShoppingList } from "@domain/lists/types";
import { isTombstone } from "@domain/records/tombstone";
import { getSharedHeader } from "@domain/sharing/buildChangeBatch";
import { selectList } from "@state/lists/listSelectors";
import { selectIsSignedOut } from "@state/sharing/sharingSlice";
import { MAX_BACKOFF_MS } from "@sync/backoff";

import { runICloudSyncs } from "../iCloud/startTwoPhones";
import { runTimers } from "../sharing/runTimers";
import { indexEntries } from "./editCommands";
import { OTHER_ACCOUNT_NAME, restoreICloud } from "./iCloudCommands";
import { joinList, shareList } from "./membershipCommands";
import {
  type LoggedEdit,
  MAX_REQUEST_LIFETIME_MS,
  setFaultsEnabled,
  type Simulation,
} from "./simulation";

/** Ends the faults and lets the app's own timers recover. Only a device without access shares or joins. */
async function recoverFromFaults(simulation: Simulation) {
  for (const device of simulation.devices) {
    setFaultsEnabled(device, false);
    device.setOnline(true);
  }
  simulation.ownerPhones.forEach(restoreICloud);
  await runTimers(MAX_REQUEST_LIFETIME_MS + MAX_BACKOFF_MS);

  if (
    simulation.devices.some(
      ({ state }) =>
        !selectIsSignedOut(state) &&
        !selectList(state, simulation.listId)?.isShared,
    )
  )
    await shareList(simulation);
  for (const device of simulation.devices)
    if (!selectList(device.state, simulation.listId)?.isShared)
      await joinList(simulation, device);
  await runICloudSyncs();
}

function getSharedContent({ header, items, listStores }: ShoppingList) {
  const { name, icon, fieldVersions } = getSharedHeader(header);
  return { name, icon, fieldVersions, items, listStores };
}

/** States the merge rule again, without the code under test. */
function isPreserved(
  edited: LoggedEdit["entry"],
  final: LoggedEdit["entry"] | undefined,
) {
  if (!final) return false;
  if (isTombstone(final)) return true;
  if (isTombstone(edited)) return false;
  return Object.entries(edited.fieldVersions).every(([name, version]) => {
    const finalVersion = Reflect.get(final.fieldVersions, name);
    return finalVersion === version
      ? Reflect.get(final, name) === Reflect.get(edited, name)
      : finalVersion > version;
  });
}

function checkPrivateData({ owner, secondPhone }: Simulation) {
  expect(secondPhone.state.stores).toEqual(owner.state.stores);
  expect(new Set(secondPhone.state.history.entries)).toEqual(
    new Set(owner.state.history.entries),
  );
  expect(owner.syncStore.cloud.getValues(OTHER_ACCOUNT_NAME).size).toBe(0);
}

export async function checkConvergence(simulation: Simulation) {
  await recoverFromFaults(simulation);
  checkPrivateData(simulation);
  const { devices, edits, listId, owner, revokedDevices } = simulation;
  const ownerList = selectList(owner.state, listId)!;

  for (const device of devices) {
    const list = selectList(device.state, listId)!;
    expect(list).toMatchObject({
      isShared:
        device !== simulation.secondPhone || !selectIsSignedOut(device.state),
      outbox: [],
    });
    expect(getSharedContent(list)).toEqual(getSharedContent(ownerList));
  }

  const finalEntries = indexEntries(ownerList);
  // Leaving a list to which one has lost access discards the unsent edits.
  const lostEdits = edits
    .filter(
      ({ isDurable, precedesLeaving, device }) =>
        isDurable && !(precedesLeaving && revokedDevices.has(device)),
    )
    .filter(({ entry }) => !isPreserved(entry, finalEntries.get(entry.id)));
  expect(lostEdits.map(({ entry }) => entry)).toEqual([]);

  const deletedIds = edits
    .filter(({ entry }) => isTombstone(entry))
    .map(({ entry }) => entry.id);
  expect(deletedIds).toEqual(
    expect.arrayContaining(Object.keys(ownerList.items.tombstones)),
  );
}
