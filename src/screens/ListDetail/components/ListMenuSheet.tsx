import type { ReactElement } from "react";

import { MENU_ROW_INSET, MenuRow } from "@components/buttons/MenuRow";
import { Card } from "@components/layout/Card";
import { Sheet } from "@components/layout/Sheet";
import { getListProgress } from "@domain/lists/list";
import type { ShoppingList } from "@domain/lists/types";
import { formatCount } from "@domain/text/formatCount";
import { useSendAsText } from "@hooks/useSendAsText";
import { useAppDispatch } from "@state/hooks";
import { clearDoneItems } from "@state/items/deleteItemThunks";

type ListMenuSheetProps = {
  list: ShoppingList;
  onPaste: () => void;
  onRename: () => void;
  onDelete: () => void;
  onLeave: () => void;
  onClose: () => void;
};

export function ListMenuSheet({
  list,
  onPaste,
  onRename,
  onDelete,
  onLeave,
  onClose,
}: ListMenuSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const sendAsText = useSendAsText(list.header.id, onClose);
  const { doneCount } = getListProgress(list);

  function handleClearDone(): void {
    dispatch(clearDoneItems(list.header.id));
    onClose();
  }

  return (
    <Sheet title={list.header.name} onClose={onClose}>
      <Card dividerInset={MENU_ROW_INSET}>
        <MenuRow icon="content-paste" label="Paste a list" onPress={onPaste} />
        <MenuRow
          icon="message-text-outline"
          label="Send as text"
          onPress={sendAsText}
        />
      </Card>
      <Card dividerInset={MENU_ROW_INSET}>
        <MenuRow
          icon="broom"
          label="Clear done"
          caption={
            doneCount === 0
              ? "Nothing is checked off yet"
              : `Remove ${formatCount(doneCount, "checked item")}`
          }
          disabled={doneCount === 0}
          onPress={handleClearDone}
        />
        <MenuRow icon="pencil-outline" label="Rename" onPress={onRename} />
        {list.role === "participant" ? (
          <MenuRow
            icon="logout"
            label="Leave"
            isDestructive
            onPress={onLeave}
          />
        ) : (
          <MenuRow
            icon="trash-can-outline"
            label="Delete"
            isDestructive
            onPress={onDelete}
          />
        )}
      </Card>
    </Sheet>
  );
}
