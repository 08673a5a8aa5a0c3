import type { ProductAllergens } from "../allergens/types";
import type { LookupCodes } from "../barcodes/types";

export const NUTRI_SCORE_GRADES = ["a", "b", "c", "d", "e"] as const;
export type NutriScoreGrade = (typeof NUTRI_SCORE_GRADES)[number];

/** The rows of the nutrition table, in order, by their Open Food Facts ids. */
export const NUTRIENTS = [
  "energy-kcal",
  "fat",
  "saturated-fat",
  "carbohydrates",
  "sugars",
  "fiber",
  "proteins",
  "salt",
] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

export const NUTRIENT_LEVELS = ["low", "moderate", "high"] as const;
export type NutrientLevel = (typeof NUTRIENT_LEVELS)[number];

export const NUTRIENT_MODIFIERS = ["<", ">", "~"] as const;

export type NutrientValue = {
  /** In kcal for energy, otherwise in grams. */
  amount: number;
  modifier: (typeof NUTRIENT_MODIFIERS)[number] | null;
  level: NutrientLevel | null;
};

export type Nutrition = {
  /** `values` are per 100 of this unit. */
  unit: "g" | "ml";
  isPrepared: boolean;
  values: Partial<Record<Nutrient, NutrientValue>>;
};

export type ProductDetails = {
  name: string | null;
  brand: string | null;
  /** Free text, such as "330 ml". */
  packSize: string | null;
  pageUrl: string;
  imageUrl: string | null;
  thumbnailUrl: string | null;
  nutriScore: NutriScoreGrade | "unknown";
  /** Underscores mark the allergens: see `splitIngredients`. */
  ingredientsText: string | null;
  allergens: ProductAllergens;
  nutrition: Nutrition;
};

/** "pending" means that the service could not be reached, "error" that its reply could not be parsed. */
export type LookupResult =
  | { lookupState: "found"; details: ProductDetails }
  | { lookupState: "pending" | "notFound" | "error"; details?: undefined };

export type Product = LookupCodes & LookupResult & { fetchedAt: number };

export type ProductsByBarcode = Record<string, Product>;
