import type { Page } from "@playwright/test";

import { getButton, getField } from "../support/actions";
import { defineScenes } from "./defineScenes";

async function openStores(page: Page, sampleKey = "1"): Promise<void> {
  await page.goto(`/?sample=${sampleKey}`);
  await getButton(page, "Stores").click();
}

defineScenes({
  "stores-all": (page) => openStores(page),
  "stores-empty": (page) => openStores(page, ""),
  "stores-longest": (page) => openStores(page, "longest"),
  "stores-editor": async (page) => {
    await openStores(page);
    await getButton(page, "Edit Bakery").click();
  },
  "stores-editor-error": async (page) => {
    await openStores(page);
    await getButton(page, "New store").click();
    await getField(page, "Store name").fill("market");
    await getButton(page, "Add store").click();
  },
  "stores-delete": async (page) => {
    await openStores(page);
    await getButton(page, "Edit Butcher").click();
    await getButton(page, "Delete").click();
  },
});
