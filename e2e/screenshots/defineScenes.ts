import type { Page } from "@playwright/test";

import { test } from "../support/fixtures";
import { test as sharingTest } from "../support/sharingFixtures";
import type { TestServer } from "../support/testServer";

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];
const ANIMATION_TIMEOUT_MS = 700;

type Scene<Inputs extends unknown[]> = (
  page: Page,
  ...inputs: Inputs
) => Promise<unknown>;

/** Returns a test body per scene and phone that writes `screenshots/<width>/<name>-<light|dark>.png`. */
function listCaptures<Inputs extends unknown[]>(
  scenes: Record<string, Scene<Inputs>>,
): {
  title: string;
  captureScene: (page: Page, ...inputs: Inputs) => Promise<void>;
}[] {
  return Object.entries(scenes).flatMap(([name, arrangeScene]) =>
    PHONES.map(({ viewport, insets }) => ({
      title: `${name} at ${viewport.width}`,
      async captureScene(page, ...inputs) {
        await page.setViewportSize(viewport);
        const devTools = await page.context().newCDPSession(page);
        await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
        await arrangeScene(page, ...inputs);

        for (const colorScheme of ["light", "dark"] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
          await page.screenshot({
            path: `screenshots/${viewport.width}/${name}-${colorScheme}.png`,
          });
        }
      },
    })),
  );
}

export function defineScenes(scenes: Record<string, Scene<[]>>): void {
  for (const { title, captureScene } of listCaptures(scenes))
    test(title, ({ page }) => captureScene(page));
}

/** Defines scenes that run against the real server. */
export function defineSharingScenes(
  scenes: Record<string, Scene<[server: TestServer]>>,
): void {
  for (const { title, captureScene } of listCaptures(scenes))
    sharingTest(title, ({ page, server }) => captureScene(page, server));
}
