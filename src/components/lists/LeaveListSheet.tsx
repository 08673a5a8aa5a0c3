import type { ReactElement } from "react";

import type { ShoppingList } from "@domain/lists/types";
import { useAppDispatch } from "@state/hooks";
import { leaveList } from "@state/sharing/sharingThunks";

import { ConfirmationSheet } from "../feedback/ConfirmationSheet";

type LeaveListSheetProps = { list: ShoppingList; onClose: () => void };

export function LeaveListSheet({
  list,
  onClose,
}: LeaveListSheetProps): ReactElement {
  const dispatch = useAppDispatch();

  function handleConfirm(): void {
    dispatch(leaveList(list.header.id));
    onClose();
  }

  return (
    <ConfirmationSheet
      title={`Leave ${list.header.name}?`}
      message="It's removed from your phone, and the others keep it. You'll need an invitation to join again."
      confirmLabel="Leave list"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
