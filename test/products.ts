import type { SampleItem } from "@dev/samples/loadHousehold";
import { selectProduct } from "@state/products/productSelectors";

import type { Runtime } from "../src/runtime";
import { createFakeProductFetcher } from "./fakes/productFetcher";
import { startRuntime } from "./startRuntime";

export function buildLinkedItem(barcode: string, name = barcode): SampleItem {
  return { name, barcode, productId: barcode };
}

/** Starts a runtime whose list "Weekly" holds `items`, and returns it with its product fetcher. */
export async function startProductRuntime(items: SampleItem[] = []) {
  const productFetcher = createFakeProductFetcher();
  const runtime = await startRuntime({
    lists: [{ name: "Weekly", items }],
    services: { productFetcher },
  });
  return { runtime, productFetcher };
}

export function getProduct(runtime: Runtime, barcode: string) {
  return selectProduct(runtime.reduxStore.getState(), barcode);
}
