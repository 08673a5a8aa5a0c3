import { groupItemsByStore } from "../items/groupItems";
import type { Item } from "../items/types";
import { findStoreById, type StoreIndex } from "../stores/storeIndex";
import { getWalkingSortIndexes } from "./getWalkingSortIndexes";
import type { WalkingRanks } from "./walkingRank";

/** Sets the `sortIndex` of each of the uncommitted `newItems` to its walking position among `listItems`. */
export function positionNewItems(
  newItems: Item[],
  listItems: Item[],
  storeIndex: StoreIndex,
  ranks: WalkingRanks,
): Item[] {
  const sortIndexesByItem = new Map<Item, number | undefined>();
  for (const { store, items } of groupItemsByStore(newItems, storeIndex)) {
    const sortIndexes = getWalkingSortIndexes(
      items.map((item) => item.name),
      listItems.filter(
        (item) => findStoreById(storeIndex, item.storeId) === store,
      ),
      ranks,
    );
    items.forEach((item, index) =>
      sortIndexesByItem.set(item, sortIndexes[index]),
    );
  }
  return newItems.map((item) => ({
    ...item,
    sortIndex: sortIndexesByItem.get(item) ?? item.sortIndex,
  }));
}
