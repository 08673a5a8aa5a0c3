import type { Page } from "@playwright/test";

import { BARCODES } from "@dev/products/cannedReplies";

import { getButton, getCheckbox } from "../support/actions";
import { openScanner, typeBarcode } from "../support/scanning";
import { defineScenes } from "./defineScenes";

async function chooseAllergens(page: Page, labels: string[]): Promise<void> {
  await page.goto("/settings?sample=1");
  await getButton(page, "Allergen alerts").click();
  for (const label of labels) await getCheckbox(page, label).click();
}

async function openPreview(
  page: Page,
  labels: string[],
  barcode = BARCODES.granola,
): Promise<void> {
  await page.context().grantPermissions([]);
  await chooseAllergens(page, labels);
  await openScanner(page);
  await typeBarcode(page, barcode);
}

defineScenes({
  "allergens-sheet": (page) => chooseAllergens(page, ["Peanuts", "Tree nuts"]),
  "allergens-contains": (page) => openPreview(page, ["Peanuts", "Tree nuts"]),
  "allergens-no-match": (page) => openPreview(page, ["Fish"]),
  "allergens-no-data": (page) => openPreview(page, ["Fish"], BARCODES.notRated),
  "allergens-may-contain": async (page) => {
    await openPreview(page, ["Peanuts"]);
    await getButton(page, "Details").click();
  },
});
