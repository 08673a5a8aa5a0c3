import axios from "axios";

const BASE_URL = "https://world.openfoodfacts.org";
const REQUEST_TIMEOUT_MS = 10_000;

const UNLOCALIZED_FIELDS = [
  "brands",
  "quantity",
  "product_quantity_unit",
  "image_front_url",
  "image_front_small_url",
  "image_url",
  "nutriscore_grade",
  "allergens_tags",
  "traces_tags",
  "nutriments",
  "nutrient_levels",
  "nutrition_data_per",
];

export type HttpReply = { status: number; data: unknown };

/** Returns the variants of `field` in order of preference. The bare field is in the product's main language. */
export function listLocalizedFields(
  field: "product_name" | "ingredients_text",
  languageCode: string,
): string[] {
  return [...new Set([`${field}_${languageCode}`, field, `${field}_en`])];
}

export function getProductPageUrl(barcode: string): string {
  return `${BASE_URL}/product/${barcode}`;
}

/** Resolves for every HTTP status, because a missing product is a 404. Rejects when no reply arrives. */
export function requestProduct(
  barcode: string,
  languageCode: string,
  userAgent: string,
): Promise<HttpReply> {
  const fields = [
    ...listLocalizedFields("product_name", languageCode),
    ...listLocalizedFields("ingredients_text", languageCode),
    ...UNLOCALIZED_FIELDS,
  ];
  return axios.get(
    `${BASE_URL}/api/v2/product/${encodeURIComponent(barcode)}.json`,
    {
      params: { fields: fields.join(",") },
      headers: { "User-Agent": userAgent },
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: () => true,
    },
  );
}
