import type { Route } from "@playwright/test";

import { BARCODES, createProductReply } from "@dev/products/cannedReplies";

import { getButton, getCheckbox, getField } from "./support/actions";
import { expect, test } from "./support/fixtures";
import {
  createCameraLaunchOptions,
  openScanner,
  PRODUCT_API_PATTERN,
  typeBarcode,
  UNCANNED_BARCODE,
} from "./support/scanning";

test.use({ launchOptions: createCameraLaunchOptions(BARCODES.nutella) });

test("the camera reads 3017620422003, and Nutella lands on the list with grade E", async ({
  context,
  page,
}) => {
  await context.grantPermissions(["camera"]);
  await openScanner(page);

  await expect(page.getByRole("img", { name: "Nutri-Score E" })).toBeVisible();
  await getButton(page, "Add to list").click();
  await getButton(page, "Done · 1 added").click();

  await expect(
    getButton(page, "Edit Nutella").getByText("E", { exact: true }),
  ).toBeVisible();
});

test("the framing box moves above the preview, and back after it", async ({
  context,
  page,
}) => {
  await context.grantPermissions(["camera"]);
  await openScanner(page);
  await getButton(page, "Details").hover();
  const sheetTop = (await page.getByRole("dialog").boundingBox())!.y;
  const readBoxBottom = () =>
    page
      .getByTestId("framing-box")
      .evaluate((box) => box.getBoundingClientRect().bottom);

  await expect.poll(readBoxBottom).toBeLessThan(sheetTop);
  await getButton(page, "Add to list").click();
  await expect.poll(readBoxBottom).toBeGreaterThan(sheetTop);
});

test("after an HTTP 404, typing replaces the prefilled barcode", async ({
  page,
}) => {
  await page.route(PRODUCT_API_PATTERN, (route) =>
    route.fulfill({ status: 404, json: { status: 0 } }),
  );
  await openScanner(page);
  await typeBarcode(page, UNCANNED_BARCODE);

  const nameField = getField(page, "Item name");
  await expect(nameField).toHaveValue(UNCANNED_BARCODE);
  await expect
    .poll(() => page.evaluate(() => String(getSelection())))
    .toBe(UNCANNED_BARCODE);
  await page.keyboard.type("Plum jam");

  await expect(nameField).toHaveValue("Plum jam");
});

test("an item scanned offline takes its product's name after reconnecting", async ({
  context,
  page,
}) => {
  const reply = createProductReply(UNCANNED_BARCODE, { product_name: "Kefir" });
  await page.route(PRODUCT_API_PATTERN, (route) =>
    route.fulfill({ json: reply.data }),
  );
  await openScanner(page);
  await context.setOffline(true);
  await typeBarcode(page, UNCANNED_BARCODE);
  await expect(page.getByText("Can't look up now")).toBeVisible();
  await getButton(page, "Add to list").click();
  await getButton(page, "Done · 1 added").click();
  await expect(getCheckbox(page, UNCANNED_BARCODE)).toBeVisible();

  await context.setOffline(false);

  await expect(getCheckbox(page, "Kefir")).toBeVisible();
});

test("the name field and Add to list fit above a small phone's keyboard", async ({
  page,
}) => {
  await openScanner(page);
  await page.setViewportSize({ width: 375, height: 400 });
  await typeBarcode(page, BARCODES.unknown);

  await expect(getField(page, "Item name")).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, "Add to list")).toBeInViewport({ ratio: 1 });
});

test("a late lookup leaves the focus in the store name that is being typed", async ({
  page,
}) => {
  const routes: Route[] = [];
  await page.route(PRODUCT_API_PATTERN, (route) => routes.push(route));
  await openScanner(page);
  await typeBarcode(page, UNCANNED_BARCODE);
  await getButton(page, "New store…").click();
  await getField(page, "Store name").fill("Farm");

  await routes[0]!.fulfill({ status: 404, json: { status: 0 } });
  await getField(page, "Item name").waitFor();
  await page.keyboard.type(" shop");

  await expect(getField(page, "Store name")).toHaveValue("Farm shop");
});
