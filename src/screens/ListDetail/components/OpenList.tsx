import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { ListBody } from "@components/itemList/ListBody";
import { ItemEditorSheet } from "@components/items/ItemEditorSheet";
import { MoveItemSheet } from "@components/items/MoveItemSheet";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { DeleteListSheet } from "@components/lists/DeleteListSheet";
import { LeaveListSheet } from "@components/lists/LeaveListSheet";
import { ListEditorSheet } from "@components/lists/ListEditorSheet";
import { StorageBanner } from "@components/notices/StorageBanner";
import { AddBar } from "@components/addBar/AddBar";
import { SessionBanner } from "@components/sharing/SessionBanner";
import type { Item } from "@domain/items/types";
import { getListProgress } from "@domain/lists/list";
import type { ShoppingList } from "@domain/lists/types";
import { usePartnerAdditionToast } from "@hooks/usePartnerAdditionToast";

import { ItemList } from "./ItemList";
import { ListMenuSheet } from "./ListMenuSheet";
import { ListTopBar } from "./ListTopBar";
import { ShareSheet } from "./share/ShareSheet";

const EMPTY_LIST_TEXT = {
  title: "Add your first item",
  message: "Type a name or scan a barcode.",
};
const AWAITING_ITEMS_TEXT = {
  title: "You've joined",
  message: "The items appear as soon as Punnet can connect.",
};

type OpenSheet =
  | { type: "menu" | "rename" | "delete" | "leave" | "share" }
  | { type: "item" | "move"; item: Item };

export function OpenList({ list }: { list: ShoppingList }): ReactElement {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const [lastAddedItem, setLastAddedItem] = useState<Item>();
  const [isListCovered, setIsListCovered] = useState(false);
  const progress = getListProgress(list);
  const isEmpty = progress.totalCount === 0;
  const isAwaitingItems = list.role === "participant" && list.cursor === null;
  usePartnerAdditionToast(list);

  function showSheet(sheet: OpenSheet): void {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  }

  function openPasteList(): void {
    Keyboard.dismiss();
    setOpenSheet(null);
    navigation.navigate("PasteList", { listId: list.header.id });
  }

  function renderSheet(sheet: OpenSheet): ReactElement {
    const closeSheet = (): void => setOpenSheet(null);
    switch (sheet.type) {
      case "menu":
        return (
          <ListMenuSheet
            list={list}
            onPaste={openPasteList}
            onRename={() => setOpenSheet({ type: "rename" })}
            onDelete={() => setOpenSheet({ type: "delete" })}
            onLeave={() => setOpenSheet({ type: "leave" })}
            onClose={closeSheet}
          />
        );
      case "rename":
        return <ListEditorSheet header={list.header} onClose={closeSheet} />;
      case "delete":
        return <DeleteListSheet list={list} onClose={closeSheet} />;
      case "leave":
        return <LeaveListSheet list={list} onClose={closeSheet} />;
      case "share":
        return <ShareSheet list={list} onClose={closeSheet} />;
      case "item":
        return <ItemEditorSheet item={sheet.item} onClose={closeSheet} />;
      case "move":
        return <MoveItemSheet item={sheet.item} onClose={closeSheet} />;
    }
  }

  const showItemEditor = (item: Item): void =>
    showSheet({ type: "item", item });
  const showMoveSheet = (item: Item): void => showSheet({ type: "move", item });

  return (
    <ScreenFrame sheet={openSheet && renderSheet(openSheet)}>
      <ListTopBar
        list={list}
        progress={progress}
        onShare={() => showSheet({ type: "share" })}
        onOpenMenu={() => showSheet({ type: "menu" })}
      />
      <StorageBanner />
      {list.isShared && <SessionBanner />}
      <ListBody isCovered={isListCovered}>
        {isEmpty ? (
          <EmptyState
            {...(isAwaitingItems ? AWAITING_ITEMS_TEXT : EMPTY_LIST_TEXT)}
          >
            {!isAwaitingItems && (
              <Button
                label="Paste a list"
                variant="text"
                onPress={openPasteList}
              />
            )}
          </EmptyState>
        ) : (
          <ItemList
            listId={list.header.id}
            itemToReveal={lastAddedItem}
            onEditItem={showItemEditor}
            onMoveItem={showMoveSheet}
          />
        )}
      </ListBody>
      <AddBar
        listId={list.header.id}
        autoFocus={isEmpty && !isAwaitingItems}
        onCoverChange={setIsListCovered}
        onItemAdded={setLastAddedItem}
      />
    </ScreenFrame>
  );
}
