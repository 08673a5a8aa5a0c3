import { useDeferredValue, useState } from "react";
import { Keyboard } from "react-native";
import { LinearTransition } from "react-native-reanimated";

import { MOTION_DURATION_MS, sizes, spacing } from "@constants/theme";
import type { Item } from "@domain/items/types";
import { type CheckOff, useCheckOff } from "@hooks/useCheckOff";
import { useAppSelector } from "@state/hooks";
import { selectList } from "@state/lists/listSelectors";
import { selectStoreIndex } from "@state/stores/storeSelectors";

import { buildRows, type Row } from "./buildRows";

const LIST_PROPS = {
  keyExtractor: (row: Row): string => row.key,
  // Without strictMode, FlatList wraps renderItem anew on each render, which re-renders every cell.
  strictMode: true,
  initialNumToRender: 14,
  windowSize: 5,
  // Mounting a row is slow, so short batches keep a tap from waiting behind one.
  maxToRenderPerBatch: 4,
  updateCellsBatchingPeriod: 16,
  onScrollBeginDrag: Keyboard.dismiss,
  keyboardShouldPersistTaps: "handled",
  itemLayoutAnimation: LinearTransition.duration(MOTION_DURATION_MS),
  // The bottom padding lets the last row scroll clear of a toast.
  contentContainerStyle: {
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.button + spacing.xl,
  },
} as const;

const SHARED_LIST_PROPS = {
  ...LIST_PROPS,
  // A row that a partner adds or removes above the viewport must not move the visible ones.
  maintainVisibleContentPosition: { minIndexForVisible: 0 },
};

export type ItemListProps = {
  listId: string;
  itemToReveal: Item | undefined;
  onEditItem: (item: Item) => void;
  onMoveItem: (item: Item) => void;
};

type ItemRows = CheckOff & {
  rows: Row[];
  listProps: typeof LIST_PROPS;
  setIsDoneExpanded: (isExpanded: boolean) => void;
};

/**
 * Returns the rows of `items`, which belong to list `listId`, and the props of their virtualised list.
 * The rows follow an edit in an interruptible render, so that the next tap or keystroke does not wait for them.
 */
export function useItemRows(listId: string, items: Item[]): ItemRows {
  const storeIndex = useAppSelector((state) => selectStoreIndex(state, listId));
  const isShared = useAppSelector(
    (state) => selectList(state, listId)?.isShared,
  );
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);
  const checkOff = useCheckOff();
  const shownItems = useDeferredValue(items);
  const getShownCheckedAt = useDeferredValue(checkOff.getShownCheckedAt);
  return {
    rows: buildRows(shownItems, storeIndex, {
      getShownCheckedAt,
      isDoneExpanded,
    }),
    listProps: isShared ? SHARED_LIST_PROPS : LIST_PROPS,
    toggleChecked: checkOff.toggleChecked,
    getShownCheckedAt,
    setIsDoneExpanded,
  };
}
