import { useState } from "react";

import type { Item } from "@domain/items/types";
import { formatQuantity } from "@domain/quantity/formatAmount";
import { parseQuantity } from "@domain/quantity/parseQuantity";
import type { Unit } from "@domain/quantity/types";
import { getFailureMessage } from "@domain/result";
import { parseItemName, parseNote } from "@domain/text/parseText";
import { useDecimalSeparator } from "@hooks/useDecimalSeparator";
import { useDraft } from "@hooks/useDraft";
import { useAppDispatch } from "@state/hooks";
import { saveItemEdit } from "@state/items/editItemThunks";

import {
  type StoreSelection,
  useStoreSelection,
} from "../stores/useStoreSelection";

type ItemFormValues = {
  name: string;
  quantityText: string;
  unit: Unit;
  note: string;
};

type ItemForm = {
  draft: ItemFormValues;
  /** Empty until the first attempt to save. */
  errors: { name?: string; quantity?: string; note?: string };
  storeSelection: StoreSelection;
  hasChanges: boolean;
  saveAttemptCount: number;
  updateDraft: (values: Partial<ItemFormValues>) => void;
  /** Writes only the fields that the user changed. Returns false when the draft is invalid. */
  saveDraft: () => boolean;
};

export function useItemForm(item: Item): ItemForm {
  const dispatch = useAppDispatch();
  const decimalSeparator = useDecimalSeparator();
  const storeSelection = useStoreSelection(item.listId, item.storeId);
  const [initialStoreId] = useState(storeSelection.selectedStore?.id);
  const [saveAttemptCount, setSaveAttemptCount] = useState(0);
  const { draft, changedFields, hasChanges, updateDraft } = useDraft({
    name: item.name,
    quantityText: formatQuantity(item.quantity, decimalSeparator),
    unit: item.unit,
    note: item.note ?? "",
  });

  const name = parseItemName(draft.name);
  const quantity = parseQuantity(draft.quantityText, decimalSeparator);
  const note = parseNote(draft.note);

  function saveDraft(): boolean {
    setSaveAttemptCount(saveAttemptCount + 1);
    if (!name.ok || !quantity.ok || !note.ok) return false;
    const store = storeSelection.confirmSelection();
    if (!store.ok) return false;

    const isAmountChanged =
      "quantityText" in changedFields || "unit" in changedFields;
    dispatch(
      saveItemEdit(item, {
        ...("name" in changedFields && { name: name.value }),
        ...("note" in changedFields && { note: note.value }),
        ...(isAmountChanged && { quantity: quantity.value, unit: draft.unit }),
        ...(store.value?.id !== initialStoreId && {
          storeId: store.value?.id ?? null,
        }),
      }),
    );
    return true;
  }

  const errors = {
    name: getFailureMessage(name),
    quantity: getFailureMessage(quantity),
    note: getFailureMessage(note),
  };
  const isStoreChanged =
    storeSelection.selectedStore?.id !== initialStoreId ||
    Boolean(storeSelection.newStoreName);
  return {
    draft,
    errors: saveAttemptCount > 0 ? errors : {},
    storeSelection,
    hasChanges: hasChanges || isStoreChanged,
    saveAttemptCount,
    updateDraft,
    saveDraft,
  };
}
