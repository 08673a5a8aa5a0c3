import type { Locator } from "@playwright/test";

import {
  getButton,
  getField,
  openSampleList,
  readItemNames,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

const ITEMS_BY_STORE = {
  Market: [
    "milk",
    "eggs",
    "tea",
    "rice",
    "pasta",
    "apples",
    "onions",
    "carrots",
    "butter",
    "cheese",
    "yogurt",
    "lemons",
  ],
  Bakery: ["bread", "rolls", "bagels", "scones", "muffins", "baguette"],
  Chemist: [
    "soap",
    "plasters",
    "shampoo",
    "floss",
    "tissues",
    "razors",
    "aspirin",
  ],
};

test("a first list of 25 typed items in three new stores takes at most 40 taps", async ({
  page,
}) => {
  let tapCount = 0;
  async function tapControl(control: Locator) {
    tapCount += 1;
    await expect(control).toBeInViewport();
    await control.click();
  }
  /** Types into the field that already has focus; Return counts as a tap. */
  async function submitText(fieldName: string, text: string) {
    tapCount += 1;
    await expect(getField(page, fieldName)).toBeFocused();
    await page.keyboard.type(`${text}\n`);
  }
  await page.goto("/");

  await tapControl(getButton(page, "Create list"));
  await submitText("List name", "Weekly");
  await tapControl(getButton(page, "Weekly"));
  for (const [storeName, itemNames] of Object.entries(ITEMS_BY_STORE)) {
    await tapControl(getButton(page, "New store…"));
    await submitText("Store name", storeName);
    for (const name of itemNames) await submitText("Add an item", name);
  }

  expect(tapCount).toBeLessThanOrEqual(40);
  await page.goto("/stores");
  await expect(getButton(page, /^Edit/)).toContainText([
    "Market12 items",
    "Bakery6 items",
    "Chemist7 items",
  ]);
});

test("fast typing with Return loses no letter and keeps the focus", async ({
  page,
}) => {
  await openSampleList(page, /^W+$/, "longest");

  await page.keyboard.type("milk\neggs\ntea\n");

  await expect.poll(() => readItemNames(page)).toEqual(["milk", "eggs", "tea"]);
  await expect(getField(page, "Add an item")).toBeFocused();
});
