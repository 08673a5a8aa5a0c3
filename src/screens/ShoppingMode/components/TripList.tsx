import type { ReactElement } from "react";
import Animated from "react-native-reanimated";

import type { Row } from "@components/itemList/buildRows";
import { RowView } from "@components/itemList/RowView";
import {
  type ItemListProps,
  useItemRows,
} from "@components/itemList/useItemRows";
import { useRevealItem } from "@components/itemList/useRevealItem";
import type { Item } from "@domain/items/types";
import type { Store } from "@domain/stores/types";

import { TripItemRow } from "./TripItemRow";

type TripListProps = ItemListProps & {
  store: Store | undefined;
  items: Item[];
};

export function TripList({
  listId,
  store,
  items,
  itemToReveal,
  onEditItem,
  onMoveItem,
}: TripListProps): ReactElement {
  const { rows, listProps, toggleChecked, setIsDoneExpanded } = useItemRows(
    listId,
    items,
  );
  // The top bar is the header of the trip's own store.
  const shownRows = rows.filter(
    (row) => row.type !== "storeHeader" || row.store?.id !== store?.id,
  );
  const revealProps = useRevealItem(shownRows, itemToReveal);

  const renderRow = ({ item: row }: { item: Row }): ReactElement => (
    <RowView
      row={row}
      ItemComponent={TripItemRow}
      onToggleItem={toggleChecked}
      onEditItem={onEditItem}
      onMoveItem={onMoveItem}
      onDoneExpandedChange={setIsDoneExpanded}
    />
  );

  return (
    <Animated.FlatList
      data={shownRows}
      renderItem={renderRow}
      {...listProps}
      {...revealProps}
    />
  );
}
