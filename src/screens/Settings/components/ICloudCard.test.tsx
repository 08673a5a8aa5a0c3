import { act, screen } from "@testing-library/react-native";

import { createStore } from "@state/stores/storeThunks";
import { SYNC_DELAY_MS } from "@sync/iCloud/createICloudSync";
import { setOnline } from "@test/fakes/netInfo";
import { advanceTime, pressButton } from "@test/renderApp";
import { renderSettings } from "@test/renderSettings";
import { runAndRender } from "@test/sharing/renderSharedList";

test("a change shows Syncing, then Synced", async () => {
  const { runtime } = await renderSettings();

  await runAndRender(() =>
    runtime.reduxStore.dispatch(createStore({ name: "Deli" })),
  );
  expect(screen.getByText("Syncing")).toBeOnTheScreen();
  await advanceTime(SYNC_DELAY_MS);

  expect(screen.getByText("Synced")).toBeOnTheScreen();
});

test("the card says how long ago the last sync was", async () => {
  await renderSettings();
  await pressButton("Back");

  jest.setSystemTime(Date.now() + 5 * 60_000);
  await pressButton("Settings");

  expect(screen.getByText("Updated 5 minutes ago")).toBeOnTheScreen();
});

test("a phone without a network shows Offline", async () => {
  await renderSettings();

  act(() => setOnline(false));

  expect(screen.getByText("Offline")).toBeOnTheScreen();
});

test("an exceeded quota shows Storage full", async () => {
  const { syncStore } = await renderSettings();

  await runAndRender(() => syncStore.emitEvent("quotaExceeded"));

  expect(screen.getByText("Storage full")).toBeOnTheScreen();
});

test("Not signed in offers the system's Settings", async () => {
  const { platformDialogs } = await renderSettings({}, "none");
  expect(screen.getByText("Not signed in")).toBeOnTheScreen();

  await pressButton("Open Settings");

  expect(platformDialogs.openSettings).toHaveBeenCalled();
});

test("Android shows Not available", async () => {
  await renderSettings({}, "android");

  expect(screen.getByText("Not available")).toBeOnTheScreen();
});
