import { act, fireEvent, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { fontFamilies } from "@constants/theme";
import { BARCODES } from "@dev/products/cannedReplies";
import { setOnline } from "@test/fakes/netInfo";
import { buildLinkedItem } from "@test/products";
import { fillField, pressButton, renderOpenList } from "@test/renderApp";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openURL: jest.fn(),
}));

async function renderProductDetail(barcode: string) {
  await renderOpenList([buildLinkedItem(barcode, "Snack")]);
  await pressButton("Edit Snack");
  await pressButton("Product info");
}

test("the table has eight rows, with their levels", async () => {
  await renderProductDetail(BARCODES.granola);

  const rows = screen.getAllByLabelText(/, (\d|not listed)/);

  expect(rows.map(({ props }) => props["aria-label"])).toEqual([
    "Energy, 431 kcal",
    "Fat, 15 g, Medium",
    "Saturated fat, 1.4 g, Low",
    "Carbohydrates, 58 g",
    "Sugars, 11 g, Medium",
    "Fibre, not listed",
    "Protein, 12 g",
    "Salt, 0.03 g, Low",
  ]);
});

test("a missing value shows a dash", async () => {
  await renderProductDetail(BARCODES.granola);

  expect(screen.getByLabelText("Fibre, not listed")).toHaveTextContent(
    "Fibre–",
  );
});

test("allergens are bold", async () => {
  await renderProductDetail(BARCODES.granola);

  expect(screen.getByText("almonds")).toHaveStyle({
    fontFamily: fontFamilies.extrabold,
  });
});

test("a drink with only prepared values says so", async () => {
  await renderProductDetail(BARCODES.notRated);

  expect(screen.getByText("per 100 ml, as prepared")).toBeOnTheScreen();
});

test("the attribution names the source and its licences", async () => {
  await renderProductDetail(BARCODES.nutella);

  expect(screen.getByRole("link")).toHaveTextContent(
    /Open Food Facts.*ODbL.*CC\sBY-SA/,
  );
});

test("the attribution opens the product's page", async () => {
  await renderProductDetail(BARCODES.nutella);

  fireEvent.press(screen.getByRole("link"));

  expect(openURL).toHaveBeenCalledWith(
    "https://world.openfoodfacts.org/product/3017620422003",
  );
});

test("a barcode that the service lacks shows Unknown product", async () => {
  await renderProductDetail(BARCODES.unknown);

  expect(screen.getByText("Unknown product")).toBeOnTheScreen();
});

test("a product that was opened offline appears after reconnecting", async () => {
  setOnline(false);
  await renderProductDetail(BARCODES.granola);
  expect(screen.getByText("Can't look up now")).toBeOnTheScreen();

  await act(async () => setOnline(true));

  expect(screen.getByLabelText("Nutri-Score B")).toBeOnTheScreen();
});

test("the Item editor keeps its draft under Product detail", async () => {
  await renderOpenList([buildLinkedItem(BARCODES.granola, "Snack")]);
  await pressButton("Edit Snack");
  fillField("Note", "The big bag");

  await pressButton("Product info");
  await pressButton("Back");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("The big bag");
});

test("an item without a product has no Product info row", async () => {
  await renderOpenList([{ name: "Milk" }]);

  await pressButton("Edit Milk");

  expect(screen.queryByText("Product info")).toBeNull();
});
