import type { ReactElement } from "react";

import { LOOKUP_HEADLINES } from "@components/products/lookupHeadlines";
import {
  ProductHeader,
  ProductHeaderSkeleton,
} from "@components/products/ProductHeader";
import { getAllergenAlert } from "@domain/allergens/allergenAlert";
import { describeProduct } from "@domain/products/formatProduct";
import type { ProductDetails } from "@domain/products/types";
import { useAnnouncement } from "@hooks/useAnnouncement";
import type { ProductLookup } from "@hooks/useProductLookup";
import { useAppSelector } from "@state/hooks";

import { PreviewNotice } from "./PreviewNotice";

const MESSAGES = {
  notFound: "Give it a name. Punnet will remember it for the next scan.",
  pending: "Add it anyway. The details will fill in later.",
  error: "Try again, or add it now and Punnet will keep trying.",
};
const OFFLINE_MESSAGE =
  "Add it anyway. The details will fill in when you're back online.";

function FoundProduct({ details }: { details: ProductDetails }): ReactElement {
  const alertAllergens = useAppSelector(
    (state) => state.settings.alertAllergens,
  );
  const allergenText =
    alertAllergens.length > 0 &&
    getAllergenAlert(details.allergens, alertAllergens).title;
  useAnnouncement(
    [details.name, allergenText, describeProduct(details)]
      .filter(Boolean)
      .join(", "),
  );
  return <ProductHeader details={details} variant="card" />;
}

type PreviewHeaderProps = {
  lookup: ProductLookup;
  isRejected: boolean;
  isOnline: boolean;
};

export function PreviewHeader({
  lookup,
  isRejected,
  isOnline,
}: PreviewHeaderProps): ReactElement {
  if (isRejected) {
    return (
      <PreviewNotice
        icon="pencil-outline"
        title="Name it yourself"
        message="Punnet will use the name you type for this barcode, without product details."
      />
    );
  }
  switch (lookup.lookupState) {
    case "loading":
      return <ProductHeaderSkeleton variant="card" />;
    case "found":
      return <FoundProduct details={lookup.details} />;
    default:
      return (
        <PreviewNotice
          {...LOOKUP_HEADLINES[lookup.lookupState]}
          message={
            lookup.lookupState === "pending" && !isOnline
              ? OFFLINE_MESSAGE
              : MESSAGES[lookup.lookupState]
          }
        />
      );
  }
}
