import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { radii, sizes, spacing } from "@constants/theme";
import { useColors } from "@contexts/ThemeProvider";
import { findSuggestions } from "@domain/history/suggestions";
import type { HistoryEntry } from "@domain/history/types";
import { findStoreByName } from "@domain/stores/store";
import type { Store } from "@domain/stores/types";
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
  onChoose: (entry: HistoryEntry) => void;
  onAddTypedText: () => void;
};

export function SuggestionList({
  query,
  stores,
  selectedStore,
  onChoose,
  onAddTypedText,
}: SuggestionListProps): ReactElement {
  const colors = useColors();
  const entries = findSuggestions(useAppSelector(selectSuggestionIndex), query);
  const addLabel = `Add “${query.trim()}”${selectedStore ? ` to ${selectedStore.name}` : ""}`;
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      <Card dividerInset={sizes.tile + spacing.xl}>
        {entries.map((entry) => (
          <SuggestionRow
            key={entry.nameKey}
            name={entry.displayName}
            query={query}
            amount={{ quantity: entry.lastQuantity, unit: entry.lastUnit }}
            store={
              findStoreByName(stores, entry.lastStoreName) ?? selectedStore
            }
            onPress={() => onChoose(entry)}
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
