import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getStoreColor, sizes, spacing } from "@constants/theme";
import type { Item } from "@domain/items/types";
import { useAppDispatch } from "@state/hooks";
import { moveItemByOffset } from "@state/items/moveItemThunks";

import { getAccessibilityActionProps } from "../buttons/accessibilityActions";
import { DragTouchable } from "../buttons/DragTouchable";
import { Touchable } from "../buttons/Touchable";
import { CheckMark } from "../forms/CheckMark";
import { getCardRowCorners } from "../layout/Card";
import { Divider } from "../layout/Divider";
import { SwipeRow } from "../layout/SwipeRow";
import { ItemSyncNotice } from "../sharing/ItemSyncNotice";
import { ItemSummary } from "./ItemSummary";
import { useItemRow } from "./useItemRow";

const CHECKBOX_WIDTH = 52;

export type ItemRowProps = {
  item: Item;
  colorIndex: number | undefined;
  isFirst: boolean;
  isLast: boolean;
  onToggle: (item: Item) => void;
  onEdit: (item: Item) => void;
  onMove: (item: Item) => void;
};

export function ItemRow({
  item,
  colorIndex,
  isFirst,
  isLast,
  onToggle,
  onEdit,
  onMove,
}: ItemRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { summaryProps, accessibilityText, swipeActions } = useItemRow(
    item,
    onMove,
  );

  const moveActions = [
    { label: "Move up", onPress: () => dispatch(moveItemByOffset(item, -1)) },
    { label: "Move down", onPress: () => dispatch(moveItemByOffset(item, 1)) },
  ];
  return (
    <SwipeRow actions={swipeActions} style={getCardRowCorners(isFirst, isLast)}>
      <View style={styles.row}>
        {!isFirst && <Divider inset={CHECKBOX_WIDTH} />}
        <Touchable
          role="checkbox"
          aria-label={item.name}
          aria-checked={item.checked}
          onPress={() => onToggle(item)}
          style={styles.checkbox}
        >
          <CheckMark
            isChecked={item.checked}
            outlineColor={getStoreColor(colorIndex)}
          />
        </Touchable>
        <DragTouchable
          aria-label={`Edit ${item.name}`}
          accessibilityValue={{ text: accessibilityText }}
          isDraggable={!item.checked}
          onPress={() => onEdit(item)}
          style={styles.body}
          {...getAccessibilityActionProps(
            item.checked ? swipeActions : [...moveActions, ...swipeActions],
          )}
        >
          <ItemSummary {...summaryProps} />
        </DragTouchable>
      </View>
      <ItemSyncNotice item={item} leftInset={CHECKBOX_WIDTH} />
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", minHeight: sizes.row },
  checkbox: {
    alignItems: "center",
    justifyContent: "center",
    width: CHECKBOX_WIDTH,
  },
  body: {
    flex: 1,
    justifyContent: "center",
    paddingVertical: spacing.sm,
    paddingRight: 14,
  },
});
