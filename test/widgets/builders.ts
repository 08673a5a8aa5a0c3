import type { Item, ItemFields } from "@domain/items/types";
import { createCollection } from "@domain/records/collection";
import { buildStoreIndex } from "@domain/stores/storeIndex";
import { buildWidgetSnapshot } from "@domain/widgets/buildWidgetSnapshot";

import { buildCollection, buildItem, buildList, buildStore } from "../builders";

const storeIndex = buildStoreIndex(
  createCollection(),
  buildCollection([
    buildStore("Market", { colorIndex: 0, sortIndex: 0 }),
    buildStore("Bakery", { colorIndex: 1, sortIndex: 1 }),
  ]),
);

/** The list is "Weekly". The stores are Market (green), then Bakery (orange). */
export function buildSnapshot(items: Item[]) {
  return buildWidgetSnapshot(buildList(items), storeIndex, 2000);
}

/** The items are named "Item 1" to "Item <itemCount>", in that order. */
export function buildNumberedItems(
  itemCount: number,
  fields?: Partial<ItemFields>,
) {
  return Array.from({ length: itemCount }, (_, index) =>
    buildItem(`Item ${index + 1}`, { sortIndex: index, ...fields }),
  );
}
