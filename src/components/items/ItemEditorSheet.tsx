import type { ReactElement } from "react";

import type { Item } from "@domain/items/types";
import { useAppDispatch } from "@state/hooks";
import { deleteItem } from "@state/items/deleteItemThunks";

import { Button } from "../buttons/Button";
import { FormSection } from "../forms/FormSection";
import { NameField } from "../forms/NameField";
import { TextField } from "../forms/TextField";
import { Sheet } from "../layout/Sheet";
import { ProductInfoRow } from "../products/ProductInfoRow";
import { StorePicker } from "../stores/StorePicker";
import { AmountField } from "./AmountField";
import { useItemForm } from "./useItemForm";

type ItemEditorSheetProps = { item: Item; onClose: () => void };

export function ItemEditorSheet({
  item,
  onClose,
}: ItemEditorSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const {
    draft,
    errors,
    storeSelection,
    hasChanges,
    saveAttemptCount,
    updateDraft,
    saveDraft,
  } = useItemForm(item);

  function handleSave(): void {
    if (saveDraft()) onClose();
  }

  function handleDelete(): void {
    dispatch(deleteItem(item));
    onClose();
  }

  return (
    <Sheet
      title="Edit item"
      hasUnsavedChanges={hasChanges}
      saveAttemptCount={saveAttemptCount}
      onClose={onClose}
      actions={
        <>
          <Button
            label="Delete"
            icon="trash-can-outline"
            variant="dangerText"
            onPress={handleDelete}
          />
          <Button label="Save" isWide onPress={handleSave} />
        </>
      }
    >
      <NameField
        aria-label="Item name"
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => updateDraft({ name })}
        onSubmitEditing={handleSave}
      />
      <AmountField
        quantityText={draft.quantityText}
        unit={draft.unit}
        error={errors.quantity}
        onChange={updateDraft}
      />
      <StorePicker selection={storeSelection} />
      <FormSection label="Note" error={errors.note}>
        <TextField
          aria-label="Note"
          placeholder="Brand, size, anything else"
          submitBehavior="submit"
          value={draft.note}
          hasError={errors.note !== undefined}
          onChangeText={(note) => updateDraft({ note })}
          onSubmitEditing={handleSave}
        />
      </FormSection>
      {item.productId !== null && <ProductInfoRow barcode={item.productId} />}
    </Sheet>
  );
}
