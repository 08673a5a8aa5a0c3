import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { radii, sizes, spacing } from "@constants/theme";
import { useLocale } from "@contexts/LocaleProvider";
import { useColors } from "@contexts/ThemeProvider";
import { getEnglishVariety } from "@domain/catalogue/catalogueSuggestions";
import {
  buildSuggestions,
  type Suggestion,
} from "@domain/history/buildSuggestions";
import { findStoreByName } from "@domain/stores/store";
import type { Store } from "@domain/stores/types";
import { useDecimalSeparator } from "@hooks/useDecimalSeparator";
import { useAppSelector } from "@state/hooks";
import { selectSuggestionIndex } from "@state/history/historySelectors";

import { Touchable } from "../buttons/Touchable";
import { Card } from "../layout/Card";
import { IconTile } from "../media/IconTile";
import { AppText } from "../typography/AppText";
import { SuggestionRow, suggestionRowStyle } from "./SuggestionRow";

type SuggestionListProps = {
  query: string;
  stores: Store[];
  selectedStore: Store | undefined;
  onChoose: (suggestion: Suggestion) => void;
  onForget: (name: string) => void;
  onAddTypedText: () => void;
};

export function SuggestionList({
  query,
  stores,
  selectedStore,
  onChoose,
  onForget,
  onAddTypedText,
}: SuggestionListProps): ReactElement {
  const colors = useColors();
  const { regionCode } = useLocale();
  const decimalSeparator = useDecimalSeparator();
  const index = useAppSelector(selectSuggestionIndex);
  const suggestions = buildSuggestions(index, query, {
    decimalSeparator,
    variety: getEnglishVariety(regionCode),
  });
  const addLabel = `Add “${query.trim()}”${selectedStore ? ` to ${selectedStore.name}` : ""}`;
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      <Card dividerInset={sizes.tile + spacing.xl}>
        {suggestions.map((suggestion, rowIndex) => (
          <SuggestionRow
            // With the index as its key, a keystroke updates a row instead of remounting it.
            key={rowIndex}
            suggestion={suggestion}
            store={
              findStoreByName(stores, suggestion.storeName) ?? selectedStore
            }
            onAdd={onChoose}
            onForget={onForget}
          />
        ))}
        <Touchable
          aria-label={addLabel}
          onPress={onAddTypedText}
          style={suggestionRowStyle}
        >
          <IconTile
            icon="plus"
            size={sizes.tile}
            iconColor="mutedText"
            backgroundColor={colors.tile}
          />
          <AppText numberOfLines={2} style={styles.addLabel}>
            {addLabel}
          </AppText>
        </Touchable>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: spacing.lg, borderRadius: radii.card },
  addLabel: { flex: 1 },
});
