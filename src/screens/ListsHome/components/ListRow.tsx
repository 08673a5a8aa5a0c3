import { type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";

import { getAccessibilityActionProps } from "@components/buttons/accessibilityActions";
import { Touchable } from "@components/buttons/Touchable";
import { ProgressRing } from "@components/feedback/ProgressRing";
import { type SwipeAction, SwipeRow } from "@components/layout/SwipeRow";
import { Icon } from "@components/media/Icon";
import { IconTile } from "@components/media/IconTile";
import { AppText } from "@components/typography/AppText";
import { getListIcon } from "@constants/listIcons";
import { radii, spacing } from "@constants/theme";
import { getListProgress } from "@domain/lists/list";
import type { ShoppingList } from "@domain/lists/types";
import { isAccessRevoked } from "@domain/sharing/membership";
import { createThemedStyles, useStyles } from "@hooks/useStyles";
import { useAppSelector } from "@state/hooks";
import { selectList } from "@state/lists/listSelectors";

export type ListSheet = {
  type: "edit" | "delete" | "leave";
  list: ShoppingList;
};

type ListRowProps = {
  listId: string;
  onOpen: (listId: string) => void;
  onOpenSheet: (sheet: ListSheet) => void;
};

export function ListRow({
  listId,
  onOpen,
  onOpenSheet,
}: ListRowProps): ReactElement | null {
  const styles = useStyles(themedStyles);
  // Deferred, because most edits happen while an open list covers this row.
  const list = useDeferredValue(
    useAppSelector((state) => selectList(state, listId)),
  );
  if (!list) return null;

  const { openCount, totalCount, doneFraction } = getListProgress(list);
  const isRevoked = isAccessRevoked(list);
  const countText =
    totalCount === 0 ? "No items yet" : `${openCount}/${totalCount} to buy`;
  const caption = isRevoked ? "This list is no longer shared" : countText;
  const removeAction: SwipeAction =
    list.role === "owner"
      ? {
          label: "Delete",
          icon: "trash-can-outline",
          onPress: () => onOpenSheet({ type: "delete", list }),
        }
      : {
          label: "Leave",
          icon: "logout",
          onPress: () => onOpenSheet({ type: "leave", list }),
        };
  const editActions: SwipeAction[] = isRevoked
    ? []
    : [
        {
          label: "Edit",
          icon: "pencil-outline",
          onPress: () => onOpenSheet({ type: "edit", list }),
        },
      ];
  const actions = [...editActions, { ...removeAction, isDestructive: true }];
  return (
    <SwipeRow actions={actions} style={styles.card}>
      <Touchable
        aria-label={list.header.name}
        accessibilityValue={{
          text: list.isShared ? `${caption}, shared` : caption,
        }}
        onPress={() => onOpen(listId)}
        style={styles.row}
        {...getAccessibilityActionProps(actions)}
      >
        <IconTile icon={getListIcon(list.header.icon).glyph} size={48} />
        <View style={styles.text}>
          <AppText weight="bold" numberOfLines={2}>
            {list.header.name}
          </AppText>
          <View style={styles.details}>
            <AppText
              variant="caption"
              color={isRevoked ? "warningText" : "mutedText"}
            >
              {caption}
            </AppText>
            {list.isShared && (
              <View style={styles.badge}>
                <Icon name="account-multiple" size={14} color="primary" />
                <AppText variant="caption" weight="semibold" color="primary">
                  Shared
                </AppText>
              </View>
            )}
          </View>
        </View>
        {!isRevoked && <ProgressRing fraction={doneFraction} />}
      </Touchable>
    </SwipeRow>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radii.card },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    padding: spacing.lg,
  },
  text: { flex: 1, gap: 2 },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
}));
