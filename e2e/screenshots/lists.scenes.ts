import { getButton, getField, swipeLeft } from "../support/actions";
import { defineScenes } from "./defineScenes";

defineScenes({
  "lists-empty": async (page) => {
    await page.goto("/");
    await getButton(page, "Create list").waitFor();
  },
  "lists-home": async (page) => {
    await page.goto("/?sample=1");
    await getButton(page, "Weekly shop").waitFor();
  },
  "lists-longest": async (page) => {
    await page.goto("/?sample=longest");
    await getButton(page, "New list").waitFor();
  },
  "lists-swipe": async (page) => {
    await page.goto("/?sample=1");
    await swipeLeft(page, getButton(page, "Pharmacy"));
  },
  "lists-delete": async (page) => {
    await page.goto("/?sample=longest");
    await swipeLeft(page, getButton(page, /^Everything/));
    await getButton(page, "Delete").click();
  },
  "lists-editor": async (page) => {
    await page.goto("/?sample=1");
    await getButton(page, "New list").click();
    await getField(page, "List name").fill("Camping trip");
    await page.getByRole("radio", { name: "Camping" }).click();
  },
  "lists-editor-error": async (page) => {
    await page.goto("/");
    await getButton(page, "Create list").click();
    await getField(page, "List name").press("Enter");
  },
  "storage-corrupt": async (page) => {
    await page.addInitScript(() =>
      localStorage.setItem("punnet:list:broken", "{"),
    );
    await page.goto("/?sample=1");
    await getButton(page, "OK").waitFor();
  },
  "storage-write-failed": async (page) => {
    await page.addInitScript(() => {
      Storage.prototype.setItem = () => {
        throw new Error("Quota exceeded");
      };
    });
    await page.goto("/?sample=1");
    await page.getByRole("alert").waitFor();
  },
  "storage-unavailable": async (page) => {
    await page.addInitScript(() => {
      localStorage.setItem("punnet:settings", "{}");
      Storage.prototype.key = () => {
        throw new Error("Storage unavailable");
      };
    });
    await page.goto("/");
    await getButton(page, "Try again").waitFor();
  },
  "render-error": async (page) => {
    await page.goto("/?sample=1");
    await page.waitForFunction(() => localStorage.getItem("punnet:iCloudLink"));
    // An item row normalises its name to find its picture.
    await page.evaluate(() => {
      Object.assign(String.prototype, { normalize: undefined });
    });
    await getButton(page, "Weekly shop").click();
    await getButton(page, "Try again").waitFor();
  },
  "dev-panel": async (page) => {
    await page.goto("/?panel=1");
    await getButton(page, "Close dev panel").waitFor();
  },
});
