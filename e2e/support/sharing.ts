import type { Page } from "@playwright/test";

import { getButton, getField, openSampleList } from "./actions";

/** Opens the Share sheet of a sample list, signed in as Alex. */
export async function openShareSheet(
  ...parameters: Parameters<typeof openSampleList>
): Promise<void> {
  const [page] = parameters;
  await openSampleList(...parameters);
  await getButton(page, "Share list").click();
  await getField(page, "Your name").fill("Alex");
  await getButton(page, "Continue with Apple").click();
  await getButton(page, "Send invitation").waitFor();
}

/** Returns the code in the text that the open Share sheet hands to the share dialog. */
export async function sendInvitation(page: Page): Promise<string> {
  const sharedText = page.waitForEvent("console", (message) =>
    message.text().includes("/i/"),
  );
  await getButton(page, "Send invitation").click();
  return (await sharedText).text().replace(/.*\/i\//, "");
}

export async function acceptInvitation(
  page: Page,
  code: string,
  accountName = "sam",
): Promise<void> {
  await page.goto(`/i/${code}?account=${accountName}`);
  await getField(page, "Your name").fill("Sam");
  await getButton(page, "Join list").click();
  await getField(page, "Add an item").waitFor();
}

/** Invites `partnerPage` from the open Share sheet of `page`, and leaves both on the list. */
export async function invitePartner(
  page: Page,
  partnerPage: Page,
  accountName?: string,
): Promise<string> {
  const code = await sendInvitation(page);
  await getButton(page, "Close").click();
  await acceptInvitation(partnerPage, code, accountName);
  return code;
}

export async function addItem(page: Page, name: string): Promise<void> {
  const field = getField(page, "Add an item");
  await field.fill(name);
  await field.press("Enter");
  await field.evaluate((input) => HTMLElement.prototype.blur.call(input));
}
