import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { StoreDot } from "@components/stores/StoreDot";
import { AppText } from "@components/typography/AppText";
import { sizes, spacing } from "@constants/theme";
import type { Store } from "@domain/stores/types";

type StoreHeaderProps = { store: Store | undefined; openCount: number };

export function StoreHeader({
  store,
  openCount,
}: StoreHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <StoreDot colorIndex={store?.colorIndex} size={12} />
      <AppText
        role="heading"
        weight="bold"
        numberOfLines={1}
        style={styles.name}
      >
        {store?.name ?? "No store"}
      </AppText>
      <AppText
        aria-label={`${openCount} left`}
        variant="label"
        weight="regular"
        color="mutedText"
      >
        {openCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    paddingLeft: 6,
  },
  name: { flexShrink: 1 },
});
