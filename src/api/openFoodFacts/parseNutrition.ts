import { z } from "zod";

import { omitImpossibleValues } from "@domain/products/omitImpossibleValues";
import {
  type Nutrient,
  NUTRIENT_LEVELS,
  NUTRIENT_MODIFIERS,
  NUTRIENTS,
  type Nutrition,
} from "@domain/products/types";

import { amountSchema, objectSchema, textSchema } from "./fieldSchemas";

const KILOJOULES_PER_KCAL = 4.184;
const VOLUME = /\d\s*([mcd]?l|fl\.? ?oz|pints?|lit(re|er)s?)\b/i;

const optionalObjectSchema = objectSchema.catch({});
const modifierSchema = z.enum(NUTRIENT_MODIFIERS).nullable().catch(null);
const levelSchema = z.enum(NUTRIENT_LEVELS).nullable().catch(null);

type Fields = Record<string, unknown>;
type KeySuffix = "" | "_prepared";

function readAmount(
  nutriments: Fields,
  nutrient: Nutrient,
  suffix: KeySuffix,
): number | null {
  const readField = (id: string): number | null =>
    amountSchema.parse(nutriments[`${id}${suffix}_100g`]);
  const amount = readField(nutrient);
  if (amount !== null || nutrient !== "energy-kcal") return amount;

  const kilojoules = readField("energy-kj") ?? readField("energy");
  return kilojoules === null ? null : kilojoules / KILOJOULES_PER_KCAL;
}

function readValues(product: Fields, suffix: KeySuffix): Nutrition["values"] {
  const nutriments = optionalObjectSchema.parse(product.nutriments);
  const levels = optionalObjectSchema.parse(product.nutrient_levels);
  const values: Nutrition["values"] = {};
  for (const nutrient of NUTRIENTS) {
    const amount = readAmount(nutriments, nutrient, suffix);
    if (amount === null) continue;
    values[nutrient] = {
      amount,
      modifier: modifierSchema.parse(
        nutriments[`${nutrient}${suffix}_modifier`],
      ),
      level: levelSchema.parse(levels[nutrient]),
    };
  }
  return values;
}

/** Drinks use the `_100g` keys for 100 ml. Older records give their unit only in the text of `quantity`. */
function isLiquid(product: Fields): boolean {
  if (product.nutrition_data_per === "100ml") return true;
  const unit = textSchema.parse(product.product_quantity_unit);
  return unit
    ? unit === "ml"
    : VOLUME.test(textSchema.parse(product.quantity) ?? "");
}

/** Reads the values of `product` as sold or, when it has none, as prepared. */
export function parseNutrition(product: Fields): Nutrition {
  const soldValues = readValues(product, "");
  const preparedValues = readValues(product, "_prepared");
  const isPrepared =
    Object.keys(soldValues).length === 0 &&
    Object.keys(preparedValues).length > 0;
  return omitImpossibleValues({
    unit: isLiquid(product) ? "ml" : "g",
    isPrepared,
    values: isPrepared ? preparedValues : soldValues,
  });
}
