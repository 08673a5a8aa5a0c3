import type { ReactElement } from "react";

import { IllustratedMessage } from "@components/feedback/IllustratedMessage";
import { ItemRow } from "@components/items/ItemRow";
import type { Item } from "@domain/items/types";
import { formatCount } from "@domain/text/formatCount";

import type { Row } from "../buildRows";
import { DoneHeader } from "./DoneHeader";
import { StoreHeader } from "./StoreHeader";

type RowViewProps = {
  row: Row;
  onToggleItem: (item: Item) => void;
  onEditItem: (item: Item) => void;
  onDoneExpandedChange: (isExpanded: boolean) => void;
};

export function RowView({
  row,
  onToggleItem,
  onEditItem,
  onDoneExpandedChange,
}: RowViewProps): ReactElement {
  switch (row.type) {
    case "storeHeader":
      return <StoreHeader store={row.store} openCount={row.openCount} />;
    case "item":
      return (
        <ItemRow
          item={row.item}
          colorIndex={row.colorIndex}
          isFirst={row.isFirst}
          isLast={row.isLast}
          onToggle={onToggleItem}
          onEdit={onEditItem}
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
