import type { Page } from "@playwright/test";

import { getButton, openSampleList, pasteList } from "../support/actions";
import { defineScenes } from "./defineScenes";

const NOTE = `Shopping for Friday

Market:
- 2 kg potatoes (floury)
- Eggs x6
- [x] Olive oil

Deli:
- 200g ham
- Olives`;
const FLAGGED_NOTE = `Rice 1 kg
That really nice crumbly cheese that we had at the lake last summer with the cousins
Tea`;

async function pasteIntoSampleList(page: Page, text: string): Promise<void> {
  await openSampleList(page);
  await pasteList(page, text);
}

async function addUnflaggedItems(page: Page): Promise<void> {
  await pasteIntoSampleList(page, FLAGGED_NOTE);
  await getButton(page, "Add 2 items").click();
}

defineScenes({
  "paste-preview": (page) => pasteIntoSampleList(page, NOTE),
  "paste-empty": (page) => pasteIntoSampleList(page, ""),
  "paste-flagged": (page) => pasteIntoSampleList(page, FLAGGED_NOTE),
  "paste-remainder": addUnflaggedItems,
  "paste-discard": async (page) => {
    await addUnflaggedItems(page);
    await getButton(page, "Edit text").click();
    await getButton(page, "Back").click();
  },
  "paste-list-full": async (page) => {
    await openSampleList(page, "Full list", "full");
    await pasteList(page, "Rice\nTea");
  },
  "paste-loading": async (page) => {
    await openSampleList(page, /^W+$/, "longest");
    await page.evaluate(() => {
      navigator.clipboard.read = () => new Promise(() => {});
      navigator.clipboard.readText = () => new Promise(() => {});
    });
    await getButton(page, "Paste a list").click();
  },
});
