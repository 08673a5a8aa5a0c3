import type { ReactElement } from "react";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { LOOKUP_HEADLINES } from "@components/products/lookupHeadlines";

const MESSAGES = {
  notFound:
    "Open Food Facts doesn't know this barcode yet. Punnet will check again another day.",
  pending:
    "The details will fill in as soon as Punnet can reach Open Food Facts.",
  error: "Open Food Facts sent an answer that Punnet couldn't read.",
};

type ProductUnavailableProps = {
  lookupState: keyof typeof MESSAGES;
  onRetry: () => void;
};

export function ProductUnavailable({
  lookupState,
  onRetry,
}: ProductUnavailableProps): ReactElement {
  const { title, icon } = LOOKUP_HEADLINES[lookupState];
  return (
    <EmptyState title={title} message={MESSAGES[lookupState]} badgeIcon={icon}>
      {lookupState === "notFound" ? undefined : (
        <Button label="Try again" onPress={onRetry} />
      )}
    </EmptyState>
  );
}
