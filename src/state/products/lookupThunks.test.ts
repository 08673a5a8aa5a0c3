import { millisecondsInDay } from "date-fns/constants";

import { MAX_CACHED_PRODUCT_COUNT } from "@constants/limits";
import { BARCODES, createProductReply } from "@dev/products/cannedReplies";
import { editItem } from "@domain/items/item";
import { mergeFields } from "@domain/records/mergeRecord";
import { getProductKey } from "@storage/keys";
import { buildContext } from "@test/builders";
import { deviceStorage } from "@test/fakes/asyncStorage";
import { setOnline } from "@test/fakes/netInfo";
import {
  buildLinkedItem,
  getProduct,
  startProductRuntime,
} from "@test/products";
import { getItem, restartRuntime, startRuntime } from "@test/startRuntime";

import type { Runtime } from "../../runtime";
import { lookUpProduct } from "./lookupThunks";
import { lookupFinished } from "./productsSlice";

function startLookup(
  runtime: Runtime,
  barcode: string,
  fallbackBarcode: string | null = null,
) {
  return runtime.reduxStore.dispatch(
    lookUpProduct({ barcode, fallbackBarcode }),
  );
}

test.each([
  ["a product", 30, BARCODES.granola],
  ["a miss", 1, BARCODES.unknown],
])(
  "%s is cached for %d days, across a restart",
  async (_, dayCount, barcode) => {
    const { runtime, productFetcher } = await startProductRuntime();
    const startTime = Date.now();
    await startLookup(runtime, barcode);
    const restartedRuntime = await restartRuntime(runtime);

    jest.advanceTimersByTime(dayCount * millisecondsInDay - 1);
    await startLookup(restartedRuntime, barcode);
    jest.advanceTimersByTime(1);
    await startLookup(restartedRuntime, barcode);

    expect(productFetcher.requests.map(({ time }) => time - startTime)).toEqual(
      [0, dayCount * millisecondsInDay],
    );
  },
);

test("an expired product stays when its refresh fails", async () => {
  const { runtime, productFetcher } = await startProductRuntime();
  await startLookup(runtime, BARCODES.granola);
  jest.advanceTimersByTime(31 * millisecondsInDay);
  productFetcher.replies[BARCODES.granola] = { status: 503, data: "" };

  await startLookup(runtime, BARCODES.granola);

  expect(getProduct(runtime, BARCODES.granola)?.details?.name).toBe(
    "Oat granola",
  );
});

test("after a miss, the other form of a UPC-E code is tried", async () => {
  const { runtime, productFetcher } = await startProductRuntime();
  productFetcher.replies["04963406"] = createProductReply("04963406", {
    product_name: "Cola",
  });

  await startLookup(runtime, "0049000006346", "04963406");

  expect(getProduct(runtime, "0049000006346")?.details).toMatchObject({
    name: "Cola",
    pageUrl: "https://world.openfoodfacts.org/product/04963406",
  });
});

test("concurrent lookups of one barcode share a request", async () => {
  const { runtime, productFetcher } = await startProductRuntime();

  await Promise.all([
    startLookup(runtime, BARCODES.granola),
    startLookup(runtime, BARCODES.granola),
  ]);

  expect(productFetcher.requests).toHaveLength(1);
});

test("the 16th lookup in a minute waits for the rate limit", async () => {
  const { runtime, productFetcher } = await startProductRuntime();
  const startTime = Date.now();

  for (let index = 0; index < 16; index++)
    void startLookup(runtime, String(index));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(
    productFetcher.requests.slice(14).map(({ time }) => time - startTime),
  ).toEqual([0, 60_000]);
});

test("a full cache drops its oldest unlinked product", async () => {
  const { runtime } = await startProductRuntime([
    buildLinkedItem(BARCODES.granola),
  ]);
  for (let index = 1; index < MAX_CACHED_PRODUCT_COUNT; index++) {
    runtime.reduxStore.dispatch(
      lookupFinished({
        barcode: String(index),
        fallbackBarcode: null,
        lookupState: "notFound",
        fetchedAt: Date.now() + index,
      }),
    );
  }

  await startLookup(runtime, BARCODES.nutella);
  await jest.advanceTimersByTimeAsync(0);

  const savedBarcodes = [BARCODES.granola, "1", "2", BARCODES.nutella].filter(
    (barcode) => deviceStorage.values.has(getProductKey(barcode)),
  );
  expect(savedBarcodes).toEqual([BARCODES.granola, "2", BARCODES.nutella]);
});

test("a name typed on another phone beats the name from a later lookup", async () => {
  setOnline(false);
  const { runtime } = await startProductRuntime([
    buildLinkedItem(BARCODES.granola),
  ]);
  const remoteItem = editItem(
    getItem(runtime, BARCODES.granola),
    { name: "Breakfast" },
    buildContext(Date.now() + 1000),
  );
  jest.advanceTimersByTime(5000);

  setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(mergeFields(getItem(runtime, "Oat granola"), remoteItem).name).toBe(
    "Breakfast",
  );
});

test("a lookup that names an item keeps the amount remembered for that name", async () => {
  const runtime = await startRuntime({
    history: [{ name: "Oat granola", quantity: 2, unit: "pack" }],
    lists: [{ name: "Weekly", items: [buildLinkedItem(BARCODES.granola)] }],
  });

  expect(runtime.reduxStore.getState().history.entries).toMatchObject([
    { barcode: BARCODES.granola, lastQuantity: 2, lastUnit: "pack" },
  ]);
});
