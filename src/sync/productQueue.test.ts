import { millisecondsInDay } from "date-fns/constants";

import { BARCODES, createProductReply } from "@dev/products/cannedReplies";
import { addScannedItem } from "@state/items/addItemThunks";
import { lookUpProduct } from "@state/products/lookupThunks";
import { getProductKey } from "@storage/keys";
import { deviceStorage } from "@test/fakes/asyncStorage";
import { setOnline } from "@test/fakes/netInfo";
import {
  buildLinkedItem,
  getProduct,
  startProductRuntime,
} from "@test/products";
import { getItems, getList, restartRuntime } from "@test/startRuntime";

const MINUTE_MS = 60_000;
const OFFLINE_BARCODES = Array.from({ length: 40 }, (_, index) =>
  String(20_000_000 + index),
);

async function scanOffline() {
  setOnline(false);
  const { runtime, productFetcher } = await startProductRuntime();
  const { dispatch } = runtime.reduxStore;
  for (const barcode of OFFLINE_BARCODES) {
    productFetcher.replies[barcode] = createProductReply(barcode, {
      product_name: `Product ${barcode}`,
    });
    await dispatch(lookUpProduct({ barcode, fallbackBarcode: null }));
    dispatch(
      addScannedItem(getList(runtime).header.id, {
        name: `Typed ${barcode}`,
        barcode,
        storeId: null,
        isRejected: false,
      }),
    );
  }
  return { runtime, productFetcher };
}

test("40 items scanned offline fill in after a restart and reconnecting, and keep their typed names", async () => {
  const runtime = await restartRuntime((await scanOffline()).runtime);

  setOnline(true);
  await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);

  expect(
    getItems(runtime).map(({ name, productId }) => [
      name,
      getProduct(runtime, productId!)?.details?.name,
    ]),
  ).toEqual(
    OFFLINE_BARCODES.map((barcode) => [
      `Typed ${barcode}`,
      `Product ${barcode}`,
    ]),
  );
});

test("the queue sends at most 10 requests in any minute, also across a restart", async () => {
  const { runtime, productFetcher } = await scanOffline();

  setOnline(true);
  await jest.advanceTimersByTimeAsync(1000);
  await restartRuntime(runtime);
  await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);

  const times = productFetcher.requests.map(({ time }) => time);
  const requestCounts = times.map(
    (start) =>
      times.filter((time) => time >= start && time < start + MINUTE_MS).length,
  );
  expect(Math.max(...requestCounts)).toBe(10);
});

test("a scan does not wait for the queue", async () => {
  const { runtime } = await scanOffline();
  setOnline(true);
  await jest.advanceTimersByTimeAsync(1000);

  void runtime.reduxStore.dispatch(
    lookUpProduct({ barcode: BARCODES.granola, fallbackBarcode: null }),
  );
  await jest.advanceTimersByTimeAsync(0);

  expect(getProduct(runtime, BARCODES.granola)?.lookupState).toBe("found");
});

test("an item still named by its barcode takes the product's name", async () => {
  const { runtime } = await startProductRuntime([
    buildLinkedItem(BARCODES.granola),
  ]);

  expect(getItems(runtime)).toMatchObject([{ name: "Oat granola" }]);
});

test("a failed lookup is retried with backoff while the phone stays online", async () => {
  const startTime = Date.now();
  const { productFetcher } = await startProductRuntime([
    buildLinkedItem(BARCODES.unavailable),
  ]);

  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

  expect(productFetcher.requests.map(({ time }) => time - startTime)).toEqual([
    0, 15_000, 45_000, 105_000,
  ]);
});

test("an unknown product is looked up again after a day", async () => {
  const { productFetcher } = await startProductRuntime([
    buildLinkedItem(BARCODES.unknown),
  ]);

  await jest.advanceTimersByTimeAsync(millisecondsInDay);

  expect(productFetcher.requests).toHaveLength(2);
});

test("a UPC-E product that was scanned on another phone is tried in both forms", async () => {
  const { productFetcher } = await startProductRuntime([
    buildLinkedItem("0049000006346", "Cola"),
  ]);

  expect(productFetcher.requests).toMatchObject([
    { barcode: "0049000006346" },
    { barcode: "04963406" },
  ]);
});

test("a product link that is not a barcode is never requested", async () => {
  const { productFetcher } = await startProductRuntime([
    buildLinkedItem("constructor"),
  ]);

  expect(productFetcher.requests).toEqual([]);
});

test("a damaged cached product is fetched again without a warning", async () => {
  deviceStorage.values.set(getProductKey(BARCODES.granola), "{damaged");

  const { runtime } = await startProductRuntime([
    buildLinkedItem(BARCODES.granola),
  ]);

  expect(getProduct(runtime, BARCODES.granola)?.lookupState).toBe("found");
  expect(runtime.reduxStore.getState().storageStatus.readFailures).toEqual([]);
});
