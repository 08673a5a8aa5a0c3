import { act, fireEvent, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import type { AppStateStatus } from "react-native";

import { BARCODES, createProductReply } from "@dev/products/cannedReplies";
import { FRAME_EXIT_TIMEOUT_MS } from "@domain/barcodes/readFilter";
import { setAppState } from "@test/fakes/appState";
import { cameraPermission } from "@test/fakes/camera";
import {
  advanceTime,
  fillField,
  pressButton,
  submitField,
} from "@test/renderApp";
import {
  emitCameraRead,
  emitScannerLayout,
  queryCamera,
  renderScanner,
  scanAndAdd,
  scanBarcode,
} from "@test/scanning";
import { renderJoinedList, runAndRender } from "@test/sharing/renderSharedList";
import { getItems } from "@test/startRuntime";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

const queryAddButton = () =>
  screen.queryByRole("button", { name: "Add to list" });

async function changeAppState(appState: AppStateStatus) {
  await act(async () => setAppState(appState));
}

describe("reading", () => {
  test("two different reads open no preview", async () => {
    await renderScanner();

    await emitCameraRead(BARCODES.nutella);
    await emitCameraRead(BARCODES.granola);

    expect(queryAddButton()).toBeNull();
  });

  test("a barcode vibrates once, however many frames show it", async () => {
    await renderScanner();

    await scanBarcode(BARCODES.nutella);
    await scanBarcode(BARCODES.nutella);

    expect(jest.mocked(notificationAsync).mock.calls).toEqual([["success"]]);
  });

  test("the code just added is ignored while it stays in the frame", async () => {
    await renderScanner();
    await scanBarcode(BARCODES.nutella);
    await pressButton("Add to list");

    for (let index = 0; index < 3; index++) {
      await advanceTime(FRAME_EXIT_TIMEOUT_MS / 2);
      await scanBarcode(BARCODES.nutella);
    }

    expect(queryAddButton()).toBeNull();
  });

  test("Done counts the products that were added in a row", async () => {
    await renderScanner();

    await scanAndAdd(BARCODES.nutella);
    await scanAndAdd(BARCODES.granola);

    expect(screen.getByText("Done · 2 added")).toBeOnTheScreen();
  });

  test("both forms of a UPC-A code give one lookup, one cache entry and one row", async () => {
    const { runtime, productFetcher } = await renderScanner();
    productFetcher.replies["0042563008123"] = createProductReply(
      "0042563008123",
      { product_name: "Tofu" },
    );

    await scanAndAdd("042563008123");
    await scanAndAdd("0042563008123");

    expect(productFetcher.requests).toHaveLength(1);
    expect(Object.keys(runtime.reduxStore.getState().products.records)).toEqual(
      ["0042563008123"],
    );
    expect(getItems(runtime)).toMatchObject([{ name: "Tofu", quantity: 2 }]);
  });

  test("a read with a wrong check digit shows Invalid barcode", async () => {
    await renderScanner();
    emitScannerLayout();

    await scanBarcode("3017620422004");

    expect(screen.getByText(/^Invalid barcode/)).toBeOnTheScreen();
  });

  test("an invalid typed barcode gets a message and stays in the field", async () => {
    await renderScanner();

    await submitField("Barcode", "4011");

    expect(screen.getByText(/^Invalid barcode/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Barcode")).toHaveDisplayValue("4011");
  });

  test("a typed barcode is submitted without a Return key", async () => {
    await renderScanner();

    fillField("Barcode", "3 017620 422003");
    await pressButton("Look up");

    expect(screen.getByText("Nutella")).toBeOnTheScreen();
  });
});

describe("the camera", () => {
  test("starts once the user allows it", async () => {
    cameraPermission.status = "undetermined";

    await renderScanner();

    expect(queryCamera()).not.toBeNull();
  });

  test("starts on return from Settings, where a refusal was reversed", async () => {
    Object.assign(cameraPermission, {
      status: "undetermined",
      dialogResult: "denied",
    });
    const { runtime } = await renderScanner();
    runtime.services.platformDialogs.openSettings = async () => {
      cameraPermission.status = "granted";
    };

    await pressButton("Open Settings");
    await changeAppState("background");
    await changeAppState("active");

    expect(queryCamera()).not.toBeNull();
  });

  test("can be retried after it fails to start", async () => {
    await renderScanner();
    fireEvent(queryCamera()!, "mountError", { message: "Camera is in use" });

    await pressButton("Try again");

    expect(queryCamera()).not.toBeNull();
  });

  test("stops in the background", async () => {
    await renderScanner();

    await changeAppState("background");

    expect(queryCamera()).toBeNull();
  });

  test("stops under Product detail", async () => {
    await renderScanner();
    await scanBarcode(BARCODES.nutella);

    await pressButton("Details");

    expect(queryCamera()).toBeNull();
  });

  test("follows the Torch switch", async () => {
    await renderScanner();

    fireEvent.press(screen.getByRole("switch", { name: "Torch" }));

    expect(queryCamera()).toHaveProp("enableTorch", true);
  });
});

test("the scanner closes when its list is no longer shared", async () => {
  const { alex, listId } = await renderJoinedList();
  await pressButton("Scan barcode");

  await runAndRender(() => alex.runtime.sharing.stopSharing(listId));

  expect(screen.getByText("This list is no longer shared")).toBeOnTheScreen();
});
