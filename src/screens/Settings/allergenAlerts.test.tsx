import { screen } from "@testing-library/react-native";

import { BARCODES } from "@dev/products/cannedReplies";
import { allergenToggled } from "@state/settings/settingsSlice";
import {
  pressButton,
  pressCheckbox,
  renderApp,
  restartApp,
} from "@test/renderApp";
import { scanBarcode } from "@test/scanning";
import { runTimers } from "@test/sharing/runTimers";
import { startSharedList } from "@test/sharing/startSharedList";

async function scanWithAlerts(allergenLabels: string[], barcode: string) {
  const runtime = await renderApp({ lists: [{ name: "Weekly" }] });
  await pressButton("Settings");
  await pressButton("Allergen alerts");
  for (const label of allergenLabels) await pressCheckbox(label);
  await restartApp(runtime);
  await pressButton("Weekly");
  await pressButton("Scan barcode");
  await scanBarcode(barcode);
}

test.each([
  ["Tree nuts", BARCODES.granola, "Contains tree nuts"],
  ["Peanuts", BARCODES.granola, "May contain peanuts"],
  ["Fish", BARCODES.granola, "No match for your allergens"],
  ["Peanuts", BARCODES.notRated, "No allergen information"],
  ["Peanuts", BARCODES.unknown, "No allergen information"],
])(
  "with an alert for %s, the preview of %s says %j",
  async (label, barcode, expected) => {
    await scanWithAlerts([label], barcode);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test("Product detail shows the alert", async () => {
  await scanWithAlerts(["Gluten"], BARCODES.granola);

  await pressButton("Details");

  expect(screen.getByText("Contains gluten")).toBeOnTheScreen();
});

test("an allergen that was chosen and cleared shows no notice", async () => {
  await scanWithAlerts(["Gluten", "Gluten"], BARCODES.granola);

  expect(screen.queryByText(/check the pack/)).toBeNull();
});

test("choosing an allergen sends no request to the server", async () => {
  const { alex } = await startSharedList();

  alex.dispatch(allergenToggled("peanuts"));
  await runTimers();

  expect(alex.network.requests).toEqual([]);
});
