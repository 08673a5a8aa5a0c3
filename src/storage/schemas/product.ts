import { z } from "zod";

import { ALLERGENS } from "@domain/allergens/types";
import {
  NUTRI_SCORE_GRADES,
  NUTRIENT_LEVELS,
  NUTRIENT_MODIFIERS,
  NUTRIENTS,
  type Product,
} from "@domain/products/types";

const nutrientValueSchema = z.object({
  amount: z.number(),
  modifier: z.enum(NUTRIENT_MODIFIERS).nullable(),
  level: z.enum(NUTRIENT_LEVELS).nullable(),
});

const detailsSchema = z.object({
  name: z.string().nullable(),
  brand: z.string().nullable(),
  packSize: z.string().nullable(),
  pageUrl: z.string(),
  imageUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  nutriScore: z.enum([...NUTRI_SCORE_GRADES, "unknown"]),
  ingredientsText: z.string().nullable(),
  allergens: z.object({
    contained: z.array(z.enum(ALLERGENS)),
    traces: z.array(z.enum(ALLERGENS)),
    otherNames: z.array(z.string()),
  }),
  nutrition: z.object({
    unit: z.enum(["g", "ml"]),
    isPrepared: z.boolean(),
    values: z.partialRecord(z.enum(NUTRIENTS), nutrientValueSchema),
  }),
});

const lookupSchema = z.object({
  barcode: z.string(),
  fallbackBarcode: z.string().nullable(),
  fetchedAt: z.number(),
});

export const productSchema: z.ZodType<Product> = z.union([
  lookupSchema.extend({
    lookupState: z.literal("found"),
    details: detailsSchema,
  }),
  lookupSchema.extend({
    lookupState: z.enum(["pending", "notFound", "error"]),
  }),
]);

export const rejectedBarcodesSchema = z.array(z.string());
