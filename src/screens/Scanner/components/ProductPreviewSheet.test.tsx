import { act, screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import { AccessibilityInfo } from "react-native";

import { BARCODES, createProductReply } from "@dev/products/cannedReplies";
import { setOnline } from "@test/fakes/netInfo";
import { buildLinkedItem } from "@test/products";
import { advanceTime, fillField, pressButton } from "@test/renderApp";
import {
  emitScannerLayout,
  renderScanner,
  scanAndAdd,
  scanBarcode,
} from "@test/scanning";
import { getItems } from "@test/startRuntime";

test("an item added during a slow lookup gets its name when the lookup ends", async () => {
  const { runtime, productFetcher } = await renderScanner();
  productFetcher.latencyMs = 5000;
  await scanBarcode(BARCODES.nutella);
  expect(screen.getByLabelText("Looking up the product")).toBeOnTheScreen();

  await pressButton("Add to list");
  await advanceTime(5000);

  expect(getItems(runtime)).toMatchObject([{ name: "Nutella" }]);
});

test.each([
  [29, 0],
  [31, 1],
])(
  "a product cached %d days ago shows without a loading state, and makes %d requests",
  async (dayCount, requestCount) => {
    const { productFetcher } = await renderScanner([
      buildLinkedItem(BARCODES.nutella),
    ]);
    Object.assign(productFetcher, { requests: [], latencyMs: 5000 });
    jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);

    await scanBarcode(BARCODES.nutella);

    expect(screen.getByLabelText("Nutri-Score E")).toBeOnTheScreen();
    expect(productFetcher.requests).toHaveLength(requestCount);
  },
);

test("a product without a grade is Not rated", async () => {
  await renderScanner();

  await scanBarcode(BARCODES.notRated);

  expect(screen.getByText("Not rated")).toBeOnTheScreen();
});

test("a product without a name asks for one", async () => {
  await renderScanner();

  await scanAndAdd(BARCODES.nameless);

  expect(screen.getByText("Give the item a name.")).toBeOnTheScreen();
});

test("a product whose name exceeds an item's limit is added in one tap", async () => {
  const { runtime } = await renderScanner();

  await scanAndAdd(BARCODES.longest);

  expect(getItems(runtime)[0]?.name).toMatch(/^Extra mature.*black…$/);
});

test("an overlong typed name gets a message and stays in the field", async () => {
  await renderScanner();
  await scanBarcode(BARCODES.unknown);

  fillField("Item name", "a".repeat(81));
  await pressButton("Add to list");

  expect(screen.getByText(/^Use up to 80 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Item name")).toHaveDisplayValue("a".repeat(81));
});

test.each([
  [false, /when you're back online/],
  [true, /will fill in later/],
])("a failed lookup with isOnline %s says %s", async (isOnline, expected) => {
  setOnline(isOnline);
  await renderScanner();

  await scanBarcode(BARCODES.unavailable);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("Retry after an error shows the product", async () => {
  const { productFetcher } = await renderScanner();
  await scanBarcode(BARCODES.malformed);
  productFetcher.replies[BARCODES.malformed] = createProductReply(
    BARCODES.malformed,
    { product_name: "Kefir" },
  );

  await pressButton("Retry");

  expect(screen.getByText("Kefir")).toBeOnTheScreen();
});

test.each(["Cereal", ""])(
  "a product that arrives during typing leaves the name %j alone",
  async (name) => {
    setOnline(false);
    await renderScanner();
    await scanBarcode(BARCODES.granola);
    fillField("Item name", name);

    await act(async () => setOnline(true));

    expect(screen.getByLabelText("Nutri-Score B")).toBeOnTheScreen();
    expect(screen.getByLabelText("Item name")).toHaveDisplayValue(name);
  },
);

test("a product that is already on the list says so", async () => {
  await renderScanner([{ name: "nutella" }]);

  await scanBarcode(BARCODES.nutella);

  expect(screen.getByText("Already on the list")).toBeOnTheScreen();
});

test("a product that is already on the list merges into its row", async () => {
  const { runtime } = await renderScanner([{ name: "nutella" }]);

  await scanAndAdd(BARCODES.nutella);

  expect(getItems(runtime)).toMatchObject([
    { quantity: 2, productId: BARCODES.nutella },
  ]);
});

test("a second offline scan gives its name to the row that had none", async () => {
  setOnline(false);
  const { runtime } = await renderScanner();
  await scanAndAdd("042563008123");

  await scanBarcode("0042563008123");
  fillField("Item name", "Tofu");
  await pressButton("Add to list");

  expect(getItems(runtime)).toMatchObject([{ name: "Tofu", quantity: 2 }]);
});

test("the preview is still open after Details and Back", async () => {
  await renderScanner();
  await scanBarcode(BARCODES.nutella);

  await pressButton("Details");
  await pressButton("Back");

  expect(screen.getByText("Add to list")).toBeOnTheScreen();
});

test("a screen reader hears the next product, and not the scanner's hint", async () => {
  await renderScanner();
  emitScannerLayout();
  await scanAndAdd(BARCODES.granola);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();

  await scanBarcode(BARCODES.nutella);

  expect(announce.mock.calls).toEqual([["Nutella, Ferrero, Nutri-Score E"]]);
});
