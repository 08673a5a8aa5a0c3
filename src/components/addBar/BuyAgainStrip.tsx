import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { sizes, spacing } from "@constants/theme";

import { Touchable } from "../buttons/Touchable";
import { ChipStrip } from "../layout/ChipStrip";
import { AppText } from "../typography/AppText";
import { BuyAgainChip } from "./BuyAgainChip";
import type { SuggestionControlProps } from "./useSuggestionControl";
import { useUsualItems } from "./useUsualItems";

const MAX_CHIP_COUNT = 12;
/** With less height above the keyboard, a header line would leave no room for a row of the list. */
const MIN_HEIGHT_FOR_HEADER = 460;

type BuyAgainStripProps = Pick<SuggestionControlProps, "onAdd" | "onForget"> & {
  listId: string;
  /** A hidden strip keeps its space, so that the list above it is not resized. */
  isHidden: boolean;
};

export function BuyAgainStrip({
  listId,
  isHidden,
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
    <View
      aria-hidden={isHidden}
      style={[styles.strip, isHidden && styles.hidden]}
    >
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
            {usualItems.map((usualItem) => (
              <BuyAgainChip
                key={usualItem.suggestion.name}
                {...usualItem}
                onAdd={onAdd}
                onForget={onForget}
              />
            ))}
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
  hidden: { opacity: 0, pointerEvents: "none" },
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
