import { screen } from "@testing-library/react-native";

import type { MemorySyncStore } from "@dev/iCloud/memorySyncStore";
import type { TestAccountName } from "@dev/sharing/testAccounts";
import { SYNC_DELAY_MS } from "@sync/iCloud/createICloudSync";
import { createTestServices } from "@test/createTestServices";
import { dropRequest } from "@test/fakes/backend/backendClient";
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
} from "@test/renderApp";
import { renderSettings } from "@test/renderSettings";
import { queryButton, runAndRender } from "@test/sharing/renderSharedList";
import { startSharedList } from "@test/sharing/startSharedList";

describe("after a change of iCloud account", () => {
  async function switchAccount(
    syncStore: MemorySyncStore,
    accountName: TestAccountName,
  ) {
    await runAndRender(() => syncStore.switchAccount(accountName));
    await advanceTime(SYNC_DELAY_MS);
  }

  async function renderQuestion() {
    const setup = await renderSettings({ lists: [{ name: "Weekly" }] });
    await pressButton("Back");
    await switchAccount(setup.syncStore, "noor");
    await pressButton("New iCloud account");
    return setup;
  }

  test("Merge and sync resumes the sync", async () => {
    await renderQuestion();

    await pressButton("Merge and sync");
    await pressButton("Settings");

    expect(screen.getByText("Synced")).toBeOnTheScreen();
  });

  test("Not now leaves the question only in Settings, also after a restart", async () => {
    const { runtime } = await renderQuestion();

    await pressButton("Not now");
    await restartApp(runtime);
    await advanceTime(SYNC_DELAY_MS);

    expect(queryButton("New iCloud account")).toBeNull();
    await pressButton("Settings");
    expect(queryButton("New iCloud account")).toBeOnTheScreen();
  });

  test("a later change asks again", async () => {
    const { syncStore } = await renderQuestion();
    await pressButton("Not now");

    await switchAccount(syncStore, "alex");
    await switchAccount(syncStore, "sam");

    expect(queryButton("New iCloud account")).toBeOnTheScreen();
  });
});

describe("on the second phone of someone who has joined a list", () => {
  async function renderOffer() {
    const { server, sam } = await startSharedList();
    const services = createTestServices("sam", server, sam.syncStore.cloud);
    await renderApp({ services });
    await advanceTime(2 * SYNC_DELAY_MS);
    await pressButton("Get your shared lists");
    return services;
  }

  test("signing in brings that list and ends the offer", async () => {
    await renderOffer();

    await pressButton("Continue with Apple");

    expect(queryButton("Weekly")).toBeOnTheScreen();
    expect(queryButton("Get your shared lists")).toBeNull();
  });

  test("a failed sign-in shows its error", async () => {
    const { backendClient } = await renderOffer();
    backendClient.network.transport = dropRequest;

    await pressButton("Continue with Apple");

    expect(screen.getByText(/Couldn't reach Punnet/)).toBeOnTheScreen();
  });
});
