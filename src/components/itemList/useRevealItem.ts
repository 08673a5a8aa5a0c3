import { type RefObject, useEffect, useEffectEvent, useRef } from "react";
import type { FlatList, FlatListProps } from "react-native";

import type { Item } from "@domain/items/types";

import type { Row } from "./buildRows";

/** Time for a new row to be measured. */
const LAYOUT_DELAY_MS = 120;

export type RevealProps = Pick<FlatListProps<Row>, "onScrollToIndexFailed"> & {
  ref: RefObject<FlatList<Row> | null>;
};

/** Scrolls to the row of `item` whenever `item` changes. Returns the props for the list. */
export function useRevealItem(
  rows: Row[],
  item: Item | undefined,
): RevealProps {
  const listRef = useRef<FlatList<Row>>(null);

  const scrollToItem = useEffectEvent((itemId: string) => {
    const index = rows.findIndex(
      (row) => row.type === "item" && row.item.id === itemId,
    );
    if (index !== -1)
      listRef.current?.scrollToIndex({ index, viewPosition: 0.7 });
  });

  useEffect(() => {
    if (!item) return undefined;
    const timeout = setTimeout(() => scrollToItem(item.id), LAYOUT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [item]);

  return {
    ref: listRef,
    // A row outside the rendered window has no measured offset, so it is estimated.
    onScrollToIndexFailed: ({ index, averageItemLength }) =>
      listRef.current?.scrollToOffset({ offset: index * averageItemLength }),
  };
}
