import type { Page } from "@playwright/test";

import { getButton, getField } from "../support/actions";
import { signInPartner } from "../support/apiPartner";
import { acceptInvitation } from "../support/sharing";
import type { TestServer } from "../support/testServer";
import { defineSharingScenes } from "./defineScenes";

const UNKNOWN_CODE = "0".repeat(32);

async function openJoinSheet(page: Page) {
  await page.goto("/?sample=1");
  await getButton(page, "Join").click();
}

async function submitLink(page: Page, text: string) {
  await getField(page, "Invitation link").fill(text);
  await getButton(page, "Continue").click();
}

async function openInvitation(page: Page, code: string, accountName = "alex") {
  await page.goto(`/i/${code}?sample=1&account=${accountName}`);
  await page.getByRole("dialog").waitFor();
}

async function createInvitation(server: TestServer) {
  const noor = await signInPartner(server, "Noor");
  return { noor, code: await noor.shareCampingList() };
}

async function openJoinedList(page: Page, server: TestServer) {
  const invitation = await createInvitation(server);
  await acceptInvitation(page, invitation.code);
  return invitation;
}

async function openRevokedList(page: Page, server: TestServer) {
  const { noor } = await openJoinedList(page, server);
  await noor.stopSharing();
  await getButton(page, "Remove list").waitFor();
}

defineSharingScenes({
  "join-link": openJoinSheet,
  "join-link-error": async (page) => {
    await openJoinSheet(page);
    await submitLink(page, "See you at six");
  },
  "join-loading": async (page) => {
    await page.route("**/invites/*", () => {});
    await openInvitation(page, UNKNOWN_CODE);
  },
  "join-preview": async (page, server) => {
    await openInvitation(page, (await createInvitation(server)).code);
    await getField(page, "Your name").fill("Alex");
  },
  "join-no-icloud": async (page, server) =>
    openInvitation(page, (await createInvitation(server)).code, "none"),
  "join-expired": (page) => openInvitation(page, UNKNOWN_CODE),
  "join-incomplete": (page) => openInvitation(page, "0123"),
  "join-offline": async (page) => {
    await openJoinSheet(page);
    await page.context().setOffline(true);
    await submitLink(page, UNKNOWN_CODE);
  },
  "join-failed": async (page) => {
    await page.route("**/invites/*", (route) => route.abort());
    await openInvitation(page, UNKNOWN_CODE);
  },
  "join-again": async (page, server) =>
    openInvitation(page, (await openJoinedList(page, server)).code, "sam"),
  "joined-unfetched": async (page, server) => {
    await page.route("**/changes*", (route) => route.abort());
    await openJoinedList(page, server);
  },
  "joined-guest-signed-out": async (page, server) => {
    const { code } = await createInvitation(server);
    await acceptInvitation(page, code, "android");
    await page.evaluate(() =>
      localStorage.removeItem("punnet-dev:credentials:android"),
    );
    await page.reload();
    await page.getByRole("checkbox").first().waitFor();
  },
  "joined-people": async (page, server) => {
    await openJoinedList(page, server);
    await getButton(page, "Share list").click();
  },
  "joined-leave": async (page, server) => {
    await openJoinedList(page, server);
    await getButton(page, "List menu").click();
    await getButton(page, "Leave").click();
  },
  "joined-revoked": openRevokedList,
  "joined-revoked-home": async (page, server) => {
    await openRevokedList(page, server);
    await page.goto("/?sample=1");
    await getButton(page, "Weekly shop").waitFor();
  },
});
