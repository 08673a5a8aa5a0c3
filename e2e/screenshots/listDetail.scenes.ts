import {
  getButton,
  getCheckbox,
  getField,
  openSampleList,
  swipeLeft,
} from "../support/actions";
import { defineScenes } from "./defineScenes";

defineScenes({
  "detail-groups": (page) => openSampleList(page),
  "detail-empty": (page) => openSampleList(page, /^W+$/, "longest"),
  "detail-longest": (page) => openSampleList(page, /^Everything/, "longest"),
  "detail-swipe": async (page) => {
    await openSampleList(page);
    await swipeLeft(page, getButton(page, "Edit Avocados"));
  },
  "detail-menu": async (page) => {
    await openSampleList(page);
    await getButton(page, "List menu").click();
  },
  "detail-all-done": async (page) => {
    await openSampleList(page, "Pharmacy");
    await getCheckbox(page, "Sun cream").click();
    await getCheckbox(page, "Plasters").click();
    await getButton(page, "Done (3)").dispatchEvent("click");
  },
  "add-suggestions": async (page) => {
    await openSampleList(page);
    await getField(page, "Add an item").fill("eg");
    await page.getByRole("radio", { name: "Market" }).click();
  },
  "add-suggestions-longest": async (page) => {
    await openSampleList(page, /^Everything/, "longest");
    await getField(page, "Add an item").fill("ex");
  },
  "add-new-store": async (page) => {
    await openSampleList(page);
    await getField(page, "Add an item").click();
    await getButton(page, "New store…").click();
    await getField(page, "Store name").fill("Deli");
  },
  "add-error": async (page) => {
    await openSampleList(page);
    await getField(page, "Add an item").fill("Very long name ".repeat(6));
    await page.keyboard.press("Enter");
  },
  "add-merged": async (page) => {
    await openSampleList(page);
    await getField(page, "Add an item").fill("avocados");
    await page.keyboard.press("Enter");
  },
  "item-editor": async (page) => {
    await openSampleList(page);
    await getButton(page, "Edit Oat granola").click();
  },
  "item-editor-longest": async (page) => {
    await openSampleList(page, /^Everything/, "longest");
    await getButton(page, /^Edit Extra/).click();
  },
  "item-editor-error": async (page) => {
    await openSampleList(page);
    await getButton(page, "Edit Milk").click();
    await getField(page, "Quantity").fill("1,5,2");
    await getButton(page, "Save").click();
  },
  "item-editor-discard": async (page) => {
    await openSampleList(page);
    await getButton(page, "Edit Milk").click();
    await getField(page, "Note").fill("Semi-skimmed");
    await getButton(page, "Close").click();
  },
});
