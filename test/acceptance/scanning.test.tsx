import { act, screen } from "@testing-library/react-native";

import { BARCODES } from "@dev/products/cannedReplies";
import { cameraPermission } from "@test/fakes/camera";
import { setOnline } from "@test/fakes/netInfo";
import { advanceTime, fillField, pressButton, readRows } from "@test/renderApp";
import { renderScanner, scanBarcode } from "@test/scanning";

test("acceptance 4: scanning a known product shows its name and Nutri-Score, and adds a linked item", async () => {
  await renderScanner();

  await scanBarcode(BARCODES.nutella);
  expect(screen.getByRole("heading", { name: "Nutella" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Nutri-Score E")).toBeOnTheScreen();
  await pressButton("Add to list");
  await pressButton("Done · 1 added");

  expect(screen.getByLabelText("Edit Nutella")).toHaveAccessibilityValue({
    text: "Ferrero, Nutri-Score E",
  });
});

test("acceptance 5: an unknown product can be named and added", async () => {
  await renderScanner();

  await scanBarcode(BARCODES.unknown);
  expect(screen.getByText("Unknown product")).toBeOnTheScreen();
  expect(screen.getByLabelText("Item name")).toHaveDisplayValue(
    BARCODES.unknown,
  );
  fillField("Item name", "Plum jam");
  await pressButton("Add to list");
  await pressButton("Done · 1 added");

  expect(readRows()).toEqual(["# No store", "Plum jam"]);
});

test("acceptance 6: an offline scan is added by name, and its details fill in once online", async () => {
  setOnline(false);
  await renderScanner();

  await scanBarcode(BARCODES.granola);
  expect(screen.getByText("Can't look up now")).toBeOnTheScreen();
  fillField("Item name", "Yogurt");
  await pressButton("Add to list");
  await pressButton("Done · 1 added");
  expect(screen.queryByText("Hillside Mill")).toBeNull();
  act(() => setOnline(true));
  await advanceTime(0);

  expect(readRows()).toEqual(["# No store", "Yogurt"]);
  expect(screen.getByText("Hillside Mill")).toBeOnTheScreen();
});

test("acceptance 11: a denied camera shows the explanation, Open Settings and manual entry", async () => {
  cameraPermission.status = "denied";

  await renderScanner();

  expect(
    screen.getByText(/uses the camera only to read barcodes/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Open Settings" }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Barcode")).toBeOnTheScreen();
});
