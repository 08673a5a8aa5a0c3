import { groupByKey } from "../groupByKey";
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
  const openItemsByNameKey = groupByKey(
    items.filter((item) => !item.checked),
    (item) => getNameKey(item.name),
  );

  for (const sameNamedItems of openItemsByNameKey.values()) {
    if (sameNamedItems.length === 1) continue;
    const originals: Item[] = [];
    for (const item of sameNamedItems.sort(compareByCreation)) {
      const original = originals.find((other) => addAmounts(other, item));
      if (original) {
        const pair = { original, duplicate: item };
        pairsByItemId.set(original.id, pair).set(item.id, pair);
      } else {
        originals.push(item);
      }
    }
  }
  return pairsByItemId;
}
