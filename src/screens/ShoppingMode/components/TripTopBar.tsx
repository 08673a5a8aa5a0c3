import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@components/buttons/Chip";
import { ProgressRing } from "@components/feedback/ProgressRing";
import { TopBar } from "@components/layout/TopBar";
import { TopBarTitle } from "@components/layout/TopBarTitle";
import { SyncLine } from "@components/sharing/SyncLine";
import { StoreDot } from "@components/stores/StoreDot";
import { AppText } from "@components/typography/AppText";
import { sizes, spacing } from "@constants/theme";
import type { Item } from "@domain/items/types";
import type { ShoppingList } from "@domain/lists/types";
import type { Store } from "@domain/stores/types";

type TripTopBarProps = {
  list: ShoppingList;
  store: Store | undefined;
  items: Item[];
  /** Replaces the progress ring with a Done button. */
  onStopAdding: (() => void) | undefined;
  onClose: () => void;
};

export function TripTopBar({
  list,
  store,
  items,
  onStopAdding,
  onClose,
}: TripTopBarProps): ReactElement {
  const openCount = items.filter((item) => !item.checked).length;
  const doneFraction = items.length === 0 ? 0 : 1 - openCount / items.length;
  const progressText = doneFraction === 1 ? "All done" : `${openCount} left`;
  return (
    <TopBar
      onClose={onClose}
      actions={
        onStopAdding ? (
          <Chip
            label="Done"
            aria-label="Done adding"
            labelColor="primary"
            onPress={onStopAdding}
          />
        ) : (
          <ProgressRing
            fraction={doneFraction}
            size={sizes.touchTarget}
            trackColor="border"
          />
        )
      }
    >
      <View style={styles.title}>
        <StoreDot colorIndex={store?.colorIndex} />
        <TopBarTitle>{store?.name ?? "No store"}</TopBarTitle>
      </View>
      <SyncLine list={list}>
        <AppText variant="caption" color="mutedText" numberOfLines={1}>
          {`${progressText} · ${list.header.name}`}
        </AppText>
      </SyncLine>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
