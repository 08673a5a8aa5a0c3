import { weakMapMemoize } from "@reduxjs/toolkit";

import { groupItemsByStore, type ItemGroup } from "@domain/items/groupItems";
import type { Item } from "@domain/items/types";
import type { StoreIndex } from "@domain/stores/storeIndex";
import type { Store } from "@domain/stores/types";

export type Row = { key: string } & (
  | { type: "storeHeader"; store: Store | undefined; openCount: number }
  | {
      type: "item";
      item: Item;
      colorIndex: number | undefined;
      isFirst: boolean;
      isLast: boolean;
    }
  | { type: "allDone"; itemCount: number }
  | { type: "doneHeader"; itemCount: number; isExpanded: boolean }
);

/** Memoised, so that an unchanged row keeps its identity and the virtualised list skips its cell. */
const createItemRow = weakMapMemoize(
  (
    item: Item,
    groupKey: string,
    colorIndex: number | undefined,
    isFirst: boolean,
    isLast: boolean,
  ): Row => ({
    type: "item",
    // A row that changes group remounts. As the scroll anchor, it would otherwise drag the viewport along.
    key: `${groupKey}:${item.id}`,
    item,
    colorIndex,
    isFirst,
    isLast,
  }),
);

function buildItemRows(
  items: Item[],
  groupKey: string,
  colorIndex?: number,
): Row[] {
  return items.map((item, index) =>
    createItemRow(
      item,
      groupKey,
      colorIndex,
      index === 0,
      index === items.length - 1,
    ),
  );
}

function buildGroupRows({ store, items }: ItemGroup): Row[] {
  const key = store?.id ?? "noStore";
  const openCount = items.filter((item) => !item.checked).length;
  return [
    { type: "storeHeader", key, store, openCount },
    ...buildItemRows(items, key, store?.colorIndex),
  ];
}

function buildDoneRows(doneItems: Item[], isExpanded: boolean): Row[] {
  if (doneItems.length === 0) return [];
  const header: Row = {
    type: "doneHeader",
    key: "doneHeader",
    itemCount: doneItems.length,
    isExpanded,
  };
  return isExpanded
    ? [header, ...buildItemRows(doneItems, header.key)]
    : [header];
}

type RowOptions = {
  /** Returns an item's position in Done, or null for an item shown in its store group. */
  getShownCheckedAt: (item: Item) => number | null;
  isDoneExpanded: boolean;
};

/** Flattens the store groups and the Done section into the rows of one virtualised list. */
export function buildRows(
  items: Item[],
  storeIndex: StoreIndex,
  { getShownCheckedAt, isDoneExpanded }: RowOptions,
): Row[] {
  const groupedItems = items.filter((item) => getShownCheckedAt(item) === null);
  const doneItems = items
    .filter((item) => getShownCheckedAt(item) !== null)
    .sort(
      (first, second) =>
        (getShownCheckedAt(second) ?? 0) - (getShownCheckedAt(first) ?? 0),
    );

  const groupRows = groupItemsByStore(groupedItems, storeIndex).flatMap(
    buildGroupRows,
  );
  const allDoneRow: Row = {
    type: "allDone",
    key: "allDone",
    itemCount: items.length,
  };
  return [
    ...(groupRows.length > 0 ? groupRows : [allDoneRow]),
    ...buildDoneRows(doneItems, isDoneExpanded),
  ];
}
