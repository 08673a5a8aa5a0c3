import type { HttpReply } from "@api/openFoodFacts/requestProduct";

import { GRANOLA_PICTURE_URL, JAR_PICTURE_URL } from "./packPictures";

/** One barcode for each state of the product screens. Those that start with 200 are made up. */
export const BARCODES = {
  nutella: "3017620422003",
  granola: "2000000000015",
  notRated: "2000000000022",
  nameless: "2000000000039",
  longest: "2000000000046",
  unknown: "2000000000053",
  unavailable: "2000000000060",
  malformed: "2000000000077",
};

export const NOT_FOUND_REPLY: HttpReply = { status: 404, data: { status: 0 } };

export function createProductReply(code: string, product: object): HttpReply {
  return { status: 200, data: { code, status: 1, product } };
}

const PRODUCTS = {
  [BARCODES.nutella]: {
    product_name: "Nutella",
    brands: "Ferrero",
    image_front_url: JAR_PICTURE_URL,
    nutriscore_grade: "e",
    allergens_tags: ["en:milk", "en:nuts", "en:soybeans"],
    ingredients_text: "Sugar, palm oil, _hazelnuts_",
    nutriments: { "energy-kcal_100g": 539, sugars_100g: 56.3 },
    nutrient_levels: { sugars: "high" },
  },
  [BARCODES.granola]: {
    product_name: "Oat granola",
    brands: "Hillside Mill",
    quantity: "500 g",
    image_front_url: GRANOLA_PICTURE_URL,
    nutriscore_grade: "b",
    allergens_tags: ["en:gluten", "en:nuts"],
    traces_tags: ["en:peanuts"],
    ingredients_text:
      "Wholegrain _oat_ flakes 68%, honey, sunflower oil, _almonds_ 6%, pumpkin seeds, dried cranberries, cinnamon.",
    nutriments: {
      "energy-kcal_100g": 431,
      fat_100g: 15,
      "saturated-fat_100g": 1.4,
      carbohydrates_100g: 58,
      sugars_100g: 11,
      proteins_100g: 12,
      salt_100g: 0.03,
    },
    nutrient_levels: {
      fat: "moderate",
      "saturated-fat": "low",
      sugars: "moderate",
      salt: "low",
    },
  },
  [BARCODES.notRated]: {
    product_name: "Elderflower cordial",
    brands: "Orchard Lane",
    quantity: "500 ml",
    nutriscore_grade: "not-applicable",
    nutriments: {
      energy_prepared_100g: "113",
      fat_prepared_100g: 0.5,
      fat_prepared_modifier: "<",
      sugars_prepared_100g: 6.428571,
    },
  },
  [BARCODES.nameless]: { brands: "Hillside Mill", nutriscore_grade: "a" },
  [BARCODES.longest]: {
    product_name:
      "Extra mature farmhouse cheddar with caramelised red onion and cracked black peppercorns, reduced salt",
    brands: "The Old Harbour Road Farmers' Cooperative Creamery",
    quantity: "1.2 kg (6 x 200 g)",
    nutriscore_grade: "d",
  },
};

export const CANNED_REPLIES: Record<string, HttpReply> = {
  ...Object.fromEntries(
    Object.entries(PRODUCTS).map(([code, product]) => [
      code,
      createProductReply(code, product),
    ]),
  ),
  [BARCODES.unknown]: NOT_FOUND_REPLY,
  [BARCODES.unavailable]: { status: 503, data: "<h1>Service unavailable</h1>" },
  [BARCODES.malformed]: { status: 200, data: { products: [] } },
};
