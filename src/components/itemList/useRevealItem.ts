import {
  type RefObject,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
} from "react";
import type { FlatList, FlatListProps } from "react-native";

import type { Item } from "@domain/items/types";

import type { Row } from "./buildRows";

/** Time for new rows to be measured. */
const LAYOUT_DELAY_MS = 120;
const MAX_ATTEMPT_COUNT = 25;
/** Scrolling to a row mounts every unmeasured row before it. */
const MAX_UNMEASURED_ROW_COUNT = 100;

type RevealProps = Pick<
  FlatListProps<Row>,
  "onScrollToIndexFailed" | "onTouchStart"
> & { ref: RefObject<FlatList<Row> | null> };

/**
 * Scrolls to the row of `item` whenever `item` changes, unless it lies more than
 * MAX_UNMEASURED_ROW_COUNT rows past the measured ones. Returns the props for the list.
 */
export function useRevealItem(
  rows: Row[],
  item: Item | undefined,
): RevealProps {
  const listRef = useRef<FlatList<Row>>(null);
  const needsAttemptRef = useRef(false);
  // `rows` is deferred, so this changes in the render that adds the item's row.
  const shownItem = useDeferredValue(item);

  const scrollToItem = useEffectEvent((itemId: string) => {
    const index = rows.findIndex(
      (row) => row.type === "item" && row.item.id === itemId,
    );
    if (index !== -1)
      listRef.current?.scrollToIndex({ index, viewPosition: 0.7 });
  });

  useEffect(() => {
    if (!shownItem) return undefined;
    let attemptCount = 0;
    needsAttemptRef.current = true;
    const interval = setInterval(() => {
      if (!needsAttemptRef.current || attemptCount === MAX_ATTEMPT_COUNT) {
        clearInterval(interval);
        return;
      }
      attemptCount += 1;
      needsAttemptRef.current = false;
      scrollToItem(shownItem.id);
    }, LAYOUT_DELAY_MS);
    return () => clearInterval(interval);
  }, [shownItem]);

  return {
    ref: listRef,
    // The list ends at its last measured row. Scrolling there mounts more rows for the next attempt.
    onScrollToIndexFailed({
      index,
      highestMeasuredFrameIndex,
      averageItemLength,
    }) {
      if (index - highestMeasuredFrameIndex > MAX_UNMEASURED_ROW_COUNT) return;
      needsAttemptRef.current = true;
      listRef.current?.scrollToOffset({
        offset: index * averageItemLength,
        animated: false,
      });
    },
    onTouchStart() {
      needsAttemptRef.current = false;
    },
  };
}
