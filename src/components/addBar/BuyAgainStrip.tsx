import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { sizes, spacing } from "@constants/theme";

import { Touchable } from "../buttons/Touchable";
import { ChipStrip } from "../layout/ChipStrip";
import { AppText } from "../typography/AppText";
import { BuyAgainChip } from "./BuyAgainChip";
import { useUsualItems } from "./useUsualItems";

const MAX_CHIP_COUNT = 12;

type BuyAgainStripProps = {
  listId: string;
  onAdd: (name: string) => void;
  onForget: (name: string) => void;
};

export function BuyAgainStrip({
  listId,
  onAdd,
  onForget,
}: BuyAgainStripProps): ReactElement | null {
  const navigation = useNavigation();
  const usualItems = useUsualItems(listId, MAX_CHIP_COUNT);

  function openBuyAgain(): void {
    Keyboard.dismiss();
    navigation.navigate("BuyAgain", { listId });
  }

  if (usualItems.length === 0) return null;
  return (
    <View style={styles.strip}>
      <View style={styles.header}>
        <AppText variant="caption" weight="semibold" color="mutedText">
          Buy again
        </AppText>
        <Touchable
          aria-label="See all"
          onPress={openBuyAgain}
          style={styles.link}
        >
          <AppText variant="caption" weight="bold" color="primary">
            See all
          </AppText>
        </Touchable>
      </View>
      <ChipStrip>
        {usualItems.map((usualItem) => {
          const { name } = usualItem.suggestion;
          return (
            <BuyAgainChip
              key={name}
              {...usualItem}
              onAdd={() => onAdd(name)}
              onForget={() => onForget(name)}
            />
          );
        })}
      </ChipStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a short screen the strip is clipped from the top, so that the field stays above the keyboard.
  strip: {
    flexShrink: 1,
    justifyContent: "flex-end",
    overflow: "hidden",
    paddingBottom: 10,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: spacing.lg + spacing.xs,
  },
  link: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg + spacing.xs,
  },
});
