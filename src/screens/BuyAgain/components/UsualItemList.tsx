import type { ReactElement } from "react";
import { SectionList, StyleSheet } from "react-native";

import type { UsualItem } from "@components/addBar/useUsualItems";
import { StoreHeader } from "@components/itemList/StoreHeader";
import { sizes, spacing } from "@constants/theme";
import { compareBySortIndex } from "@domain/records/sortOrder";
import type { Store } from "@domain/stores/types";

import { UsualItemRow } from "./UsualItemRow";

type Section = { key: string; store: Store | undefined; data: UsualItem[] };

type UsualItemListProps = {
  usualItems: UsualItem[];
  onAdd: (name: string) => void;
  onForget: (name: string) => void;
};

/** Returns the non-empty sections in store order, with "No store" last. */
function buildSections(usualItems: UsualItem[]): Section[] {
  const stores = [...new Set(usualItems.flatMap(({ store }) => store ?? []))];
  return [...stores.sort(compareBySortIndex), undefined]
    .map((store) => ({
      key: store?.id ?? "noStore",
      store,
      data: usualItems.filter((usualItem) => usualItem.store === store),
    }))
    .filter((section) => section.data.length > 0);
}

export function UsualItemList({
  usualItems,
  onAdd,
  onForget,
}: UsualItemListProps): ReactElement {
  return (
    <SectionList
      sections={buildSections(usualItems)}
      keyExtractor={({ suggestion }) => suggestion.name}
      renderSectionHeader={({ section: { store, data } }) => (
        <StoreHeader
          store={store}
          openCount={data.filter(({ isAdded }) => !isAdded).length}
        />
      )}
      renderItem={({ item, index, section }) => (
        <UsualItemRow
          suggestion={item.suggestion}
          isAdded={item.isAdded}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onAdd={({ name }) => onAdd(name)}
          onForget={onForget}
        />
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of a toast.
  content: {
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.button + spacing.xl,
  },
});
