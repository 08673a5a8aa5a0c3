import { screen } from "@testing-library/react-native";

import { TOAST_DURATION_MS } from "@components/notices/ToastHost";
import { WAITING_STATUS_DELAY_MS } from "@components/sharing/useSyncStatus";
import { addItem } from "@state/items/addItemThunks";
import { deleteItem } from "@state/items/deleteItemThunks";
import { toggleItem, updateItem } from "@state/items/editItemThunks";
import { selectProfile } from "@state/sharing/sharingSlice";
import { delayReply } from "@test/fakes/backend/backendClient";
import { setOnline } from "@test/fakes/netInfo";
import {
  advanceTime,
  fillField,
  pressButton,
  pressCheckbox,
  readRows,
  restartApp,
  submitField,
} from "@test/renderApp";
import {
  dispatchOnDevice,
  queryButton,
  renderJoinedList,
  runAndRender,
} from "@test/sharing/renderSharedList";
import { getItem } from "@test/startRuntime";

test("the share button names the others", async () => {
  await renderJoinedList();

  expect(queryButton("Share list")).toHaveAccessibilityValue({
    text: "Shared with Alex",
  });
});

describe("the sync line", () => {
  test("counts the waiting changes when every request hangs after a cold start", async () => {
    const { runtime, network } = await renderJoinedList();
    network.transport = () => new Promise(() => {});
    await restartApp(runtime);
    await pressButton("Recent list Weekly");

    await pressCheckbox("Milk");
    await submitField("Add an item", "Tea");
    await advanceTime(WAITING_STATUS_DELAY_MS);

    expect(screen.getByText("2 changes waiting")).toBeOnTheScreen();
  });

  test("stays hidden during a prompt upload", async () => {
    const { network } = await renderJoinedList();
    network.transport = delayReply;

    await pressCheckbox("Milk");

    expect(screen.queryByRole("status")).toBeNull();
  });

  test("gives the time of the last update when offline", async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 9, 40));
    await renderJoinedList();
    await advanceTime(70_000);

    await runAndRender(() => setOnline(false));
    await advanceTime(120_000);

    expect(screen.getByText("Offline since 09:41")).toBeOnTheScreen();
  });
});

describe("a partner's change", () => {
  test("is announced when it adds an item", async () => {
    const { alex, listId } = await renderJoinedList();

    await dispatchOnDevice(alex, addItem(listId, { name: "Yeast" }));

    expect(screen.getByText("Alex added Yeast")).toBeOnTheScreen();
  });

  test("is announced only after an Undo has expired", async () => {
    const { alex, listId } = await renderJoinedList();
    await pressCheckbox("Milk");

    await dispatchOnDevice(alex, addItem(listId, { name: "Yeast" }));
    expect(queryButton("Undo")).toBeOnTheScreen();

    await advanceTime(TOAST_DURATION_MS);
    expect(screen.getByText("Alex added Yeast")).toBeOnTheScreen();
  });

  test("is kept along with the note that was being typed", async () => {
    const { alex } = await renderJoinedList();
    const milk = getItem(alex.runtime, "Milk");
    await pressButton("Edit Milk");
    fillField("Note", "Whole");

    await dispatchOnDevice(alex, updateItem(milk, { quantity: 3 }));
    await dispatchOnDevice(alex, toggleItem(milk));
    await pressButton("Save");

    expect(getItem(alex.runtime, "Milk")).toMatchObject({
      note: "Whole",
      quantity: 3,
      checked: true,
    });
  });

  describe("that deletes an item with an unsent edit", () => {
    async function renderOverriddenEdit() {
      const { alex, runtime } = await renderJoinedList("sam", [
        { name: "Milk" },
        { name: "Tea" },
      ]);
      const milk = getItem(alex.runtime, "Milk");
      await runAndRender(() => setOnline(false));
      await runAndRender(() =>
        runtime.reduxStore.dispatch(updateItem(milk, { note: "Whole" })),
      );
      await dispatchOnDevice(alex, deleteItem(milk));
      await runAndRender(() => setOnline(true));
      return alex;
    }

    test("offers Add again, with the edit", async () => {
      const alex = await renderOverriddenEdit();

      await pressButton("Add again");

      expect(getItem(alex.runtime, "Milk").note).toBe("Whole");
    });

    test("keeps the offer past a toast's usual duration", async () => {
      await renderOverriddenEdit();

      await advanceTime(2 * TOAST_DURATION_MS);

      expect(screen.getByText("Alex removed Milk")).toBeOnTheScreen();
    });

    test("shows the offer again after a check-off's toast", async () => {
      await renderOverriddenEdit();

      await pressCheckbox("Tea");
      await advanceTime(TOAST_DURATION_MS);

      expect(screen.getByText("Alex removed Milk")).toBeOnTheScreen();
    });

    test("lets the user dismiss the offer", async () => {
      await renderOverriddenEdit();

      await pressButton("Dismiss");

      expect(screen.queryByText("Alex removed Milk")).toBeNull();
    });
  });
});

describe("an ended session", () => {
  test("offers Sign in again, which sends the waiting changes", async () => {
    const { server, listId } = await renderJoinedList();
    server.accounts.revokeSessions();
    await pressCheckbox("Milk");

    await pressButton("Sign in again");

    expect(server.lists.get(listId)?.getItems()).toMatchObject([
      { checked: true },
    ]);
  });

  test("keeps the display name when signing in again creates a new account", async () => {
    const { server, runtime } = await renderJoinedList();
    server.accounts.revokeSessions();
    runtime.services.identityProvider.requestIdentityToken = async (nonce) =>
      `test:noor:${nonce}`;
    await pressCheckbox("Milk");

    await pressButton("Sign in again");

    expect(selectProfile(runtime.reduxStore.getState())?.displayName).toBe(
      "Sam",
    );
  });

  test("tells a guest to ask for a new invitation", async () => {
    const { server } = await renderJoinedList("android");
    server.accounts.revokeSessions();

    await pressCheckbox("Milk");

    expect(screen.getByText(/^Ask for a new invitation/)).toBeOnTheScreen();
  });
});

describe("a list that is no longer shared", () => {
  beforeEach(async () => {
    const { alex, listId } = await renderJoinedList("sam", [
      { name: "Milk", storeName: "Market" },
      { name: "Tea", checked: true },
    ]);
    await runAndRender(() => alex.runtime.sharing.stopSharing(listId));
  });

  test("says so", () => {
    expect(screen.getByText("This list is no longer shared")).toBeOnTheScreen();
  });

  test("can be dismissed", async () => {
    await pressButton("Remove list");

    expect(screen.queryByText("Weekly")).toBeNull();
  });

  test("can be replaced by a copy of its open items, with their stores", async () => {
    await pressButton("Copy to a new list");
    expect(readRows()).toEqual(["# Market", "Milk"]);

    await pressButton("Back");
    expect(screen.getByLabelText("Weekly")).toHaveAccessibilityValue({
      text: "1/1 to buy",
    });
  });
});
