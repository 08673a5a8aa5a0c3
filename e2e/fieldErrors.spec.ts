import { getButton, getField, openSampleList } from "./support/actions";
import { expect, test } from "./support/fixtures";

test.use({ viewport: { width: 375, height: 400 } });

test.beforeEach(async ({ page }) => {
  await openSampleList(page);
  await getButton(page, "Edit Milk").click();
  await getField(page, "Item name").fill("");
});

test("Save scrolls to the first of two errors", async ({ page }) => {
  await getField(page, "Note").click();
  await getField(page, "Note").fill("x".repeat(201));

  await getButton(page, "Save").click();

  await expect(page.getByText("Give the item a name.")).toBeInViewport();
});

test("a second Save scrolls back to an unchanged error", async ({ page }) => {
  const error = page.getByText("Give the item a name.");
  await getButton(page, "Save").click();
  await getField(page, "Note").click();
  await expect(error).not.toBeInViewport();

  await getButton(page, "Save").click();

  await expect(error).toBeInViewport();
});
