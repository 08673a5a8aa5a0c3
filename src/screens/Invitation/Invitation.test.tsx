import { screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { Linking } from "react-native";

import { deliverRequest, dropRequest } from "@test/fakes/backend/backendClient";
import { setOnline } from "@test/fakes/netInfo";
import {
  fillField,
  openUrl,
  pressButton,
  readRows,
  restartApp,
  submitField,
} from "@test/renderApp";
import {
  queryButton,
  renderInvitee,
  renderJoinedList,
  runAndRender,
  submitInvitationLink,
} from "@test/sharing/renderSharedList";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const PREVIEW_TEXT = "Alex invited you · 1 item";
const JOINED_ROWS = ["# No store", "Milk"];

describe("opening", () => {
  test("a link at cold start shows the preview", async () => {
    const { runtime, url } = await renderInvitee();
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValueOnce(`${url}?utm_source=chat`);

    await restartApp(runtime);

    expect(screen.getByText(PREVIEW_TEXT)).toBeOnTheScreen();
  });

  test("a link at warm start keeps the draft under it", async () => {
    const { url } = await renderInvitee();
    await pressButton("New list");
    fillField("List name", "Camping");

    await openUrl(url.replace("https://punnet.test/", "punnet://"));
    expect(screen.getByText(PREVIEW_TEXT)).toBeOnTheScreen();
    await pressButton("Close");

    expect(screen.getByLabelText("List name")).toHaveDisplayValue("Camping");
  });

  test.each([
    [
      "the invitation in a message",
      (url: string) => `Join me: ${url}!`,
      PREVIEW_TEXT,
    ],
    [
      "an error for other text",
      () => "See you at six",
      "That isn't a Punnet invitation link.",
    ],
    [
      "an error for an empty clipboard",
      () => "",
      "There's nothing to paste. Copy the link first.",
    ],
  ])("Paste link shows %s", async (_, getClipboardText, expectedText) => {
    const { url } = await renderInvitee();
    jest.mocked(getStringAsync).mockResolvedValue(getClipboardText(url));

    await pressButton("Join");
    await pressButton("Paste link");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("Paste link reports a clipboard that cannot be read", async () => {
    await renderInvitee();
    jest.mocked(getStringAsync).mockRejectedValue(new Error("Access denied"));

    await pressButton("Join");
    await pressButton("Paste link");

    expect(screen.getByText(/^There's nothing to paste/)).toBeOnTheScreen();
  });

  test("closing a typed link asks first", async () => {
    await renderInvitee();
    await pressButton("Join");
    fillField("Invitation link", "punnet.test/i/0123");

    await pressButton("Close");

    expect(queryButton("Discard")).toBeOnTheScreen();
  });

  test("a truncated link says so", async () => {
    const { url } = await renderInvitee();

    await openUrl(url.slice(0, -4));

    expect(screen.getByText("This link is incomplete")).toBeOnTheScreen();
  });

  test("a withdrawn invitation has expired", async () => {
    const { alex, listId, url } = await renderInvitee();
    await alex.runtime.sharing.stopSharing(listId);

    await openUrl(url);

    expect(screen.getByText("This invitation has expired")).toBeOnTheScreen();
  });

  test("an invitation opened offline loads once the phone is online", async () => {
    const { url } = await renderInvitee();
    await runAndRender(() => setOnline(false));
    await openUrl(url);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();

    await runAndRender(() => setOnline(true));

    expect(screen.getByText(PREVIEW_TEXT)).toBeOnTheScreen();
  });

  test("a failed preview can be retried", async () => {
    const { network, url } = await renderInvitee();
    network.transport = dropRequest;
    await openUrl(url);
    network.transport = deliverRequest;

    await pressButton("Try again");

    expect(screen.getByText(PREVIEW_TEXT)).toBeOnTheScreen();
  });
});

describe("joining", () => {
  test.each([
    ["sam", "createSession"],
    ["android", "createGuestSession"],
  ] as const)(
    "as %s calls %s and opens the list",
    async (accountName, callName) => {
      const { network } = await renderJoinedList(accountName);

      expect(network.requests).toContain(callName);
      expect(readRows()).toEqual(JOINED_ROWS);
    },
  );

  test.each([
    ["sam", 1],
    ["android", 0],
  ] as const)(
    "as %s shows %d notice of Apple's sign-in",
    async (accountName, expectedCount) => {
      const { url } = await renderInvitee(accountName);

      await submitInvitationLink(url);

      expect(screen.queryAllByText(/sign in with Apple/)).toHaveLength(
        expectedCount,
      );
    },
  );

  test("a member is offered the list instead", async () => {
    const { url } = await renderJoinedList();
    await pressButton("Back");

    await openUrl(url);
    await pressButton("Open list");

    expect(readRows()).toEqual(JOINED_ROWS);
  });

  test("closing a typed name asks first", async () => {
    const { url } = await renderInvitee();
    await openUrl(url);
    fillField("Your name", "Sam");

    await pressButton("Close");

    expect(queryButton("Discard")).toBeOnTheScreen();
  });

  test("an iPhone that is signed out of iCloud is asked to sign in", async () => {
    const { url } = await renderInvitee("none");

    await submitInvitationLink(url);

    expect(screen.getByText("Sign in to iCloud to join")).toBeOnTheScreen();
  });

  test("a list whose first fetch fails does not look empty", async () => {
    const { network, url } = await renderInvitee();
    network.transport = (execute, callName) =>
      callName === "getChanges" ? dropRequest() : execute();
    await openUrl(url);

    await submitField("Your name", "Sam");

    expect(screen.getByText("You've joined")).toBeOnTheScreen();
  });
});
