import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@constants/theme";

import { FormSection } from "../forms/FormSection";
import { NewStoreField } from "./NewStoreField";
import { NewStoreChip, StoreChip } from "./StoreChip";
import type { StoreSelection } from "./useStoreSelection";

export function StorePicker({
  selection,
}: {
  selection: StoreSelection;
}): ReactElement {
  return (
    <FormSection label="Store">
      {selection.newStoreName === null ? (
        <View style={styles.chips}>
          {[...selection.stores, undefined].map((store) => (
            <StoreChip
              key={store?.id ?? "noStore"}
              store={store}
              isSelected={store === selection.selectedStore}
              onPress={() => selection.selectStore(store)}
            />
          ))}
          <NewStoreChip onPress={() => selection.setNewStoreName("")} />
        </View>
      ) : (
        <NewStoreField selection={selection} />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
