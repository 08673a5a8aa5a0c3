import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { getStoreTint, radii, sizes, spacing } from "@constants/theme";
import { splitAtMatch } from "@domain/text/searchText";

import { Touchable } from "../buttons/Touchable";
import { ItemPicture } from "../items/ItemPicture";
import { StoreDot } from "../stores/StoreDot";
import { AppText } from "../typography/AppText";
import {
  type SuggestionControlProps,
  useSuggestionControl,
} from "./useSuggestionControl";

type SuggestionRowProps = SuggestionControlProps & { trailing?: ReactNode };

export function SuggestionRow({
  trailing,
  ...controlProps
}: SuggestionRowProps): ReactElement {
  const { suggestion, store } = controlProps;
  const { name, query } = suggestion;
  const { amountText, touchableProps } = useSuggestionControl(controlProps);
  const { before, match, after } = splitAtMatch(name, query);
  return (
    <Touchable style={suggestionRowStyle} {...touchableProps}>
      <ItemPicture name={name} />
      <View style={styles.content}>
        <AppText numberOfLines={2} style={styles.name}>
          {before}
          <AppText weight="bold">{match}</AppText>
          {after}
        </AppText>
        <View style={styles.details}>
          {amountText !== "" && (
            <AppText variant="caption" color="mutedText">
              {amountText}
            </AppText>
          )}
          {store && (
            <View
              style={[
                styles.storeTag,
                { backgroundColor: getStoreTint(store.colorIndex) },
              ]}
            >
              <StoreDot colorIndex={store.colorIndex} size={8} />
              <AppText
                variant="caption"
                weight="semibold"
                numberOfLines={1}
                style={styles.storeName}
              >
                {store.name}
              </AppText>
            </View>
          )}
        </View>
      </View>
      {trailing}
    </Touchable>
  );
}

export const suggestionRowStyle: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  gap: spacing.md,
  minHeight: sizes.row,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.sm,
};

const styles = StyleSheet.create({
  // The details wrap below a long name.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: 2,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  details: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "100%",
  },
  storeTag: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: 140,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  storeName: { flexShrink: 1 },
});
