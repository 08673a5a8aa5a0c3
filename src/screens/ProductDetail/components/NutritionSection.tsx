import type { ReactElement } from "react";

import { Card } from "@components/layout/Card";
import { spacing } from "@constants/theme";
import { NUTRIENTS, type Nutrition } from "@domain/products/types";

import { FactsSection } from "./FactsSection";
import { NutrientRow } from "./NutrientRow";

export function NutritionSection({
  nutrition,
}: {
  nutrition: Nutrition;
}): ReactElement {
  const { unit, isPrepared, values } = nutrition;
  return (
    <FactsSection
      title="Nutrition"
      caption={`per 100 ${unit}${isPrepared ? ", as prepared" : ""}`}
    >
      <Card dividerInset={spacing.lg}>
        {NUTRIENTS.map((nutrient) => (
          <NutrientRow
            key={nutrient}
            nutrient={nutrient}
            value={values[nutrient]}
          />
        ))}
      </Card>
    </FactsSection>
  );
}
