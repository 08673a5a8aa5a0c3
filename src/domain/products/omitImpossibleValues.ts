import { type Nutrient, NUTRIENTS, type Nutrition } from "./types";

/** Pure fat has 900 kcal per 100 g, and a label that is scaled up from one serving can state a little more. */
const MAX_KCAL = 950;
/** The mass of 100 units of the densest foods, such as honey. */
const MAX_GRAMS = { g: 100, ml: 150 };
/** Labels round each value separately, so values may disagree by these amounts. */
const SUBSET_TOLERANCE_GRAMS = 1;
const SUM_TOLERANCE_GRAMS = 10;

const MACRONUTRIENTS = ["fat", "carbohydrates", "proteins"] as const;
const SUBSETS = [
  { subset: "saturated-fat", total: "fat" },
  { subset: "sugars", total: "carbohydrates" },
] as const;

function listOutOfRangeNutrients({ unit, values }: Nutrition): Nutrient[] {
  return NUTRIENTS.filter((nutrient) => {
    const maxAmount = nutrient === "energy-kcal" ? MAX_KCAL : MAX_GRAMS[unit];
    return (values[nutrient]?.amount ?? 0) > maxAmount;
  });
}

/** Returns every nutrient in a contradiction, because the data does not tell which one is wrong. */
function listContradictoryNutrients({ unit, values }: Nutrition): Nutrient[] {
  const nutrients: Nutrient[] = [];
  for (const { subset, total } of SUBSETS) {
    const subsetGrams = values[subset]?.amount ?? 0;
    const totalGrams = values[total]?.amount ?? Infinity;
    if (subsetGrams > totalGrams + SUBSET_TOLERANCE_GRAMS)
      nutrients.push(subset, total);
  }

  const macronutrientGrams = MACRONUTRIENTS.reduce(
    (sum, nutrient) => sum + (values[nutrient]?.amount ?? 0),
    0,
  );
  if (macronutrientGrams > MAX_GRAMS[unit] + SUM_TOLERANCE_GRAMS)
    nutrients.push(...MACRONUTRIENTS);
  return nutrients;
}

function omitNutrients(nutrition: Nutrition, nutrients: Nutrient[]): Nutrition {
  const values = { ...nutrition.values };
  for (const nutrient of nutrients) delete values[nutrient];
  return { ...nutrition, values };
}

/** Returns `nutrition` without the values that no food can have, which are data-entry errors. */
export function omitImpossibleValues(nutrition: Nutrition): Nutrition {
  const inRange = omitNutrients(nutrition, listOutOfRangeNutrients(nutrition));
  return omitNutrients(inRange, listContradictoryNutrients(inRange));
}
