import { screen } from "@testing-library/react-native";

import { BARCODES } from "@dev/products/cannedReplies";
import { buildLinkedItem } from "@test/products";
import {
  fillField,
  performAccessibilityAction,
  pressButton,
  pressRadio,
  restartApp,
} from "@test/renderApp";
import {
  confirmPreview,
  renderScanner,
  scanAndAdd,
  scanBarcode,
} from "@test/scanning";
import { getItems } from "@test/startRuntime";

async function rejectProduct(barcode: string, name: string) {
  await scanBarcode(barcode);
  await pressButton("Not this product");
  fillField("Item name", name);
  await confirmPreview();
}

async function deleteAndAddFromHistory(name: string) {
  await pressButton(/^Done/);
  await performAccessibilityAction(`Edit ${name}`, "Delete");
  fillField("Add an item", name);
  await pressButton("Add item");
}

test("the store picker starts on the store of the previous scan", async () => {
  await renderScanner();
  await scanBarcode(BARCODES.nutella);
  await pressRadio("Bakery");
  await confirmPreview();

  await scanBarcode(BARCODES.granola);

  expect(screen.getByRole("radio", { name: "Bakery" })).toBeChecked();
});

test.each([
  ["its own last store", BARCODES.nutella, "Market"],
  ["the store used last, when it has none", BARCODES.granola, "Bakery"],
])("a product starts on %s", async (_, barcode, storeName) => {
  await renderScanner([], {
    history: [
      { name: "Nutella", barcode: BARCODES.nutella, storeName: "Market" },
      { name: "Bread", storeName: "Bakery" },
    ],
  });

  await scanBarcode(barcode);

  expect(screen.getByRole("radio", { name: storeName })).toBeChecked();
});

test.each([BARCODES.unknown, BARCODES.nutella])(
  "the name that the user gave %s is offered on the next scan",
  async (barcode) => {
    await renderScanner([], { history: [{ name: "Spread", barcode }] });

    await scanBarcode(barcode);

    expect(screen.getByLabelText("Item name")).toHaveDisplayValue("Spread");
  },
);

test("a barcode that stands in for a name does not become a suggestion", async () => {
  const { runtime } = await renderScanner();

  await scanAndAdd(BARCODES.unknown);

  expect(getItems(runtime)).toMatchObject([{ name: BARCODES.unknown }]);
  expect(runtime.reduxStore.getState().history.entries).toEqual([]);
});

test("Not this product is remembered after a restart", async () => {
  const { runtime } = await renderScanner();
  await rejectProduct(BARCODES.granola, "Deli ham");
  await restartApp(runtime);
  await pressButton("Weekly");
  await pressButton("Scan barcode");

  await scanBarcode(BARCODES.granola);

  expect(screen.getByLabelText("Item name")).toHaveDisplayValue("Deli ham");
  expect(screen.queryByText("Oat granola")).toBeNull();
});

test("Not this product unlinks the row that it merges into", async () => {
  const { runtime } = await renderScanner([
    buildLinkedItem(BARCODES.granola, "Deli ham"),
  ]);

  await rejectProduct(BARCODES.granola, "Deli ham");

  expect(getItems(runtime)).toMatchObject([{ quantity: 2, productId: null }]);
});

test("Use product details reverses Not this product", async () => {
  const { runtime } = await renderScanner();
  await rejectProduct(BARCODES.granola, "Cereal");

  await scanBarcode(BARCODES.granola);
  await pressButton("Use product details");
  await confirmPreview();

  expect(getItems(runtime)).toMatchObject([{ productId: BARCODES.granola }]);
});

test("a scanned name that is added from history gets its product back", async () => {
  const { runtime } = await renderScanner();
  await scanAndAdd(BARCODES.nutella);

  await deleteAndAddFromHistory("Nutella");

  expect(getItems(runtime)).toMatchObject([
    { quantity: 1, productId: BARCODES.nutella },
  ]);
});

test("a rejected product does not come back from history", async () => {
  const { runtime } = await renderScanner();
  await rejectProduct(BARCODES.granola, "Deli ham");

  await deleteAndAddFromHistory("Deli ham");

  expect(getItems(runtime)).toMatchObject([{ quantity: 1, productId: null }]);
});
