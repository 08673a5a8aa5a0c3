import { formatQuantity } from "../quantity/formatAmount";
import type { Nutrient, NutrientValue, ProductDetails } from "./types";

export function formatNutriScore(grade: ProductDetails["nutriScore"]): string {
  return grade === "unknown"
    ? "Not rated"
    : `Nutri-Score ${grade.toUpperCase()}`;
}

/** Returns what a row shows of its product, for screen readers. */
export function describeProduct(details: ProductDetails | undefined): string {
  if (!details) return "";
  return [details.brand, formatNutriScore(details.nutriScore)]
    .filter(Boolean)
    .join(", ");
}

function getDecimalCount(nutrient: Nutrient, amount: number): number {
  if (nutrient === "energy-kcal") return 0;
  return nutrient === "salt" || amount < 1 ? 2 : 1;
}

/** Rounds as a pack's label does. A trace amount is shown as "< 0.01 g", never as 0. */
export function formatNutrientValue(
  nutrient: Nutrient,
  { amount, modifier }: NutrientValue,
  decimalSeparator: string,
): string {
  const scale = 10 ** getDecimalCount(nutrient, amount);
  const roundedAmount = Math.round(amount * scale) / scale;
  const isTrace = amount > 0 && roundedAmount === 0;
  const parts = [
    isTrace ? "<" : modifier,
    formatQuantity(isTrace ? 1 / scale : roundedAmount, decimalSeparator),
    nutrient === "energy-kcal" ? "kcal" : "g",
  ];
  return parts.filter(Boolean).join(" ");
}
