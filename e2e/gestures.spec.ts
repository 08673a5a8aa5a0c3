import {
  dragRow,
  getButton,
  getCheckbox,
  getField,
  openSampleList,
  openTrip,
  readItemNames,
  swipeLeft,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

test("a dragged item order survives a reload", async ({ page }) => {
  const readMarketItems = async () => (await readItemNames(page)).slice(0, 4);
  const expectedOrder = ["Avocados", "Oat granola", "Milk", "Tomatoes"];
  await openSampleList(page);
  await dragRow(
    page,
    getButton(page, "Edit Milk"),
    getButton(page, "Edit Oat granola"),
  );
  await expect.poll(readMarketItems).toEqual(expectedOrder);

  await page.reload();

  await expect.poll(readMarketItems).toEqual(expectedOrder);
});

test("a store is dragged to a new position", async ({ page }) => {
  await page.goto("/stores?sample=1");

  await dragRow(
    page,
    getButton(page, "Edit Butcher"),
    getButton(page, "Edit Market"),
  );

  await expect(getButton(page, /^Edit/).first()).toContainText("Butcher");
});

test("a swiped item is deleted", async ({ page }) => {
  await openSampleList(page);

  await swipeLeft(page, getButton(page, "Edit Avocados"));
  await getButton(page, "Delete").click();

  await expect(getCheckbox(page, "Avocados")).toBeHidden();
});

test("a swiped item moves to another store in two taps", async ({ page }) => {
  await openSampleList(page);
  await openTrip(page);

  await swipeLeft(page, getCheckbox(page, "Avocados"));
  await getButton(page, "Not here").click();
  await page.getByRole("radio", { name: "Bakery" }).click();

  await expect(page.getByText("Avocados moved to Bakery")).toBeVisible();
  await expect(page.getByText("4 left · Weekly shop")).toBeVisible();
});

test("a long press in shopping mode edits and does not check off", async ({
  page,
}) => {
  await openSampleList(page);
  await openTrip(page);

  await getCheckbox(page, "Milk").click({ delay: 900 });

  await expect(getField(page, "Item name")).toHaveValue("Milk");
  await expect(page.getByText("5 left · Weekly shop")).toBeAttached();
});

test("a swiped list opens its editor", async ({ page }) => {
  await page.goto("/?sample=1");

  await swipeLeft(page, getButton(page, "Pharmacy"));
  await getButton(page, "Edit").click();

  await expect(page.getByRole("dialog", { name: "Edit list" })).toBeVisible();
});

test("two taps 150 ms apart leave every row open", async ({ page }) => {
  await openSampleList(page);
  await getCheckbox(page, "Milk").hover();

  await page.mouse.down();
  await page.mouse.up();
  await page.waitForTimeout(150);
  await page.mouse.down();
  await page.mouse.up();

  await expect(getCheckbox(page, "Milk")).not.toBeChecked();
  await expect(page.getByText("7 left")).toBeVisible();
});

test("checking off row 30 keeps the scroll position", async ({ page }) => {
  await openSampleList(page, "Full list", "full");
  await getCheckbox(page, "Item 30").evaluate((element) =>
    element.scrollIntoView({ block: "center" }),
  );
  await getCheckbox(page, "Item 30").hover();
  const positionBefore = await getCheckbox(page, "Item 29").boundingBox();

  await getCheckbox(page, "Item 30").click();
  await expect(getCheckbox(page, "Item 30")).toBeHidden();

  expect(await getCheckbox(page, "Item 29").boundingBox()).toEqual(
    positionBefore,
  );
});
