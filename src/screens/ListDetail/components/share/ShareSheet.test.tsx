import { screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { isAccessRevoked } from "@domain/sharing/membership";
import { setAppState } from "@test/fakes/appState";
import { delayReply, dropRequest } from "@test/fakes/backend/backendClient";
import { setOnline } from "@test/fakes/netInfo";
import {
  advanceTime,
  fillField,
  pressButton,
  submitField,
} from "@test/renderApp";
import {
  queryButton,
  renderJoinedList,
  renderOwnerSheet,
  renderShareSheet,
  runAndRender,
} from "@test/sharing/renderSharedList";
import { getList } from "@test/startRuntime";

const UNREACHABLE_MESSAGE = /^Couldn't reach Punnet/;

async function renderSignedInSheet() {
  const setup = await renderShareSheet();
  await submitField("Your name", "Alex");
  return setup;
}

describe("before sharing", () => {
  test("an Android phone is told how to get invited", async () => {
    await renderShareSheet("android");

    expect(screen.getByText(/ask them to invite you back/)).toBeOnTheScreen();
  });

  test("an Android phone sends the list as text", async () => {
    const { services } = await renderShareSheet("android");

    await pressButton("Send as text");

    expect(services.platformDialogs.shareText).toHaveBeenCalledWith(
      "🛒 Weekly\n\n• Milk",
    );
  });

  test("returning from Settings signed in to iCloud continues to the name", async () => {
    const { services } = await renderShareSheet("none");
    services.syncStore.getAccountStatus = async () => "signedIn";

    await runAndRender(() => setAppState("active"));

    expect(screen.getByLabelText("Your name")).toBeOnTheScreen();
  });

  test("a blank name is refused before any request", async () => {
    const { network } = await renderShareSheet();

    await submitField("Your name", " ");

    expect(screen.getByText("Enter your name.")).toBeOnTheScreen();
    expect(network.requests).toEqual([]);
  });

  test.each([
    ["a valid name closes the keyboard", "Alex", 1],
    ["a blank name leaves the keyboard open", " ", 0],
  ])("submitting %s", async (_, name, expectedCallCount) => {
    const { network } = await renderShareSheet();
    network.transport = dropRequest;
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

    await submitField("Your name", name);

    expect(dismissKeyboard).toHaveBeenCalledTimes(expectedCallCount);
  });

  test("a failed sign-in keeps the typed name", async () => {
    const { network } = await renderShareSheet();
    network.transport = dropRequest;

    await submitField("Your name", "Alex");

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Alex");
  });

  test("closing a typed name asks first", async () => {
    await renderShareSheet();
    fillField("Your name", "Alex");

    await pressButton("Close");

    expect(queryButton("Discard")).toBeOnTheScreen();
  });
});

describe("inviting", () => {
  test("the system's share dialog gets the list's name and link", async () => {
    const { services } = await renderSignedInSheet();

    await pressButton("Send invitation");

    expect(services.platformDialogs.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/“Weekly”.* https:\/\/punnet.test\/i\/\w{32}$/),
    );
  });

  test("the link can be shown as a QR code", async () => {
    await renderSignedInSheet();

    await pressButton("Show QR code");

    expect(screen.getByLabelText("Invitation QR code")).toBeOnTheScreen();
  });

  test("the QR code can be hidden offline", async () => {
    await renderSignedInSheet();
    await pressButton("Show QR code");
    await runAndRender(() => setOnline(false));

    await pressButton("Hide QR code");

    expect(screen.queryByLabelText("Invitation QR code")).toBeNull();
  });

  test("closing the sheet during the request opens no dialog later", async () => {
    const { services, network } = await renderSignedInSheet();
    network.nextTransports.set("shareList", delayReply);
    await pressButton("Send invitation");
    expect(queryButton("Creating a link…")).toBeBusy();

    await pressButton("Close");
    await advanceTime(1000);

    expect(services.platformDialogs.shareText).not.toHaveBeenCalled();
  });

  test("a failed request shows its error", async () => {
    const { network } = await renderSignedInSheet();
    network.transport = dropRequest;

    await pressButton("Send invitation");

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  });

  test("a share dialog that fails to open is reported", async () => {
    const { services } = await renderSignedInSheet();
    services.platformDialogs.shareText.mockRejectedValue(
      new Error("No activity"),
    );

    await pressButton("Send invitation");

    expect(
      screen.getByText("Couldn't send the invitation. Try again."),
    ).toBeOnTheScreen();
  });

  test("Send invitation is disabled offline, with the reason", async () => {
    await renderSignedInSheet();

    await runAndRender(() => setOnline(false));

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
    expect(queryButton("Send invitation")).toBeDisabled();
  });
});

describe("the owner", () => {
  test("removes a participant after confirming", async () => {
    const { sam } = await renderOwnerSheet();

    await pressButton("Remove Sam");
    await pressButton("Remove");

    expect(screen.getByText("Only you so far")).toBeOnTheScreen();
    expect(isAccessRevoked(getList(sam.runtime))).toBe(true);
  });

  test("stops sharing and keeps a private list", async () => {
    await renderOwnerSheet();

    await pressButton("Stop sharing");
    await pressButton("Stop sharing");
    await pressButton("Back");

    expect(queryButton("Weekly")).toHaveAccessibilityValue({
      text: "1/1 to buy",
    });
  });

  test("is told when stopping fails", async () => {
    const { network } = await renderOwnerSheet();
    await pressButton("Stop sharing");
    network.transport = dropRequest;

    await pressButton("Stop sharing");

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  });

  test("cannot cancel a request that has been sent", async () => {
    const { network } = await renderOwnerSheet();
    await pressButton("Stop sharing");
    network.transport = delayReply;

    await pressButton("Stop sharing");

    expect(queryButton("Cancel")).toBeDisabled();
  });
});

describe("a participant", () => {
  test.each(["Share list", "List menu"])(
    "leaves from %s",
    async (buttonName) => {
      await renderJoinedList();

      await pressButton(buttonName);
      await pressButton("Leave");
      await pressButton("Leave list");

      expect(queryButton("Hardware")).toBeOnTheScreen();
      expect(queryButton("Weekly")).toBeNull();
    },
  );

  test("cannot delete the list", async () => {
    await renderJoinedList();

    await pressButton("List menu");

    expect(queryButton("Delete")).toBeNull();
  });
});
