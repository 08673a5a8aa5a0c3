import { addAmounts } from "../quantity/arithmetic";
import { getNameKey } from "../text/normalizeText";
import type { Item } from "./types";

export type DuplicatePair = { original: Item; duplicate: Item };

function compareByCreation(first: Item, second: Item): number {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}

/**
 * Maps the id of each open item to a pair in which it has the same name as the
 * other and the amounts add. The older item is the original on every device, so
 * two people who merge at once never delete both.
 */
export function findDuplicatePairs(items: Item[]): Map<string, DuplicatePair> {
  const pairsByItemId = new Map<string, DuplicatePair>();
  const originalsByNameKey = new Map<string, Item[]>();
  const openItems = items.filter((item) => !item.checked);

  for (const item of openItems.sort(compareByCreation)) {
    const nameKey = getNameKey(item.name);
    const originals = originalsByNameKey.get(nameKey) ?? [];
    const original = originals.find((other) => addAmounts(other, item));
    if (original) {
      const pair = { original, duplicate: item };
      pairsByItemId.set(original.id, pair).set(item.id, pair);
    } else {
      originalsByNameKey.set(nameKey, [...originals, item]);
    }
  }
  return pairsByItemId;
}
