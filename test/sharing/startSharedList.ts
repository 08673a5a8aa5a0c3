import { loadHousehold, type SampleItem } from "@dev/samples/loadHousehold";
import type { Result } from "@domain/result";
import { parseInvitationCode } from "@domain/sharing/parseInvitationCode";
import { addItem } from "@state/items/addItemThunks";

import { setAppState } from "../fakes/appState";
import { createFakeServer } from "../fakes/backend/server";
import { getItems, getList } from "../startRuntime";
import { runTimers } from "./runTimers";
import { type Device, startDevice } from "./startDevice";

export function unwrapResult<Value>(result: Result<Value>) {
  if (!result.ok) throw new Error(`Expected a success: ${result.message}`);
  return result.value;
}

export async function joinByUrl(
  device: Device,
  url: string,
  displayName: string,
) {
  const { sharing } = device.runtime;
  const invitation = unwrapResult(
    await sharing.previewInvitation(unwrapResult(parseInvitationCode(url))),
  );
  unwrapResult(await sharing.joinList(invitation!, displayName));
  await runTimers();
}

/** Starts Alex's phone with the private list "Weekly" and the stores Market and Bakery. */
export async function startPrivateList(
  items: SampleItem[] = [{ name: "Milk" }],
) {
  const server = createFakeServer();
  const alex = await startDevice(server, "alex");
  alex.dispatch(
    loadHousehold({
      storeNames: ["Market", "Bakery"],
      lists: [{ name: "Weekly", items }],
    }),
  );
  return { server, alex, listId: getList(alex.runtime).header.id };
}

/** Alex has shared "Weekly", and nobody has joined. */
export async function startInvitation(items?: SampleItem[]) {
  const setup = await startPrivateList(items);
  const { sharing } = setup.alex.runtime;
  unwrapResult(await sharing.signInWithApple("Alex"));
  const url = unwrapResult(await sharing.createInvitationUrl(setup.listId));
  await runTimers();
  return { ...setup, url };
}

/** Alex has shared "Weekly" and Sam has joined. Both request logs are empty. */
export async function startSharedList(items?: SampleItem[]) {
  const setup = await startInvitation(items);
  const sam = await startDevice(setup.server, "sam");
  await joinByUrl(sam, setup.url, "Sam");
  setup.alex.network.requests = [];
  sam.network.requests = [];
  return { ...setup, sam };
}

/** Sam has added Jam to Milk. Both apps are in the background, so Alex has not fetched it. */
export async function startWithUnfetchedItem() {
  const setup = await startSharedList();
  setAppState("background");
  setup.sam.dispatch(addItem(setup.listId, { name: "Jam" }));
  await runTimers();
  return setup;
}

/** Returns the sorted item names of "Weekly", each done one followed by " (done)". */
export function readItemNames(device: Device) {
  return getItems(device.runtime)
    .map(({ name, checked }) => (checked ? `${name} (done)` : name))
    .sort();
}
