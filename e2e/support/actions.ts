import type { Locator, Page } from "@playwright/test";

export function getButton(
  page: Page | Locator,
  name: string | RegExp,
): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

export function getCheckbox(page: Page, name: string): Locator {
  return page.getByRole("checkbox", { name, exact: true });
}

export function readItemNames(page: Page): Promise<(string | null)[]> {
  return page
    .getByRole("checkbox")
    .evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

export async function openSampleList(
  page: Page,
  listName: string | RegExp = "Weekly shop",
  sampleKey = "1",
): Promise<void> {
  await page.goto(`/?sample=${sampleKey}`);
  await getButton(page, listName).click();
  await getField(page, "Add an item").waitFor();
}

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Long-presses `source` and drops it on `target`. */
export async function dragRow(
  page: Page,
  source: Locator,
  target: Locator,
): Promise<void> {
  await source.hover();
  const start = await getCenter(source);
  const end = await getCenter(target);
  await page.mouse.down();
  await page.waitForTimeout(800);
  await page.mouse.move(start.x, end.y, { steps: 25 });
  await page.waitForTimeout(200);
  await page.mouse.up();
}

export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const { x, y } = await getCenter(row);
  await page.mouse.down();
  await page.mouse.move(x - 140, y, { steps: 12 });
  await page.mouse.up();
}

export async function openTrip(
  page: Page,
  storeName = "Market",
): Promise<void> {
  await getButton(page, `Shop ${storeName}`).click();
  await getButton(page, /^Finish/).waitFor();
}

/** Opens "Paste a list" from the open list's menu, with `text` on the clipboard. */
export async function pasteList(page: Page, text: string): Promise<void> {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await getButton(page, "List menu").click();
  await getButton(page.getByRole("dialog"), "Paste a list").click();
  await getButton(page, /^(Edit text|Preview)$/).waitFor();
}
