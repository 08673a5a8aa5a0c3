import { type ReactElement, useState } from "react";

import { DEFAULT_LIST_ICON } from "@constants/listIcons";
import type { ListHeader } from "@domain/lists/types";
import { useDraft } from "@hooks/useDraft";
import { useAppDispatch } from "@state/hooks";
import { createList, updateList } from "@state/lists/listThunks";

import { Button } from "../buttons/Button";
import { NameField } from "../forms/NameField";
import { Sheet } from "../layout/Sheet";
import { ListIconPicker } from "./ListIconPicker";

type ListEditorSheetProps = {
  /** Undefined creates a new list. */
  header?: ListHeader;
  onClose: () => void;
};

export function ListEditorSheet({
  header,
  onClose,
}: ListEditorSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { draft, changedFields, hasChanges, updateDraft } = useDraft({
    name: header?.name ?? "",
    icon: header?.icon ?? DEFAULT_LIST_ICON.key,
  });
  const [error, setError] = useState<string>();
  const [saveAttemptCount, setSaveAttemptCount] = useState(0);

  function handleNameChange(name: string): void {
    updateDraft({ name });
    setError(undefined);
  }

  function handleSave(): void {
    setSaveAttemptCount(saveAttemptCount + 1);
    const result = dispatch(
      header ? updateList(header.id, changedFields) : createList(draft),
    );
    if (result.ok) onClose();
    else setError(result.message);
  }

  return (
    <Sheet
      title={header ? "Edit list" : "New list"}
      hasUnsavedChanges={hasChanges}
      saveAttemptCount={saveAttemptCount}
      onClose={onClose}
      actions={
        <Button
          label={header ? "Save" : "Create list"}
          isWide
          onPress={handleSave}
        />
      }
    >
      <NameField
        aria-label="List name"
        placeholder="Weekly shop"
        autoFocus
        value={draft.name}
        error={error}
        onChangeText={handleNameChange}
        onSubmitEditing={handleSave}
      />
      <ListIconPicker
        value={draft.icon}
        onChange={(icon) => updateDraft({ icon })}
      />
    </Sheet>
  );
}
