import type { ReactElement } from "react";

import { ConfirmationSheet } from "@components/feedback/ConfirmationSheet";
import type { Store } from "@domain/stores/types";
import { formatCount } from "@domain/text/formatCount";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { selectStoreItemCount } from "@state/stores/storeSelectors";
import { deleteStore } from "@state/stores/storeThunks";

function describeConsequence(itemCount: number): string {
  if (itemCount === 0) return "No items use this store.";
  if (itemCount === 1)
    return "Its item stays on your list and moves to “No store”.";
  return `Its ${formatCount(itemCount, "item")} stay on your lists and move to “No store”.`;
}

type DeleteStoreSheetProps = {
  store: Store;
  onDeleted: () => void;
  onCancel: () => void;
};

export function DeleteStoreSheet({
  store,
  onDeleted,
  onCancel,
}: DeleteStoreSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const itemCount = useAppSelector((state) =>
    selectStoreItemCount(state, store.id),
  );

  function handleConfirm(): void {
    dispatch(deleteStore(store.id));
    onDeleted();
  }

  return (
    <ConfirmationSheet
      title={`Delete ${store.name}?`}
      message={describeConsequence(itemCount)}
      confirmLabel="Delete store"
      onConfirm={handleConfirm}
      onCancel={onCancel}
    />
  );
}
