import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import ReorderableList, {
  type ReorderableListReorderEvent,
} from "react-native-reorderable-list";

import type { Row } from "@components/itemList/buildRows";
import { RowView } from "@components/itemList/RowView";
import {
  type ItemListProps,
  useItemRows,
} from "@components/itemList/useItemRows";
import { useRevealItem } from "@components/itemList/useRevealItem";
import { ItemRow } from "@components/items/ItemRow";
import type { Store } from "@domain/stores/types";
import { useDragGesture } from "@hooks/useDragGesture";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { moveItemByOffset } from "@state/items/moveItemThunks";
import { selectItems } from "@state/lists/listSelectors";

const DRAGGED_CELL_STYLE = { opacity: 1 };

export function ItemList({
  listId,
  itemToReveal,
  onEditItem,
  onMoveItem,
}: ItemListProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const items = useAppSelector((state) => selectItems(state, listId));
  const {
    rows,
    listProps,
    toggleChecked,
    getShownCheckedAt,
    setIsDoneExpanded,
  } = useItemRows(listId, items);
  const revealProps = useRevealItem(rows, itemToReveal);
  const panGesture = useDragGesture();

  function startTrip(store: Store | undefined): void {
    navigation.navigate("ShoppingMode", { listId, storeId: store?.id });
  }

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
      ItemComponent={ItemRow}
      onToggleItem={toggleChecked}
      onEditItem={onEditItem}
      onMoveItem={onMoveItem}
      onShop={startTrip}
      onDoneExpandedChange={setIsDoneExpanded}
    />
  );

  return (
    <ReorderableList
      testID="item-list"
      data={rows}
      renderItem={renderRow}
      panGesture={panGesture}
      cellAnimations={DRAGGED_CELL_STYLE}
      onReorder={handleReorder}
      {...listProps}
      {...revealProps}
    />
  );
}
