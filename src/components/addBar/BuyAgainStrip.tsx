import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { sizes, spacing } from "@constants/theme";

import { Touchable } from "../buttons/Touchable";
import { ChipStrip } from "../layout/ChipStrip";
import { AppText } from "../typography/AppText";
import { BuyAgainChip } from "./BuyAgainChip";
import { useUsualItems } from "./useUsualItems";

const MAX_CHIP_COUNT = 12;
/** With less height above the keyboard, a header line would leave no room for a row of the list. */
const MIN_HEIGHT_FOR_HEADER = 460;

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
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const hasHeader = windowHeight - keyboardHeight >= MIN_HEIGHT_FOR_HEADER;

  function openBuyAgain(): void {
    Keyboard.dismiss();
    navigation.navigate("BuyAgain", { listId });
  }

  if (usualItems.length === 0) return null;
  const seeAllLink = (
    <Touchable aria-label="See all" onPress={openBuyAgain} style={styles.link}>
      <AppText variant="caption" weight="bold" color="primary">
        See all
      </AppText>
    </Touchable>
  );
  return (
    <View style={styles.strip}>
      {hasHeader && (
        <View style={styles.header}>
          <AppText variant="caption" weight="semibold" color="mutedText">
            Buy again
          </AppText>
          {seeAllLink}
        </View>
      )}
      <View style={[styles.chipRow, !hasHeader && styles.compactChipRow]}>
        <View style={styles.chips}>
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
        {!hasHeader && seeAllLink}
      </View>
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
  chipRow: { flexDirection: "row" },
  compactChipRow: { paddingTop: spacing.sm },
  chips: { flex: 1 },
  link: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg + spacing.xs,
  },
});
