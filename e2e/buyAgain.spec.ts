import { getButton, getField, openSampleList } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("a tap on a chip moves no chip and keeps the focus", async ({ page }) => {
  await openSampleList(page, "Weekend", "trip");
  const nextChip = getButton(page, /^Add Eggs/);
  const boxBeforeTap = await nextChip.boundingBox();

  await getButton(page, /^Add Milk/).click();

  await expect(getButton(page, "Milk, on the list")).toBeVisible();
  expect(await nextChip.boundingBox()).toEqual(boxBeforeTap);
  await expect(getField(page, "Add an item")).toBeFocused();
});

test("suggestions cover the list and the chips without resizing the list", async ({
  page,
}) => {
  await openSampleList(page);
  await getField(page, "Add an item").click();
  await getButton(page, "See all").waitFor();
  const boxBefore = await page.getByTestId("item-list").boundingBox();

  await page.keyboard.type("e");
  await getButton(page, "Add “e”").waitFor();

  expect(await page.getByTestId("item-list").boundingBox()).toEqual(boxBefore);
});
