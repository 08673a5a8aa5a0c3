import type { Page } from "@playwright/test";

import { getButton, getField } from "../support/actions";
import { openShareSheet } from "../support/sharing";
import { defineScenes, defineSharingScenes } from "./defineScenes";

async function openSettings(page: Page, query = "sample=1"): Promise<void> {
  await page.goto(`/?${query}`);
  await getButton(page, "Settings").click();
}

async function openSheet(page: Page, rowLabel: string, query?: string) {
  await openSettings(page, query);
  await getButton(page, rowLabel).click();
}

async function pressDevControl(page: Page, label: string): Promise<void> {
  await page.goto("/?sample=1&panel=1");
  await page.waitForFunction(() => localStorage.getItem("punnet:iCloudLink"));
  await getButton(page, label).click();
}

const waitForText = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).waitFor();

function createStatusScene(controlLabel: string, statusText: string) {
  return async (page: Page) => {
    await pressDevControl(page, controlLabel);
    await getButton(page, "Settings").click();
    await waitForText(page, statusText);
  };
}

async function openSignInOffer(page: Page): Promise<void> {
  await pressDevControl(page, "Add a phone with shared lists");
  await getButton(page, "Get your shared lists").click();
}

async function openSignedInSettings(page: Page): Promise<void> {
  await openShareSheet(page);
  await openSettings(page);
  await waitForText(page, "Synced");
}

async function openAccountDeletion(page: Page): Promise<void> {
  await openSignedInSettings(page);
  await getButton(page, "Delete sharing account").click();
}

defineScenes({
  "settings-empty": async (page) => {
    await openSettings(page, "");
    await waitForText(page, "Synced");
  },
  "settings-syncing": async (page) => {
    await openSettings(page);
    // Each return to the foreground restarts the sync's delay.
    await page.evaluate(() =>
      setInterval(
        () => document.dispatchEvent(new Event("visibilitychange")),
        200,
      ),
    );
    await waitForText(page, "Syncing");
  },
  "settings-offline": async (page) => {
    await openSettings(page);
    await page.context().setOffline(true);
  },
  "settings-signed-out": (page) => openSettings(page, "sample=1&account=none"),
  "settings-android": (page) => openSettings(page, "sample=1&account=android"),
  "settings-quota": createStatusScene(
    "Exceed the iCloud quota",
    "Storage full",
  ),
  "settings-paused": createStatusScene("Use another iCloud account", "Paused"),
  "settings-outdated": createStatusScene(
    "Add a phone with a newer app",
    "Update needed",
  ),
  "settings-failed": createStatusScene(
    "Make iCloud fail until a restart",
    "Couldn't sync",
  ),
  "settings-longest": (page) => openSettings(page, "sample=longest"),
  "settings-widget-list": (page) => openSheet(page, "Widget list"),
  "settings-widget-list-empty": (page) => openSheet(page, "Widget list", ""),
  "settings-widget-list-longest": (page) =>
    openSheet(page, "Widget list", "sample=longest"),
  "settings-clear-history": (page) =>
    openSheet(page, "Clear autocomplete history"),
  "settings-privacy": (page) => openSheet(page, "Privacy"),
  "icloud-account-banner": async (page) => {
    await pressDevControl(page, "Use another iCloud account");
    await getButton(page, "New iCloud account").waitFor();
  },
  "icloud-account-question": async (page) => {
    await pressDevControl(page, "Use another iCloud account");
    await getButton(page, "New iCloud account").click();
  },
  "icloud-sign-in": openSignInOffer,
  "icloud-sign-in-failed": async (page) => {
    await openSignInOffer(page);
    await page.context().setOffline(true);
    await getButton(page, "Continue with Apple").click();
  },
  "widgets-preview": async (page) => {
    await page.goto("/?sample=1&panel=1");
    await getButton(page, "Close dev panel").scrollIntoViewIfNeeded();
  },
});

defineSharingScenes({
  "settings-signed-in": openSignedInSettings,
  "settings-name-error": async (page) => {
    await openSignedInSettings(page);
    await getButton(page, "Sharing name").click();
    await getField(page, "Your name").fill("");
    await getButton(page, "Save").click();
  },
  "settings-delete-account": openAccountDeletion,
  "settings-delete-account-failed": async (page) => {
    await openAccountDeletion(page);
    await page.context().setOffline(true);
    await getButton(page, "Delete account").click();
  },
});
