import fc from "fast-check";

import { createProductReply } from "@dev/products/cannedReplies";
import { formatNutrientValue } from "@domain/products/formatProduct";
import { getItemName } from "@domain/products/getItemName";
import { NUTRIENTS } from "@domain/products/types";
import { parseItemName } from "@domain/text/parseText";
import { decodeValue, encodeValue } from "@storage/envelope";
import { productSchema } from "@storage/schemas/product";

import { parseProductReply } from "./parseProductReply";

fc.configureGlobal({ seed: 1, numRuns: 300 });

const BARCODE = "96385074";
const MARKUP = ["<b>", "</b>", "<br/>", "&lt;i&gt;", "&quot;", "&amp;quot;"];
const INVISIBLE_TEXT = [" ", "\r\n", "\0", "\u200B", "\uD800", "&nbsp;"];

const texts = fc.string({
  unit: fc.oneof(
    fc.constantFrom("Oat milk", ",", "_", "null", ...MARKUP, ...INVISIBLE_TEXT),
    fc.string({ unit: "grapheme", maxLength: 6 }),
  ),
  maxLength: 60,
  size: "max",
});
const fieldValues = fc.oneof(texts, fc.jsonValue({ maxDepth: 1 }));
const amounts = fc.oneof(
  fc.double(),
  fc.double().map(String),
  fc.nat(1000).map((value) => value / 7),
  fc.jsonValue({ maxDepth: 0 }),
);
const nutrimentKeys = [...NUTRIENTS, "energy"].flatMap((id) => [
  `${id}_100g`,
  `${id}_prepared_100g`,
  `${id}_modifier`,
]);
const products = fc.record(
  {
    product_name: fieldValues,
    brands: fieldValues,
    quantity: fieldValues,
    ingredients_text: fieldValues,
    image_front_url: fieldValues,
    nutriscore_grade: fieldValues,
    nutrient_levels: fieldValues,
    nutriments: fc.dictionary(fc.constantFrom(...nutrimentKeys), amounts),
  },
  { requiredKeys: [] },
);

function parseProduct(product: object) {
  return parseProductReply(createProductReply(BARCODE, product), "en");
}

test("arbitrary JSON is never taken for a product", () => {
  const statuses = fc.integer({ min: 200, max: 599 });
  fc.assert(
    fc.property(statuses, fc.jsonValue(), (status, data) => {
      expect(parseProductReply({ status, data }, "en").lookupState).toMatch(
        /^(pending|error)$/,
      );
    }),
  );
});

test("any product can be saved and loaded", () => {
  const lookup = { barcode: BARCODE, fallbackBarcode: null, fetchedAt: 0 };
  fc.assert(
    fc.property(products, (product) => {
      const savedText = encodeValue({ ...lookup, ...parseProduct(product) });
      expect(decodeValue(savedText, productSchema)).toMatchObject({
        value: { lookupState: "found" },
      });
    }),
  );
});

test("any product name gives a valid item name", () => {
  fc.assert(
    fc.property(texts, (text) => {
      const name = parseProduct({ product_name: text }).details!.name;
      fc.pre(name !== null);
      expect(parseItemName(getItemName(name!))).toMatchObject({ ok: true });
    }),
  );
});

test("no text keeps an HTML tag or entity", () => {
  fc.assert(
    fc.property(products, (product) => {
      expect(JSON.stringify(parseProduct(product))).not.toMatch(
        /<\/?(b|i|br\/)>|&(amp|lt|gt|quot|nbsp);/,
      );
    }),
  );
});

test("any amount is shown as a rounded number below 1,000", () => {
  fc.assert(
    fc.property(products, (product) => {
      const { values } = parseProduct(product).details!.nutrition;
      fc.pre(Object.keys(values).length > 0);
      for (const nutrient of NUTRIENTS.filter((id) => id in values)) {
        expect(formatNutrientValue(nutrient, values[nutrient]!, ".")).toMatch(
          /^([<>~] )?\d{1,3}(\.\d{1,2})? (g|kcal)$/,
        );
      }
    }),
  );
});
