import { BARCODES } from "@dev/products/cannedReplies";

import { getButton, getField, openSampleList } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openScanner, typeBarcode } from "./support/scanning";

/** What a small phone has left above its keyboard. */
const VIEWPORT = { width: 375, height: 400 };
const FULLY_VISIBLE = { ratio: 0.98 };

test("with 8 suggestions, the field and the best one are visible and work on the first tap", async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORT);
  await openSampleList(page);
  await getField(page, "Add an item").click();
  for (let index = 1; index <= 8; index += 1)
    await page.keyboard.type(`Zest ${index}\n`);

  await page.keyboard.type("ze");

  await expect(getButton(page, /^Add Zest/)).toHaveCount(8);
  await expect(getField(page, "Add an item")).toBeInViewport(FULLY_VISIBLE);
  await expect(getButton(page, "Add Zest 8")).toBeInViewport(FULLY_VISIBLE);
  await getButton(page, "Add Zest 8").click();
  await expect(
    page.getByText("Already on the list: Zest 8. Now 2."),
  ).toBeVisible();
});

test("the field and the Buy again chips are visible and work on the first tap", async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORT);
  await openSampleList(page, "Weekend", "trip");

  await expect(getField(page, "Add an item")).toBeInViewport(FULLY_VISIBLE);
  await expect(getButton(page, "See all")).toBeInViewport(FULLY_VISIBLE);
  await expect(getButton(page, /^Add Milk/)).toBeInViewport(FULLY_VISIBLE);
  await getButton(page, /^Add Milk/).click();
  await expect(getButton(page, "Edit Milk")).toContainText("2 L");
});

test("the note field and Save are visible and work on the first tap", async ({
  page,
}) => {
  await openSampleList(page);
  await getButton(page, "Edit Milk").click();
  await getField(page, "Note").click();

  await page.setViewportSize(VIEWPORT);

  await expect(getField(page, "Note")).toBeInViewport(FULLY_VISIBLE);
  await expect(getButton(page, "Save")).toBeInViewport(FULLY_VISIBLE);
  await page.keyboard.type("Semi-skimmed");
  await getButton(page, "Save").click();
  await expect(getButton(page, "Edit Milk")).toContainText("Semi-skimmed");
});

test("a product preview with typed text can be left by a tap on the top bar", async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORT);
  await page.context().grantPermissions([]);
  await openScanner(page);
  await typeBarcode(page, BARCODES.unknown);
  await getField(page, "Item name").fill("Yogurt");
  await expect(getButton(page, "Add to list")).toBeInViewport(FULLY_VISIBLE);

  await getButton(page, "Close sheet").click({ position: { x: 38, y: 34 } });

  await expect(getButton(page, "Discard")).toBeInViewport(FULLY_VISIBLE);
});
