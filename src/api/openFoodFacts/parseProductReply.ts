import { z } from "zod";

import {
  type LookupResult,
  NUTRI_SCORE_GRADES,
  type ProductDetails,
} from "@domain/products/types";

import { imageUrlSchema, objectSchema, textSchema } from "./fieldSchemas";
import { parseAllergens } from "./parseAllergens";
import { parseNutrition } from "./parseNutrition";
import {
  getProductPageUrl,
  type HttpReply,
  listLocalizedFields,
} from "./requestProduct";

const replySchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal(0) }),
  z.object({
    status: z.literal(1),
    code: z.string().regex(/^\d+$/),
    product: objectSchema,
  }),
]);

const gradeSchema = z.enum([...NUTRI_SCORE_GRADES, "unknown"]).catch("unknown");

/** A bare number, such as "24", does not say what it measures. */
const packSizeSchema = textSchema
  .pipe(z.string().regex(/[^\d\s.,]/))
  .nullable()
  .catch(null);

function findFirstText(values: unknown[]): string | null {
  return values.map((value) => textSchema.parse(value)).find(Boolean) ?? null;
}

function parseDetails(
  barcode: string,
  product: Record<string, unknown>,
  languageCode: string,
): ProductDetails {
  const readText = (fields: string[]): string | null =>
    findFirstText(fields.map((field) => product[field]));
  const imageUrl =
    imageUrlSchema.parse(product.image_front_url) ??
    imageUrlSchema.parse(product.image_url);
  const thumbnailUrl = imageUrlSchema.parse(product.image_front_small_url);
  return {
    name: readText(listLocalizedFields("product_name", languageCode)),
    brand: findFirstText(textSchema.parse(product.brands)?.split(",") ?? []),
    packSize: packSizeSchema.parse(product.quantity),
    pageUrl: getProductPageUrl(barcode),
    imageUrl: imageUrl ?? thumbnailUrl,
    thumbnailUrl: thumbnailUrl ?? imageUrl,
    nutriScore: gradeSchema.parse(product.nutriscore_grade),
    ingredientsText: readText(
      listLocalizedFields("ingredients_text", languageCode),
    ),
    allergens: parseAllergens(product),
    nutrition: parseNutrition(product),
  };
}

export function parseProductReply(
  { status, data }: HttpReply,
  languageCode: string,
): LookupResult {
  // axios leaves a body that is not JSON, such as a captive portal's page, as a string.
  if (status === 429 || status >= 500 || typeof data === "string")
    return { lookupState: "pending" };

  const reply = replySchema.safeParse(data).data;
  if (!reply) return { lookupState: "error" };
  if (reply.status === 0) return { lookupState: "notFound" };
  return {
    lookupState: "found",
    details: parseDetails(reply.code, reply.product, languageCode),
  };
}
