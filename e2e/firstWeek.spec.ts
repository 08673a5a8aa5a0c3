import { BARCODES } from "@dev/products/cannedReplies";

import {
  getButton,
  getCheckbox,
  getField,
  openTrip,
  pasteList,
} from "./support/actions";
import { typeBarcode } from "./support/scanning";
import { addItem, invitePartner } from "./support/sharing";
import { expect, test } from "./support/sharingFixtures";

test("two people fill, shop and refill their first list", async ({
  page,
  partnerPage,
}) => {
  await test.step("type items into a new store", async () => {
    await page.goto("/");
    await getButton(page, "Create list").click();
    await getField(page, "List name").fill("Weekly");
    await page.keyboard.press("Enter");
    await getButton(page, "Weekly").click();
    await getButton(page, "New store…").click();
    await getField(page, "Store name").fill("Market");
    await page.keyboard.press("Enter");
    for (const text of ["Potatoes 2 kg", "Milk x2"]) {
      await getField(page, "Add an item").fill(text);
      await getButton(page, "Add item").click();
    }

    await expect(getButton(page, "Edit Potatoes")).toContainText("2 kg");
  });

  await test.step("add a product by its barcode", async () => {
    await page.context().grantPermissions([]);
    await getButton(page, "Scan barcode").click();
    await typeBarcode(page, BARCODES.granola);
    await getButton(page, "Details").waitFor();
    await getButton(page, "Add to list").click();
    await getButton(page, "Done · 1 added").click();

    await expect(getCheckbox(page, "Oat granola")).toBeVisible();
  });

  await test.step("paste a note with two more stores", async () => {
    await pasteList(page, "Bakery:\n- Bagels x4\n\nChemist:\n- Plasters");
    await getCheckbox(page, "Bakery").check();
    await getCheckbox(page, "Chemist").check();
    await getButton(page, "Add 2 items").click();

    await expect(getButton(page, /^Shop /)).toHaveCount(3);
  });

  await test.step("invite a partner", async () => {
    await getButton(page, "Share list").click();
    await expect(getField(page, "Your name")).toBeFocused();
    await page.keyboard.type("Alex");
    await getButton(page, "Continue with Apple").click();
    await invitePartner(page, partnerPage);

    await expect(partnerPage.getByRole("checkbox")).toHaveCount(5);
  });

  await test.step("shop offline while the partner adds an item", async () => {
    await openTrip(page);
    await page.context().setOffline(true);
    await getCheckbox(page, "Potatoes").click();
    await getCheckbox(page, "Milk").click();
    await expect(page.getByRole("status")).toContainText("2 changes waiting");
    await addItem(partnerPage, "Jam");
    await page.context().setOffline(false);

    await expect(getCheckbox(page, "Jam")).toBeVisible();
    await expect(getButton(partnerPage, "Done (2)")).toBeVisible();
  });

  await test.step("end the trip and clear the done items", async () => {
    await getButton(page, "Finish at Market").click();
    await getCheckbox(page, "Clear 2 done items").click();
    await getButton(page, "End trip").click();

    await expect(getButton(partnerPage, "Done (2)")).toBeHidden();
  });

  await test.step("buy the same again from the partner's phone", async () => {
    await getField(partnerPage, "Add an item").click();
    await getButton(partnerPage, "See all").click();
    await getButton(partnerPage, "Add last trip's items").click();

    await expect(getButton(page, "Edit Potatoes")).toContainText("2 kg");
  });
});
