import type { Store } from "@domain/stores/types";
import { countCodePoints } from "@domain/text/normalizeText";

/** A longer store name would wrap its button over several lines. */
const MAX_BUTTON_NAME_LENGTH = 14;

function hasShortName(store: Store): boolean {
  return countCodePoints(store.name) <= MAX_BUTTON_NAME_LENGTH;
}

export function formatFinishLabel(store: Store | undefined): string {
  return store && hasShortName(store)
    ? `Finish at ${store.name}`
    : "Finish shopping";
}

export function formatContinueLabel(store: Store): string {
  return hasShortName(store) ? `Go to ${store.name}` : "Continue";
}
