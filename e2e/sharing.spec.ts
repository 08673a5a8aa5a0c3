import type { Page } from "@playwright/test";

import { MOTION_DURATION_MS } from "@constants/theme";

import {
  getButton,
  getCheckbox,
  getField,
  readItemNames,
} from "./support/actions";
import { signInPartner } from "./support/apiPartner";
import {
  acceptInvitation,
  addItem,
  invitePartner,
  openShareSheet,
  sendInvitation,
} from "./support/sharing";
import { expect, test } from "./support/sharingFixtures";

/** Longer than the longest backoff. */
const CONVERGENCE_TIMEOUT_MS = 40_000;

async function expectOpenItems(pages: Page[], expectedNames: string[]) {
  for (const page of pages) {
    await expect
      .poll(async () => (await readItemNames(page)).sort(), {
        timeout: CONVERGENCE_TIMEOUT_MS,
      })
      .toEqual(expectedNames);
  }
}

test.describe("two phones on one list", () => {
  let invitationCode: string;

  test.beforeEach(async ({ page, partnerPage }) => {
    await openShareSheet(page, "Pharmacy");
    invitationCode = await invitePartner(page, partnerPage);
  });

  test("keep both of two simultaneous edits of one item", async ({
    page,
    partnerPage,
  }) => {
    const pages = [page, partnerPage];
    for (const phone of pages) await getButton(phone, "Edit Plasters").click();
    await getField(page, "Note").fill("Waterproof");
    await getField(partnerPage, "Quantity").fill("3");

    await Promise.all(pages.map((phone) => getButton(phone, "Save").click()));

    for (const phone of pages)
      await expect(getButton(phone, "Edit Plasters")).toContainText(
        "Waterproof3",
      );
  });

  test("converge after offline edits", async ({ page, partnerPage }) => {
    await partnerPage.context().setOffline(true);
    await getCheckbox(partnerPage, "Plasters").click();
    await addItem(partnerPage, "Floss");
    await addItem(page, "Aspirin");
    await expect(partnerPage.getByText("2 changes waiting")).toBeVisible();

    await partnerPage.context().setOffline(false);

    await expect(page.getByText("Sam added Floss")).toBeVisible();
    await expectOpenItems(
      [page, partnerPage],
      ["Aspirin", "Floss", "Sun cream"],
    );
  });

  test("converge after the server is killed mid-edit", async ({
    page,
    partnerPage,
    server,
  }) => {
    // The server dies after it has stored the edit, and before its reply arrives.
    await page.route(
      `${server.url}/items/*`,
      async (route) => {
        await route.fetch();
        await server.killProcess();
        await route.abort();
      },
      { times: 1 },
    );
    const failedRequest = page.waitForEvent("requestfailed");
    await addItem(page, "Aspirin");
    await failedRequest;
    await getCheckbox(page, "Plasters").click();
    await addItem(partnerPage, "Floss");
    await partnerPage.reload();
    await expect(partnerPage.getByText("1 change waiting")).toBeVisible();

    await server.startProcess();

    await expectOpenItems(
      [page, partnerPage],
      ["Aspirin", "Floss", "Sun cream"],
    );
  });

  test("stop sharing, and share again", async ({ page, partnerPage }) => {
    await getButton(page, "Share list").click();
    await getButton(page, "Stop sharing").click();
    await getButton(
      page.getByRole("dialog").filter({ hasText: "You keep the list" }),
      "Stop sharing",
    ).click();
    await expect(
      partnerPage.getByRole("heading", {
        name: "This list is no longer shared",
      }),
    ).toBeVisible();
    await addItem(page, "Aspirin");

    await getButton(page, "Share list").click();
    await invitePartner(page, partnerPage);

    await expectOpenItems(
      [page, partnerPage],
      ["Aspirin", "Plasters", "Sun cream"],
    );
  });

  test("leave, and join again", async ({ page, partnerPage }) => {
    await getButton(page, "Share list").click();
    await getButton(partnerPage, "List menu").click();
    await getButton(partnerPage, "Leave").click();
    await getButton(partnerPage, "Leave list").click();
    await expect(partnerPage.getByText("No lists yet")).toBeVisible();
    await expect(page.getByText("Only you so far")).toBeVisible();

    await acceptInvitation(partnerPage, invitationCode);

    await expect(getButton(page, "Remove Sam")).toBeVisible();
    await expectOpenItems([partnerPage], ["Plasters", "Sun cream"]);
  });
});

test("an Android phone joins as a guest, edits, and can be removed", async ({
  page,
  partnerPage,
}) => {
  await openShareSheet(page, "Pharmacy");
  await invitePartner(page, partnerPage, "android");
  await getCheckbox(partnerPage, "Plasters").click();
  await expectOpenItems([page], ["Sun cream"]);

  await getButton(page, "Share list").click();
  await getButton(page, "Remove Sam").click();
  await getButton(page, "Remove").click();

  await expect(getButton(partnerPage, "Copy to a new list")).toBeVisible();
});

test("a partner's addition above the viewport does not move the visible rows", async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 390, height: 480 });
  await openShareSheet(page);
  const sam = await signInPartner(server, "Sam");
  await sam.joinList(await sendInvitation(page));
  await getButton(page, "Close").click();
  const lastRow = getCheckbox(page, "Freezer labels");
  await lastRow.hover();
  const expectedBox = await lastRow.boundingBox();

  await sam.addItems(["Yeast"], "Market");

  await expect(page.getByText("Sam added Yeast")).toBeVisible();
  await page.waitForTimeout(2 * MOTION_DURATION_MS);
  expect(await lastRow.boundingBox()).toEqual(expectedBox);
});
