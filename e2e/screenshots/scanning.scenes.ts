import type { Page } from "@playwright/test";

import { BARCODES } from "@dev/products/cannedReplies";

import { getButton, getField } from "../support/actions";
import { test } from "../support/fixtures";
import {
  createCameraLaunchOptions,
  openScanner,
  PRODUCT_API_PATTERN,
  typeBarcode,
  UNCANNED_BARCODE,
} from "../support/scanning";
import { defineScenes } from "./defineScenes";

test.use({ launchOptions: createCameraLaunchOptions(BARCODES.nutella) });

async function scanWithCamera(page: Page): Promise<void> {
  await page.context().grantPermissions(["camera"]);
  await openScanner(page);
  await getButton(page, "Details").waitFor();
}

async function addWithCamera(page: Page): Promise<void> {
  await scanWithCamera(page);
  await getButton(page, "Add to list").click();
}

/** A barcode without a canned reply stays in the loading state. */
async function openPreview(page: Page, barcode: string): Promise<void> {
  await page.route(PRODUCT_API_PATTERN, () => {});
  await addWithCamera(page);
  await typeBarcode(page, barcode);
}

async function openDetail(page: Page, barcode: string): Promise<void> {
  await openPreview(page, barcode);
  await getButton(page, "Details").click();
}

async function openDetailFromEditor(
  page: Page,
  barcode: string,
): Promise<void> {
  await openPreview(page, barcode);
  await getButton(page, "Add to list").click();
  await getButton(page, "Done · 2 added").click();
  await getButton(page, `Edit ${barcode}`).click();
  await getButton(page, "Product info").click();
}

defineScenes({
  "scanner-camera": addWithCamera,
  "scanner-invalid": async (page) => {
    await openPreview(page, "4011");
    await page.getByRole("switch", { name: "Torch" }).click();
  },
  "scanner-requesting": async (page) => {
    await page.addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
    });
    await openScanner(page);
  },
  "scanner-denied": async (page) => {
    await page.context().grantPermissions([]);
    await openScanner(page);
  },
  "scanner-failed": async (page) => {
    await page.context().grantPermissions(["camera"]);
    await page.addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new Error("Camera is in use"));
    });
    await openScanner(page);
    await getButton(page, "Try again").waitFor();
  },
  "preview-found": scanWithCamera,
  "preview-loading": (page) => openPreview(page, UNCANNED_BARCODE),
  "preview-on-list": (page) => openPreview(page, BARCODES.granola),
  "preview-not-rated": (page) => openPreview(page, BARCODES.notRated),
  "preview-nameless": (page) => openPreview(page, BARCODES.nameless),
  "preview-longest": (page) => openPreview(page, BARCODES.longest),
  "preview-unknown": (page) => openPreview(page, BARCODES.unknown),
  "preview-error": (page) => openPreview(page, BARCODES.malformed),
  "preview-offline": async (page) => {
    await addWithCamera(page);
    await page.context().setOffline(true);
    await typeBarcode(page, BARCODES.notRated);
    await getField(page, "Item name").fill("Yogurt");
  },
  "preview-rejected": async (page) => {
    await scanWithCamera(page);
    await getButton(page, "Not this product").click();
  },
  "product-found": (page) => openDetail(page, BARCODES.granola),
  "product-not-rated": (page) => openDetail(page, BARCODES.notRated),
  "product-longest": (page) => openDetail(page, BARCODES.longest),
  "product-loading": (page) => openDetailFromEditor(page, UNCANNED_BARCODE),
  "product-unknown": (page) => openDetailFromEditor(page, BARCODES.unknown),
  "product-pending": (page) => openDetailFromEditor(page, BARCODES.unavailable),
  "product-error": (page) => openDetailFromEditor(page, BARCODES.malformed),
});
