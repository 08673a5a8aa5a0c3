import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { LaunchOptions, Page } from "@playwright/test";

import { getButton, getField, openSampleList } from "./actions";
import { createBarcodeVideo } from "./barcodeVideo";
import { createLaunchOptions } from "./browser";

export const PRODUCT_API_PATTERN = "https://world.openfoodfacts.org/api/**";
/** A valid barcode without a canned reply, so that the real fetcher requests it. */
export const UNCANNED_BARCODE = "2000000000084";

const VIDEO_DIRECTORY = path.resolve("dist/camera");

/** Launches Chromium with a camera that films the EAN-13 code `digits`. */
export function createCameraLaunchOptions(digits: string): LaunchOptions {
  const videoPath = path.join(VIDEO_DIRECTORY, `${digits}.y4m`);
  // Every worker writes this file, so it is replaced atomically.
  const temporaryPath = `${videoPath}.${process.pid}`;
  mkdirSync(VIDEO_DIRECTORY, { recursive: true });
  writeFileSync(temporaryPath, createBarcodeVideo(digits));
  renameSync(temporaryPath, videoPath);
  return createLaunchOptions([
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${videoPath}`,
  ]);
}

export async function openScanner(page: Page): Promise<void> {
  await openSampleList(page);
  await getButton(page, "Scan barcode").click();
}

export async function typeBarcode(page: Page, text: string): Promise<void> {
  await getField(page, "Barcode").fill(text);
  await getButton(page, "Look up").click();
}
