import type { ReactElement } from "react";

import { getListProgress } from "@domain/lists/list";
import type { ShoppingList } from "@domain/lists/types";
import { formatCount } from "@domain/text/formatCount";
import { useAppDispatch } from "@state/hooks";
import { deleteList } from "@state/lists/listThunks";

import { ConfirmationSheet } from "../feedback/ConfirmationSheet";

type DeleteListSheetProps = { list: ShoppingList; onClose: () => void };

export function DeleteListSheet({
  list,
  onClose,
}: DeleteListSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { totalCount } = getListProgress(list);
  const consequence =
    totalCount === 0
      ? "It has no items."
      : `Its ${formatCount(totalCount, "item")} will be deleted too.`;
  const sharingNote = list.isShared
    ? " Everyone you share it with loses access."
    : "";

  function handleConfirm(): void {
    dispatch(deleteList(list.header.id));
    onClose();
  }

  return (
    <ConfirmationSheet
      title={`Delete ${list.header.name}?`}
      message={`${consequence}${sharingNote} This can't be undone.`}
      confirmLabel="Delete list"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
