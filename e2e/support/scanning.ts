import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { LaunchOptions, Page } from "@playwright/test";
import { raw as encodeBarcode } from "bwip-js/node";

import { getButton, getField, openSampleList } from "./actions";
import { createLaunchOptions } from "./browser";

export const PRODUCT_API_PATTERN = "https://world.openfoodfacts.org/api/**";
/** A valid barcode without a canned reply, so that the real fetcher requests it. */
export const UNCANNED_BARCODE = "2000000000084";

const VIDEO_DIRECTORY = path.resolve("dist/camera");
const FRAME_WIDTH = 480;
const FRAME_HEIGHT = 848;
const BARS_TOP = 320;
const BARS_BOTTOM = 420;
const MODULE_WIDTH = 2;
const LUMA = { bar: 16, paper: 235 };
const NEUTRAL_CHROMA = 128;

/** Returns a one-frame YUV4MPEG2 video of the EAN-13 code `digits`. */
function createBarcodeVideo(digits: string): Buffer {
  const [symbol] = encodeBarcode("ean13", digits, "");
  if (!symbol || !("sbs" in symbol))
    throw new Error(`Cannot encode "${digits}" as EAN-13`);

  // `sbs` holds the widths of alternating bars and spaces.
  const barRow = Buffer.concat(
    symbol.sbs.map((moduleCount, index) =>
      Buffer.alloc(
        moduleCount * MODULE_WIDTH,
        index % 2 ? LUMA.paper : LUMA.bar,
      ),
    ),
  );
  const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, LUMA.paper);
  const left = Math.floor((FRAME_WIDTH - barRow.length) / 2);
  for (let y = BARS_TOP; y < BARS_BOTTOM; y++)
    barRow.copy(luma, y * FRAME_WIDTH + left);

  return Buffer.concat([
    Buffer.from(
      `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`,
    ),
    luma,
    Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA),
  ]);
}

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
