import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { LinearTransition } from "react-native-reanimated";
import ReorderableList, {
  type ReorderableListReorderEvent,
} from "react-native-reorderable-list";

import { MOTION_DURATION_MS, sizes, spacing } from "@constants/theme";
import type { Item } from "@domain/items/types";
import { useCheckOff } from "@hooks/useCheckOff";
import { useDragGesture } from "@hooks/useDragGesture";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { moveItemByOffset } from "@state/items/moveItemThunks";
import { selectItems } from "@state/lists/listSelectors";
import { selectStoreIndex } from "@state/stores/storeSelectors";

import { buildRows, type Row } from "../buildRows";
import { useRevealItem } from "../hooks/useRevealItem";
import { RowView } from "./RowView";

const ROW_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);
const DRAGGED_CELL_STYLE = { opacity: 1 };
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

type ItemListProps = {
  listId: string;
  isShared: boolean;
  itemToReveal: Item | undefined;
  onEditItem: (item: Item) => void;
};

export function ItemList({
  listId,
  isShared,
  itemToReveal,
  onEditItem,
}: ItemListProps): ReactElement {
  const dispatch = useAppDispatch();
  const items = useAppSelector((state) => selectItems(state, listId));
  const storeIndex = useAppSelector((state) => selectStoreIndex(state, listId));
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);
  const { toggleChecked, getShownCheckedAt } = useCheckOff();
  const panGesture = useDragGesture();
  const rows = buildRows(items, storeIndex, {
    getShownCheckedAt,
    isDoneExpanded,
  });
  const revealProps = useRevealItem(rows, itemToReveal);

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    const row = rows[from];
    if (row?.type !== "item") return;
    dispatch(
      moveItemByOffset(
        row.item,
        to - from,
        (item) => getShownCheckedAt(item) === null,
      ),
    );
  }

  const renderRow = ({ item: row }: { item: Row }): ReactElement => (
    <RowView
      row={row}
      onToggleItem={toggleChecked}
      onEditItem={onEditItem}
      onDoneExpandedChange={setIsDoneExpanded}
    />
  );

  return (
    <ReorderableList
      testID="item-list"
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={renderRow}
      // Without strictMode, FlatList wraps renderItem anew on each render, which re-renders every cell.
      strictMode
      initialNumToRender={14}
      windowSize={5}
      // A row that a partner adds or removes above the viewport must not move the visible ones.
      maintainVisibleContentPosition={isShared ? SCROLL_ANCHOR : undefined}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      panGesture={panGesture}
      cellAnimations={DRAGGED_CELL_STYLE}
      itemLayoutAnimation={ROW_TRANSITION}
      onReorder={handleReorder}
      {...revealProps}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of a toast.
  content: {
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.button + spacing.xl,
  },
});
