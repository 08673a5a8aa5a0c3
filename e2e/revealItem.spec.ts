import type { Page } from "@playwright/test";

import {
  getButton,
  getCheckbox,
  openSampleList,
  pasteList,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { addItem } from "./support/sharing";

async function openLongList(page: Page, itemCount: number): Promise<void> {
  const names = Array.from(
    { length: itemCount },
    (_, index) => `Item${index}a`,
  );
  await openSampleList(page);
  await pasteList(page, names.join("\n"));
  await getButton(page, `Add ${itemCount} items`).click();
  await getButton(page, "List menu").waitFor();
}

test("an item added below 80 rows is scrolled into view", async ({ page }) => {
  await openLongList(page, 80);

  await addItem(page, "Kindling");

  await expect(getCheckbox(page, "Kindling")).toBeInViewport();
});

test("an item added below 300 rows leaves the scroll position", async ({
  page,
}) => {
  await openLongList(page, 300);

  await addItem(page, "Kindling");
  await page.waitForTimeout(1500);

  await expect(getCheckbox(page, "Milk")).toBeInViewport();
});
