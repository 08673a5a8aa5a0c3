import { type ReactElement, useRef } from "react";
import {
  type LayoutChangeEvent,
  type ScrollView,
  StyleSheet,
  View,
} from "react-native";

import { spacing } from "@constants/theme";

import { ChipStrip } from "../layout/ChipStrip";
import { NewStoreField } from "../stores/NewStoreField";
import { NewStoreChip, StoreChip } from "../stores/StoreChip";
import type { StoreSelection } from "../stores/useStoreSelection";

type StoreStripProps = {
  selection: StoreSelection;
  onNewStoreClose: () => void;
};

/** Chooses the store for new items. A second tap on the selected chip clears the choice. */
export function StoreStrip({
  selection,
  onNewStoreClose,
}: StoreStripProps): ReactElement {
  const stripRef = useRef<ScrollView>(null);

  function revealChip({ nativeEvent }: LayoutChangeEvent): void {
    stripRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - spacing.xxl),
      animated: false,
    });
  }

  if (selection.newStoreName !== null) {
    return (
      <View style={styles.newStore}>
        <NewStoreField selection={selection} onClose={onNewStoreClose} />
      </View>
    );
  }
  return (
    <ChipStrip ref={stripRef}>
      {selection.stores.map((store) => {
        const isSelected = store === selection.selectedStore;
        return (
          <StoreChip
            key={store.id}
            store={store}
            isSelected={isSelected}
            onLayout={isSelected ? revealChip : undefined}
            onPress={() =>
              selection.selectStore(isSelected ? undefined : store)
            }
          />
        );
      })}
      <NewStoreChip onPress={() => selection.setNewStoreName("")} />
    </ChipStrip>
  );
}

const styles = StyleSheet.create({
  newStore: { paddingHorizontal: spacing.lg },
});
