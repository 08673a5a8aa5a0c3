import { STORE_COLORS } from "@constants/theme";

import { createFailure, type Result } from "../result";
import { getNameKey } from "../text/normalizeText";
import { parseStoreName } from "../text/parseText";
import type { Store } from "./types";

export function findStoreByName(
  stores: Store[],
  name: string | null,
): Store | undefined {
  if (name === null) return undefined;
  const nameKey = getNameKey(name);
  return stores.find((store) => getNameKey(store.name) === nameKey);
}

export function parseUniqueStoreName(
  text: string,
  otherStores: Store[],
): Result<string> {
  const duplicate = findStoreByName(otherStores, text);
  return duplicate
    ? createFailure(`You already have a store called “${duplicate.name}”.`)
    : parseStoreName(text);
}

/** Returns the first unused colour, and cycles through the palette once all are used. */
export function getNextColorIndex(stores: Store[]): number {
  const usedIndexes = new Set(stores.map((store) => store.colorIndex));
  const unusedIndex = STORE_COLORS.findIndex(
    (_, index) => !usedIndexes.has(index),
  );
  return unusedIndex === -1 ? stores.length % STORE_COLORS.length : unusedIndex;
}
