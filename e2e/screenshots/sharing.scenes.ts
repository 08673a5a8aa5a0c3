import type { Page } from "@playwright/test";

import { getButton, getCheckbox, getField } from "../support/actions";
import { signInPartner } from "../support/apiPartner";
import { addItem, openShareSheet, sendInvitation } from "../support/sharing";
import type { TestServer } from "../support/testServer";
import { defineSharingScenes } from "./defineScenes";

async function openShareSheetAs(page: Page, accountName: string) {
  await page.goto(`/?sample=1&account=${accountName}`);
  await getButton(page, "Weekly shop").click();
  await getButton(page, "Share list").click();
}

/** Has a partner join from the open Share sheet. */
async function admitPartner(page: Page, server: TestServer, name: string) {
  const partner = await signInPartner(server, name);
  await partner.joinList(await sendInvitation(page));
  await getButton(page, `Remove ${name}`).waitFor();
  return partner;
}

/** Leaves the Share sheet open, with Sam and Noor on the list. Returns Sam. */
async function openOwnerSheet(page: Page, server: TestServer) {
  await openShareSheet(page);
  const sam = await admitPartner(page, server, "Sam");
  await admitPartner(page, server, "Noor");
  return sam;
}

async function openSharedList(page: Page, server: TestServer) {
  const sam = await openOwnerSheet(page, server);
  await getButton(page, "Close").click();
  return sam;
}

function refuseRequests(
  page: Page,
  urlPattern: string,
  status: number,
  code: string,
) {
  return page.route(urlPattern, (route) =>
    route.fulfill({ status, json: { code, message: code } }),
  );
}

defineSharingScenes({
  "share-no-icloud": (page) => openShareSheetAs(page, "none"),
  "share-android": (page) => openShareSheetAs(page, "android"),
  "share-sign-in": async (page) => {
    await openShareSheetAs(page, "alex");
    await getField(page, "Your name").fill("Alex");
  },
  "share-private": (page) => openShareSheet(page),
  "share-offline": async (page) => {
    await openShareSheet(page);
    await page.context().setOffline(true);
  },
  "share-working": async (page) => {
    await openShareSheet(page);
    await page.route("**/share", () => {});
    await getButton(page, "Send invitation").click();
  },
  "share-failed": async (page) => {
    await openShareSheet(page);
    await page.route("**/share", (route) => route.abort());
    await getButton(page, "Send invitation").click();
  },
  "share-owner": openOwnerSheet,
  "share-qr-code": async (page) => {
    await openShareSheet(page);
    await getButton(page, "Show QR code").click();
    await getButton(page, "Hide QR code").waitFor();
  },
  "share-longest": async (page, server) => {
    await openShareSheet(page, /^Everything/, "longest");
    await admitPartner(
      page,
      server,
      "Maximiliana Wolkenstein-Featherstonehaug",
    );
  },
  "share-remove": async (page, server) => {
    await openOwnerSheet(page, server);
    await getButton(page, "Remove Sam").click();
  },
  "share-remove-failed": async (page, server) => {
    await openOwnerSheet(page, server);
    await page.route("**/participants/*", (route) => route.abort());
    await getButton(page, "Remove Sam").click();
    await getButton(page, "Remove").click();
  },
  "share-stop": async (page, server) => {
    await openOwnerSheet(page, server);
    await getButton(page, "Stop sharing").click();
  },
  "shared-offline": async (page, server) => {
    await openSharedList(page, server);
    await page.context().setOffline(true);
  },
  "shared-waiting": async (page, server) => {
    await openSharedList(page, server);
    await page.context().setOffline(true);
    await getCheckbox(page, "Milk").click();
    await getCheckbox(page, "Avocados").click();
    await getCheckbox(page, "Avocados").waitFor({ state: "hidden" });
  },
  "shared-added-twice": async (page, server) => {
    const sam = await openSharedList(page, server);
    await sam.addItems(["Avocados"]);
    await page.getByText("Sam added Avocados").waitFor();
  },
  "shared-add-again": async (page, server) => {
    const sam = await openSharedList(page, server);
    await page.context().setOffline(true);
    await getButton(page, "Edit Milk").click();
    await getField(page, "Note").fill("Whole");
    await getButton(page, "Save").click();
    await sam.deleteItem("Milk");
    await page.context().setOffline(false);
    await getButton(page, "Add again").waitFor();
  },
  "shared-refused": async (page, server) => {
    await openSharedList(page, server);
    await refuseRequests(page, "**/items/*", 409, "item_limit_reached");
    await addItem(page, "Yeast");
    await getButton(page, "Retry Yeast").scrollIntoViewIfNeeded();
  },
  "shared-signed-out": async (page, server) => {
    await openSharedList(page, server);
    await refuseRequests(page, "**/items/*", 401, "invalid_token");
    await refuseRequests(
      page,
      "**/sessions/refresh",
      401,
      "invalid_refresh_token",
    );
    await getCheckbox(page, "Milk").click();
    await getButton(page, "Sign in again").waitFor();
    await page.getByRole("status").waitFor();
  },
});
