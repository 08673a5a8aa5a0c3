import { type ReactElement, useState } from "react";

import { Button } from "@components/buttons/Button";
import { NameField } from "@components/forms/NameField";
import { Sheet } from "@components/layout/Sheet";
import { getNextColorIndex } from "@domain/stores/store";
import type { Store } from "@domain/stores/types";
import { useNamedDraft } from "@hooks/useNamedDraft";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { selectSortedStores } from "@state/stores/storeSelectors";
import { createStore, updateStore } from "@state/stores/storeThunks";

import { DeleteStoreSheet } from "./DeleteStoreSheet";
import { StoreColorPicker } from "./StoreColorPicker";

type StoreEditorSheetProps = {
  /** Undefined creates a new store. */
  store: Store | undefined;
  onClose: () => void;
};

export function StoreEditorSheet({
  store,
  onClose,
}: StoreEditorSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const stores = useAppSelector(selectSortedStores);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const form = useNamedDraft(
    {
      name: store?.name ?? "",
      colorIndex: store?.colorIndex ?? getNextColorIndex(stores),
    },
    onClose,
  );
  const { draft, changedFields, hasChanges, updateDraft } = form;

  function handleSave(): void {
    const result = dispatch(
      store ? updateStore(store.id, changedFields) : createStore(draft),
    );
    form.handleSaveResult(result);
  }

  if (store && isConfirmingDelete) {
    return (
      <DeleteStoreSheet
        store={store}
        onDeleted={onClose}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    );
  }
  return (
    <Sheet
      title={store ? "Edit store" : "New store"}
      hasUnsavedChanges={hasChanges}
      saveAttemptCount={form.saveAttemptCount}
      onClose={onClose}
      actions={
        <>
          {store && (
            <Button
              label="Delete"
              icon="trash-can-outline"
              variant="dangerText"
              onPress={() => setIsConfirmingDelete(true)}
            />
          )}
          <Button
            label={store ? "Save" : "Add store"}
            isWide
            onPress={handleSave}
          />
        </>
      }
    >
      <NameField
        aria-label="Store name"
        placeholder="Market"
        autoFocus={!store}
        autoCapitalize="words"
        value={draft.name}
        error={form.error}
        onChangeText={form.handleNameChange}
        onSubmitEditing={handleSave}
      />
      <StoreColorPicker
        colorIndex={draft.colorIndex}
        onChange={(colorIndex) => updateDraft({ colorIndex })}
      />
    </Sheet>
  );
}
