import type { Item } from "@domain/items/types";
import { describeProduct } from "@domain/products/formatProduct";
import { formatAmount } from "@domain/quantity/formatAmount";
import { useDecimalSeparator } from "@hooks/useDecimalSeparator";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { deleteItem } from "@state/items/deleteItemThunks";
import { selectProduct } from "@state/products/productSelectors";

import type { SwipeAction } from "../layout/SwipeRow";
import type { ItemSummaryProps } from "./ItemSummary";

type ItemRowContent = {
  summaryProps: ItemSummaryProps;
  /** What a screen reader says after the item's name. */
  accessibilityText: string;
  swipeActions: SwipeAction[];
};

export function useItemRow(
  item: Item,
  onMove: (item: Item) => void,
): ItemRowContent {
  const dispatch = useAppDispatch();
  const amountText = formatAmount(item, useDecimalSeparator());
  const productDetails = useAppSelector(
    (state) => selectProduct(state, item.productId)?.details,
  );

  const moveAction: SwipeAction = {
    label: "Not here",
    icon: "store-remove-outline",
    onPress: () => onMove(item),
  };
  const deleteAction: SwipeAction = {
    label: "Delete",
    icon: "trash-can-outline",
    isDestructive: true,
    onPress: () => dispatch(deleteItem(item)),
  };
  return {
    summaryProps: { item, amountText, productDetails },
    accessibilityText: [amountText, describeProduct(productDetails), item.note]
      .filter(Boolean)
      .join(", "),
    swipeActions: item.checked ? [deleteAction] : [moveAction, deleteAction],
  };
}
