import type { ComponentType, ReactElement } from "react";

import type { Item } from "@domain/items/types";
import type { Store } from "@domain/stores/types";
import { formatCount } from "@domain/text/formatCount";
import { useAppSelector } from "@state/hooks";
import { selectItem } from "@state/lists/listSelectors";

import { IllustratedMessage } from "../feedback/IllustratedMessage";
import type { ItemRowProps } from "../items/ItemRow";
import type { Row } from "./buildRows";
import { DoneHeader } from "./DoneHeader";
import { StoreHeader } from "./StoreHeader";

type RowViewProps = {
  row: Row;
  ItemComponent: ComponentType<ItemRowProps>;
  onToggleItem: (item: Item) => void;
  onEditItem: (item: Item) => void;
  onMoveItem: (item: Item) => void;
  onShop?: (store: Store | undefined) => void;
  onDoneExpandedChange: (isExpanded: boolean) => void;
};

export function RowView({
  row,
  ItemComponent,
  onToggleItem,
  onEditItem,
  onMoveItem,
  onShop,
  onDoneExpandedChange,
}: RowViewProps): ReactElement {
  // `row` is deferred. Reading its item from Redux shows a check-off in the first frame.
  const currentItem = useAppSelector((state) =>
    row.type === "item" ? selectItem(state, row.item) : undefined,
  );
  switch (row.type) {
    case "storeHeader":
      return (
        <StoreHeader
          store={row.store}
          openCount={row.openCount}
          onShop={onShop}
        />
      );
    case "item":
      return (
        <ItemComponent
          item={currentItem ?? row.item}
          colorIndex={row.colorIndex}
          isFirst={row.isFirst}
          isLast={row.isLast}
          onToggle={onToggleItem}
          onEdit={onEditItem}
          onMove={onMoveItem}
        />
      );
    case "doneHeader":
      return (
        <DoneHeader
          itemCount={row.itemCount}
          isExpanded={row.isExpanded}
          onExpandedChange={onDoneExpandedChange}
        />
      );
    case "allDone":
      return (
        <IllustratedMessage
          isFilled
          badgeIcon="check-bold"
          illustrationSize={184}
          title="That's everything"
          message={
            row.itemCount === 1
              ? "Your item is in the basket."
              : `All ${formatCount(row.itemCount, "item")} are in the basket.`
          }
        />
      );
  }
}
