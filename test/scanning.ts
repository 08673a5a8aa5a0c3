import { fireEvent, screen } from "@testing-library/react-native";

import type { SampleItem } from "@dev/samples/loadHousehold";
import { FRAME_EXIT_TIMEOUT_MS } from "@domain/barcodes/readFilter";

import { createFakeProductFetcher } from "./fakes/productFetcher";
import { advanceTime, pressButton, renderOpenList } from "./renderApp";
import type { RuntimeOptions } from "./startRuntime";

/** Renders the app on the Scanner of the list "Weekly". */
export async function renderScanner(
  items?: SampleItem[],
  options?: RuntimeOptions,
) {
  const productFetcher = createFakeProductFetcher();
  const runtime = await renderOpenList(items, {
    ...options,
    services: { productFetcher },
  });
  await pressButton("Scan barcode");
  return { runtime, productFetcher };
}

/** The viewfinder shows its framing box and hint only once it has been measured. */
export function emitScannerLayout() {
  fireEvent(screen.getByTestId("scanner-body"), "layout", {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 500 } },
  });
}

export function queryCamera() {
  return screen.queryByTestId("camera", { includeHiddenElements: true });
}

export async function emitCameraRead(data: string, type = "ean13") {
  fireEvent(queryCamera()!, "barcodeScanned", { data, type });
  await advanceTime(0);
}

/** Holds the barcode in front of the camera for two frames. */
export async function scanBarcode(data: string, type?: string) {
  await emitCameraRead(data, type);
  await emitCameraRead(data, type);
}

export async function scanAndAdd(barcode: string) {
  await scanBarcode(barcode);
  await confirmPreview();
}

/** Adds the previewed product, and takes its barcode out of the frame. */
export async function confirmPreview() {
  await pressButton("Add to list");
  await advanceTime(FRAME_EXIT_TIMEOUT_MS);
}
