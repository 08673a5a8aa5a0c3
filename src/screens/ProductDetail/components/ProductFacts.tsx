import type { ReactElement } from "react";

import { AllergenNotice } from "@components/products/AllergenNotice";
import { ProductHeader } from "@components/products/ProductHeader";
import type { ProductDetails } from "@domain/products/types";

import { Attribution } from "./Attribution";
import { IngredientsSection } from "./IngredientsSection";
import { NutritionSection } from "./NutritionSection";

export function ProductFacts({
  details,
}: {
  details: ProductDetails;
}): ReactElement {
  return (
    <>
      <ProductHeader details={details} variant="page" />
      <AllergenNotice allergens={details.allergens} />
      <IngredientsSection ingredientsText={details.ingredientsText} />
      <NutritionSection nutrition={details.nutrition} />
      <Attribution pageUrl={details.pageUrl} />
    </>
  );
}
