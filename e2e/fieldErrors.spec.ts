import type { Page } from "@playwright/test";

import { BARCODES } from "@dev/products/cannedReplies";

import { getButton, getField, openSampleList } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openScanner, typeBarcode } from "./support/scanning";

const FULLY_VISIBLE = { ratio: 0.98 };

test.use({ viewport: { width: 375, height: 400 } });

async function clearItemName(page: Page): Promise<void> {
  await openSampleList(page);
  await getButton(page, "Edit Milk").click();
  await getField(page, "Item name").fill("");
}

test("Save scrolls to the first of two errors", async ({ page }) => {
  await clearItemName(page);
  await getField(page, "Note").click();
  await getField(page, "Note").fill("x".repeat(201));

  await getButton(page, "Save").click();

  await expect(page.getByText("Give the item a name.")).toBeInViewport();
});

test("a second Save scrolls back to an unchanged error", async ({ page }) => {
  await clearItemName(page);
  const error = page.getByText("Give the item a name.");
  await getButton(page, "Save").click();
  await getField(page, "Note").click();
  await expect(error).not.toBeInViewport();

  await getButton(page, "Save").click();

  await expect(error).toBeInViewport();
});

test("the store editor scrolls back to an unchanged error", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 310 });
  await page.goto("/stores?sample=1");
  await getButton(page, "New store").click();
  await getButton(page, "Add store").click();
  await expect(page.getByRole("alert")).toBeInViewport();
  await page.getByRole("radio", { name: "Slate" }).scrollIntoViewIfNeeded();
  await expect(page.getByRole("alert")).not.toBeInViewport(FULLY_VISIBLE);

  await getButton(page, "Add store").click();

  await expect(page.getByRole("alert")).toBeInViewport(FULLY_VISIBLE);
});

test("the product preview scrolls back to an unchanged error", async ({
  page,
}) => {
  await page.context().grantPermissions([]);
  await openScanner(page);
  await typeBarcode(page, BARCODES.nameless);
  await getField(page, "Item name").waitFor();
  await page.setViewportSize({ width: 320, height: 310 });
  await getButton(page, "Add to list").click();
  await getButton(page, "New store…").scrollIntoViewIfNeeded();
  await expect(page.getByRole("alert")).not.toBeInViewport();

  await getButton(page, "Add to list").click();

  await expect(page.getByRole("alert")).toBeInViewport();
});

test("the sign-in sheet shows the error of a missing name", async ({
  page,
}) => {
  await openSampleList(page);
  await getButton(page, "Share list").click();

  await getButton(page, "Continue with Apple").click();

  await expect(page.getByText("Enter your name.")).toBeInViewport(
    FULLY_VISIBLE,
  );
});
