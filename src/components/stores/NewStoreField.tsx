import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing } from "@constants/theme";

import { IconButton } from "../buttons/IconButton";
import { FormSection } from "../forms/FormSection";
import { TextField } from "../forms/TextField";
import type { StoreSelection } from "./useStoreSelection";

type NewStoreFieldProps = {
  selection: StoreSelection;
  /** Called when the field is about to close, after a new store or a cancellation. */
  onClose?: () => void;
};

/** Replaces the store chips while the user names a new store. */
export function NewStoreField({
  selection,
  onClose,
}: NewStoreFieldProps): ReactElement {
  function handleSubmit(): void {
    if (selection.submitNewStore().ok) onClose?.();
  }

  function handleCancel(): void {
    selection.setNewStoreName(null);
    onClose?.();
  }

  return (
    <FormSection error={selection.newStoreError}>
      <View style={styles.row}>
        <TextField
          aria-label="Store name"
          placeholder="Store name"
          autoFocus
          autoCapitalize="words"
          submitBehavior="submit"
          value={selection.newStoreName ?? ""}
          hasError={selection.newStoreError !== undefined}
          onChangeText={selection.setNewStoreName}
          onSubmitEditing={handleSubmit}
          style={styles.input}
        />
        <IconButton
          icon="close"
          label="Cancel new store"
          onPress={handleCancel}
        />
        <IconButton
          icon="check"
          label="Add store"
          background="primary"
          onPress={handleSubmit}
        />
      </View>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  input: { flex: 1, minHeight: sizes.touchTarget, borderRadius: radii.round },
});
