import type { ReactElement } from "react";
import { View } from "react-native";

import { getAccessibilityActionProps } from "@components/buttons/accessibilityActions";
import { DragTouchable } from "@components/buttons/DragTouchable";
import { getCardRowCorners } from "@components/layout/Card";
import { Divider } from "@components/layout/Divider";
import { Icon } from "@components/media/Icon";
import { IconTile } from "@components/media/IconTile";
import { AppText } from "@components/typography/AppText";
import { getStoreColor, sizes, spacing } from "@constants/theme";
import type { Store } from "@domain/stores/types";
import { formatCount } from "@domain/text/formatCount";
import { createThemedStyles, useStyles } from "@hooks/useStyles";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { selectStoreItemCount } from "@state/stores/storeSelectors";
import { moveStore } from "@state/stores/storeThunks";

type StoreRowProps = {
  store: Store;
  index: number;
  isLast: boolean;
  onEdit: () => void;
};

export function StoreRow({
  store,
  index,
  isLast,
  onEdit,
}: StoreRowProps): ReactElement {
  const styles = useStyles(themedStyles);
  const dispatch = useAppDispatch();
  const countText = formatCount(
    useAppSelector((state) => selectStoreItemCount(state, store.id)),
    "item",
  );
  return (
    <View style={[styles.surface, getCardRowCorners(index === 0, isLast)]}>
      {index > 0 && <Divider inset={sizes.tile + spacing.xl} />}
      <DragTouchable
        aria-label={`Edit ${store.name}`}
        accessibilityValue={{ text: countText }}
        onPress={onEdit}
        style={styles.row}
        {...getAccessibilityActionProps([
          {
            label: "Move up",
            onPress: () => dispatch(moveStore(store.id, index - 1)),
          },
          {
            label: "Move down",
            onPress: () => dispatch(moveStore(store.id, index + 1)),
          },
        ])}
      >
        <IconTile
          icon="storefront-outline"
          size={sizes.tile}
          iconColor="onStoreColor"
          backgroundColor={getStoreColor(store.colorIndex)}
        />
        <View style={styles.text}>
          <AppText weight="semibold" numberOfLines={2}>
            {store.name}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {countText}
          </AppText>
        </View>
        <Icon name="drag-horizontal-variant" color="mutedText" />
      </DragTouchable>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  surface: { backgroundColor: colors.card },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
}));
