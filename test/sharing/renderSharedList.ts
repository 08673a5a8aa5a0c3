import { act, screen } from "@testing-library/react-native";

import type { SampleItem } from "@dev/samples/loadHousehold";
import type { TestAccountName } from "@dev/sharing/testAccounts";
import type { AppThunk } from "@state/reduxStore";

import { createTestServices } from "../createTestServices";
import {
  advanceTime,
  pressButton,
  renderApp,
  renderOpenList,
  submitField,
} from "../renderApp";
import { createFakeServer } from "../fakes/backend/server";
import { type Device, startDevice } from "./startDevice";
import { joinByUrl, startInvitation } from "./startSharedList";

/** Runs `operation`, such as a partner's command, and renders its effects. */
export async function runAndRender(operation: () => unknown) {
  await act(async () => void (await operation()));
  await advanceTime(0);
}

export function dispatchOnDevice(device: Device, thunk: AppThunk<unknown>) {
  return runAndRender(() => device.dispatch(thunk));
}

export async function submitInvitationLink(text: string) {
  await pressButton(/^Join( a shared list)?$/);
  await submitField("Invitation link", text);
}

/** Renders Lists home for `accountName`, while Alex, on another phone, has an invitation to "Weekly". */
export async function renderInvitee(
  accountName: TestAccountName = "sam",
  items?: SampleItem[],
) {
  const setup = await startInvitation(items);
  const services = createTestServices(accountName, setup.server);
  const runtime = await renderApp({ services, lists: [{ name: "Hardware" }] });
  return { ...setup, runtime, network: services.backendClient.network };
}

/** Renders "Weekly" on the phone of Sam, who has just joined it. */
export async function renderJoinedList(
  ...parameters: Parameters<typeof renderInvitee>
) {
  const setup = await renderInvitee(...parameters);
  await submitInvitationLink(setup.url);
  await submitField("Your name", "Sam");
  return setup;
}

/** Renders the Share sheet of the private list "Weekly". */
export async function renderShareSheet(accountName: TestAccountName = "alex") {
  const server = createFakeServer();
  const services = createTestServices(accountName, server);
  await renderOpenList([{ name: "Milk" }], { services });
  await pressButton("Share list");
  return { server, services, network: services.backendClient.network };
}

/** Renders the Share sheet of Alex, whose invitation Sam has accepted on another phone. */
export async function renderOwnerSheet() {
  const setup = await renderShareSheet();
  await submitField("Your name", "Alex");
  await pressButton("Send invitation");
  const sam = await startDevice(setup.server, "sam");
  const [invitationText] =
    setup.services.platformDialogs.shareText.mock.lastCall;
  await runAndRender(() => joinByUrl(sam, invitationText, "Sam"));
  return { ...setup, sam };
}

export const queryButton = (name: string) =>
  screen.queryByRole("button", { name });
