import {
  getButton,
  getCheckbox,
  getField,
  openSampleList,
  openTrip,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { addItem } from "./support/sharing";

test("a toast about an unbroken 80-letter name keeps Undo on screen", async ({
  page,
}) => {
  const name = "W".repeat(80);
  await openSampleList(page);
  await addItem(page, name);

  await addItem(page, name);

  await expect(getButton(page, "Undo")).toBeInViewport({ ratio: 0.98 });
});

test("an amount leaves room for the longest word of a name", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await openSampleList(page);
  await openTrip(page);
  await getButton(page, "Add or scan an item").click();

  await getField(page, "Add an item").fill("Strawberries 2 packs");
  await getButton(page, "Add item").click();

  const name = getCheckbox(page, "Strawberries").getByText("Strawberries");
  const lineHeight = await name.evaluate(
    (element) => getComputedStyle(element).lineHeight,
  );
  await expect(name).toHaveCSS("height", lineHeight);
});

test("a button that wraps onto its own line is centred", async ({ page }) => {
  // Text at 200% leaves the buttons as little room as this width does.
  await page.setViewportSize({ width: 220, height: 740 });
  await page.goto("/?sample=1");

  const { x, width } = (await getButton(page, "Join").boundingBox())!;

  expect(x + width / 2).toBeCloseTo(110, 0);
});
