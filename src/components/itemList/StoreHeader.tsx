import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getStoreTint, radii, sizes, spacing } from "@constants/theme";
import type { Store } from "@domain/stores/types";

import { Touchable } from "../buttons/Touchable";
import { Icon } from "../media/Icon";
import { StoreDot } from "../stores/StoreDot";
import { AppText } from "../typography/AppText";

type StoreHeaderProps = {
  store: Store | undefined;
  openCount: number;
  /** Adds the Shop button. */
  onShop?: (store: Store | undefined) => void;
};

export function StoreHeader({
  store,
  openCount,
  onShop,
}: StoreHeaderProps): ReactElement {
  const name = store?.name ?? "No store";
  return (
    <View style={styles.header}>
      <StoreDot colorIndex={store?.colorIndex} size={12} />
      <AppText
        role="heading"
        weight="bold"
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText
        aria-label={`${openCount} left`}
        variant="label"
        weight="regular"
        color="mutedText"
      >
        {openCount}
      </AppText>
      {onShop && (
        <Touchable
          aria-label={`Shop ${name}`}
          onPress={() => onShop(store)}
          style={styles.shopButton}
        >
          <View
            style={[
              styles.shopPill,
              { backgroundColor: getStoreTint(store?.colorIndex) },
            ]}
          >
            <Icon name="cart-outline" size={17} />
            <AppText variant="label">Shop</AppText>
          </View>
        </Touchable>
      )}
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
  shopButton: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    marginLeft: "auto",
  },
  shopPill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.round,
  },
});
