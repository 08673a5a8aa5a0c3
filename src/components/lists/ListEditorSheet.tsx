import type { ReactElement } from "react";

import { DEFAULT_LIST_ICON } from "@constants/listIcons";
import type { ListHeader } from "@domain/lists/types";
import { useNamedDraft } from "@hooks/useNamedDraft";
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
  const form = useNamedDraft(
    {
      name: header?.name ?? "",
      icon: header?.icon ?? DEFAULT_LIST_ICON.key,
    },
    onClose,
  );
  const { draft, changedFields, hasChanges, updateDraft } = form;

  function handleSave(): void {
    const result = dispatch(
      header ? updateList(header.id, changedFields) : createList(draft),
    );
    form.handleSaveResult(result);
  }

  return (
    <Sheet
      title={header ? "Edit list" : "New list"}
      hasUnsavedChanges={hasChanges}
      saveAttemptCount={form.saveAttemptCount}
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
        error={form.error}
        onChangeText={form.handleNameChange}
        onSubmitEditing={handleSave}
      />
      <ListIconPicker
        value={draft.icon}
        onChange={(icon) => updateDraft({ icon })}
      />
    </Sheet>
  );
}
