import type { Page } from "@playwright/test";

import { test } from "../support/fixtures";

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];
const ANIMATION_TIMEOUT_MS = 700;

/** Defines a test per scene and phone that writes `screenshots/<width>/<name>-<light|dark>.png`. */
export function defineScenes(
  scenes: Record<string, (page: Page) => Promise<unknown>>,
): void {
  for (const [name, arrangeScene] of Object.entries(scenes)) {
    for (const { viewport, insets } of PHONES) {
      test(`${name} at ${viewport.width}`, async ({ context, page }) => {
        await page.setViewportSize(viewport);
        const devTools = await context.newCDPSession(page);
        await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
        await arrangeScene(page);

        for (const colorScheme of ["light", "dark"] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
          await page.screenshot({
            path: `screenshots/${viewport.width}/${name}-${colorScheme}.png`,
          });
        }
      });
    }
  }
}
