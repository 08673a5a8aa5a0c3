import { groupItemsByStore } from "../items/groupItems";
import { getListProgress } from "../lists/list";
import type { ShoppingList } from "../lists/types";
import type { StoreIndex } from "../stores/storeIndex";
import type { WidgetSnapshot } from "./types";

/** At least the row count of the largest widget. */
const MAX_SNAPSHOT_ITEM_COUNT = 12;

export function buildWidgetSnapshot(
  list: ShoppingList,
  storeIndex: StoreIndex,
  now: number,
): WidgetSnapshot {
  const { doneCount, totalCount } = getListProgress(list);
  const openItems = Object.values(list.items.records).filter(
    (item) => !item.checked,
  );
  const widgetItems = groupItemsByStore(openItems, storeIndex).flatMap(
    ({ store, items }) =>
      items.map(({ name, quantity, unit }) => ({
        name,
        amount: { quantity, unit },
        storeName: store?.name ?? null,
        colorIndex: store?.colorIndex ?? null,
      })),
  );
  return {
    listId: list.header.id,
    listName: list.header.name,
    items: widgetItems.slice(0, MAX_SNAPSHOT_ITEM_COUNT),
    doneCount,
    totalCount,
    writtenAt: now,
  };
}
