import type { ReactElement } from "react";

import { AppText } from "@components/typography/AppText";
import { splitIngredients } from "@domain/products/splitIngredients";

import { FactsSection } from "./FactsSection";
import { TextCard } from "./TextCard";

export function IngredientsSection({
  ingredientsText,
}: {
  ingredientsText: string | null;
}): ReactElement {
  return (
    <FactsSection title="Ingredients">
      {ingredientsText === null ? (
        <TextCard color="mutedText">
          Not listed yet. Check the pack for ingredients and allergens.
        </TextCard>
      ) : (
        <TextCard>
          {splitIngredients(ingredientsText).map(
            ({ text, isAllergen }, index) =>
              isAllergen ? (
                <AppText key={index} variant="label" weight="extrabold">
                  {text}
                </AppText>
              ) : (
                text
              ),
          )}
        </TextCard>
      )}
    </FactsSection>
  );
}
