import type { Page } from "@playwright/test";

import {
  getButton,
  getCheckbox,
  openSampleList,
  openTrip,
  swipeLeft,
} from "../support/actions";
import { openShareSheet, sendInvitation } from "../support/sharing";
import { defineScenes, defineSharingScenes } from "./defineScenes";

async function openSampleTrip(page: Page, storeName?: string): Promise<void> {
  await openSampleList(page);
  await openTrip(page, storeName);
}

async function openLongestTrip(page: Page): Promise<void> {
  await openSampleList(page, /^Everything/, "longest");
  await getButton(page, /^Shop /)
    .first()
    .click();
}

defineScenes({
  "trip-items": (page) => openSampleTrip(page),
  "trip-longest": openLongestTrip,
  "trip-adding": async (page) => {
    await openSampleTrip(page);
    await getButton(page, "Add or scan an item").click();
  },
  "trip-swipe": async (page) => {
    await openSampleTrip(page);
    await swipeLeft(page, getCheckbox(page, "Avocados"));
  },
  "trip-not-here": async (page) => {
    await openSampleTrip(page);
    await swipeLeft(page, getCheckbox(page, "Avocados"));
    await getButton(page, "Not here").click();
  },
  "trip-all-done": async (page) => {
    await openSampleTrip(page, "No store");
    await getCheckbox(page, "Freezer labels").click();
    await getButton(page, "Done (1)").dispatchEvent("click");
  },
  "trip-empty": async (page) => {
    await openSampleTrip(page, "No store");
    await swipeLeft(page, getCheckbox(page, "Freezer labels"));
    await getButton(page, "Delete").click();
  },
  "trip-finish": async (page) => {
    await openSampleTrip(page);
    await getButton(page, "Finish at Market").click();
    await getCheckbox(page, "Move 5 items to Bakery").click();
  },
  "trip-finish-longest": async (page) => {
    await openLongestTrip(page);
    await getButton(page, /^Finish/).click();
  },
});

defineSharingScenes({
  "trip-offline": async (page) => {
    await openShareSheet(page);
    await sendInvitation(page);
    await getButton(page, "Close").click();
    await openTrip(page);
    await page.context().setOffline(true);
    await getCheckbox(page, "Milk").click();
  },
});
