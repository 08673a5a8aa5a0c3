import type { Page } from "@playwright/test";

import { test } from "../support/fixtures";
import { test as sharingTest } from "../support/sharingFixtures";
import type { TestServer } from "../support/testServer";

const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
] as const;
const ANIMATION_TIMEOUT_MS = 600;
const THEME_CHANGE_TIMEOUT_MS = 150;

type Scene<Inputs extends unknown[]> = (
  page: Page,
  ...inputs: Inputs
) => Promise<unknown>;

async function emulatePhone(
  page: Page,
  { viewport, insets }: (typeof PHONES)[number],
): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize(viewport);
}

/** Arranges a scene on the smallest phone, then writes `screenshots/<width>/<name>-<light|dark>.png` for each phone. */
async function captureScene(
  page: Page,
  name: string,
  arrangeScene: () => Promise<unknown>,
): Promise<void> {
  await emulatePhone(page, PHONES[0]);
  await arrangeScene();

  for (const phone of PHONES) {
    await emulatePhone(page, phone);
    const pathPrefix = `screenshots/${phone.viewport.width}/${name}`;

    await page.emulateMedia({ colorScheme: "light" });
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({ path: `${pathPrefix}-light.png` });

    await page.emulateMedia({ colorScheme: "dark" });
    await page.waitForTimeout(THEME_CHANGE_TIMEOUT_MS);
    await page.screenshot({ path: `${pathPrefix}-dark.png` });
  }
}

export function defineScenes(scenes: Record<string, Scene<[]>>): void {
  for (const [name, arrangeScene] of Object.entries(scenes))
    test(name, ({ page }) =>
      captureScene(page, name, () => arrangeScene(page)),
    );
}

/** Defines scenes that run against the real server. */
export function defineSharingScenes(
  scenes: Record<string, Scene<[server: TestServer]>>,
): void {
  for (const [name, arrangeScene] of Object.entries(scenes))
    sharingTest(name, ({ page, server }) =>
      captureScene(page, name, () => arrangeScene(page, server)),
    );
}
