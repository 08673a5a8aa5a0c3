import type { ReactElement } from "react";

import { Skeleton } from "@components/feedback/Skeleton";
import { ProductHeaderSkeleton } from "@components/products/ProductHeader";

import { FactsSection } from "./FactsSection";

export function ProductFactsSkeleton(): ReactElement {
  return (
    <>
      <ProductHeaderSkeleton variant="page" />
      <FactsSection title="Ingredients">
        <Skeleton height={88} />
      </FactsSection>
      <FactsSection title="Nutrition">
        <Skeleton height={304} />
      </FactsSection>
    </>
  );
}
