import type { Page } from "@playwright/test";

import { getButton, getField, openSampleList } from "../support/actions";
import { defineScenes } from "./defineScenes";

const LONG_PRESS = { delay: 700 };

function openEmptyList(page: Page): Promise<void> {
  return openSampleList(page, "Weekend", "trip");
}

async function openBuyAgain(page: Page): Promise<void> {
  await openEmptyList(page);
  await getButton(page, "See all").click();
}

async function typeText(page: Page, text: string): Promise<void> {
  await openEmptyList(page);
  await getField(page, "Add an item").fill(text);
}

defineScenes({
  "filling-chips": openEmptyList,
  "filling-chips-added": async (page) => {
    await openEmptyList(page);
    await getButton(page, /^Add Eggs/).click();
  },
  "filling-chips-longest": async (page) => {
    await openSampleList(page, /^W+$/, "longest");
    await getButton(page, /^Add ExW/).click(LONG_PRESS);
  },
  "filling-forget-chip": async (page) => {
    await openEmptyList(page);
    await getButton(page, /^Add Eggs/).click(LONG_PRESS);
  },
  "filling-forget-suggestion": async (page) => {
    await typeText(page, "ch");
    await getButton(page, /^Add Cheddar/).click(LONG_PRESS);
  },
  "filling-forgotten": async (page) => {
    await typeText(page, "ch");
    await getButton(page, /^Add Cheddar/).click(LONG_PRESS);
    await getButton(page, "Forget").click();
  },
  "filling-catalogue": (page) => typeText(page, "ch"),
  "filling-quantity": (page) => typeText(page, "2 kg potatoes"),
  "filling-quantity-error": async (page) => {
    await typeText(page, "20000 kg potatoes");
    await getButton(page, "Add item").click();
  },
  "filling-buy-again": async (page) => {
    await openBuyAgain(page);
    await getButton(page, "Add Croissants, 4").click();
  },
  "filling-buy-again-forget": async (page) => {
    await openBuyAgain(page);
    await getButton(page, "Add Croissants, 4").click(LONG_PRESS);
  },
  "filling-buy-again-longest": async (page) => {
    await openSampleList(page, /^W+$/, "longest");
    await getButton(page, "See all").click();
  },
  "filling-buy-again-empty": async (page) => {
    await openSampleList(page, /^W+$/, "longest");
    await getButton(page, "See all").click();
    for (const label of [/^Add Extra/, /^Add ExW/]) {
      await getButton(page, label).click(LONG_PRESS);
      await getButton(page, "Forget").click();
    }
  },
  "filling-last-trip-added": async (page) => {
    await openBuyAgain(page);
    await getButton(page, "Add last trip's items").click();
  },
});
