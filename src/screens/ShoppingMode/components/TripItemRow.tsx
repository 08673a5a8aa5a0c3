import type { ReactElement } from "react";

import { getAccessibilityActionProps } from "@components/buttons/accessibilityActions";
import { CHECK_ROW_INSET, CheckRow } from "@components/forms/CheckRow";
import type { ItemRowProps } from "@components/items/ItemRow";
import { ItemSummary } from "@components/items/ItemSummary";
import { useItemRow } from "@components/items/useItemRow";
import { getCardRowCorners } from "@components/layout/Card";
import { Divider } from "@components/layout/Divider";
import { SwipeRow } from "@components/layout/SwipeRow";
import { ItemSyncNotice } from "@components/sharing/ItemSyncNotice";

/** A large row that checks off on a tap anywhere, and opens the editor on a long press. */
export function TripItemRow({
  item,
  colorIndex,
  isFirst,
  isLast,
  onToggle,
  onEdit,
  onMove,
}: ItemRowProps): ReactElement {
  const { summaryProps, accessibilityText, swipeActions } = useItemRow(
    item,
    onMove,
  );
  const editAction = { label: "Edit", onPress: () => onEdit(item) };
  return (
    <SwipeRow actions={swipeActions} style={getCardRowCorners(isFirst, isLast)}>
      {!isFirst && <Divider inset={CHECK_ROW_INSET} />}
      <CheckRow
        aria-label={item.name}
        accessibilityValue={{ text: accessibilityText }}
        isChecked={item.checked}
        colorIndex={colorIndex}
        isLarge
        onPress={() => onToggle(item)}
        onLongPress={editAction.onPress}
        {...getAccessibilityActionProps([editAction, ...swipeActions])}
      >
        <ItemSummary isLarge {...summaryProps} />
      </CheckRow>
      <ItemSyncNotice item={item} leftInset={CHECK_ROW_INSET} />
    </SwipeRow>
  );
}
