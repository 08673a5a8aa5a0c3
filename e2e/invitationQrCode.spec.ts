import { getButton } from "./support/actions";
import { openShareSheet } from "./support/sharing";
import { expect, test } from "./support/sharingFixtures";

test("the QR code decodes to an invitation link", async ({ page }) => {
  async function decodeScreenshot(): Promise<string | undefined> {
    const screenshot = await page.screenshot();
    return page.evaluate(async (bytes) => {
      const image = new Blob([new Uint8Array(bytes)], { type: "image/png" });
      const [qrCode] = await new BarcodeDetector().detect(image);
      return qrCode?.rawValue;
    }, Array.from(screenshot));
  }
  await openShareSheet(page);

  await getButton(page, "Show QR code").click();

  await expect.poll(decodeScreenshot).toMatch(/^http.+\/i\/[\w-]+$/);
});
