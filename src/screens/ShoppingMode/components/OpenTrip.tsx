import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { AddBar } from "@components/addBar/AddBar";
import { EmptyState } from "@components/feedback/EmptyState";
import { ListBody } from "@components/itemList/ListBody";
import { ItemEditorSheet } from "@components/items/ItemEditorSheet";
import { MoveItemSheet } from "@components/items/MoveItemSheet";
import { BackInterceptor } from "@components/layout/BackInterceptor";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { StorageBanner } from "@components/notices/StorageBanner";
import { SessionBanner } from "@components/sharing/SessionBanner";
import type { Item } from "@domain/items/types";
import type { ShoppingList } from "@domain/lists/types";
import { findStoreById } from "@domain/stores/storeIndex";
import type { Store } from "@domain/stores/types";
import { getTripItems } from "@domain/trips/trip";
import { usePartnerAdditionToast } from "@hooks/usePartnerAdditionToast";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { selectStoreIndex } from "@state/stores/storeSelectors";
import { announceHiddenAddition } from "@state/trips/tripThunks";

import { FinishSheet } from "./FinishSheet";
import { TripBottomBar } from "./TripBottomBar";
import { TripList } from "./TripList";
import { TripTopBar } from "./TripTopBar";

type OpenSheet = { type: "finish" } | { type: "item" | "move"; item: Item };

type OpenTripProps = {
  list: ShoppingList;
  storeId: string | null;
  onContinue: (store: Store) => void;
  onEnd: () => void;
};

export function OpenTrip({
  list,
  storeId,
  onContinue,
  onEnd,
}: OpenTripProps): ReactElement {
  const listId = list.header.id;
  const dispatch = useAppDispatch();
  const storeIndex = useAppSelector((state) => selectStoreIndex(state, listId));
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const [lastAddedItem, setLastAddedItem] = useState<Item>();
  const [isListCovered, setIsListCovered] = useState(false);
  usePartnerAdditionToast(list);

  // A deleted store's items are in "No store", so its trip continues as that group's.
  const store = findStoreById(storeIndex, storeId);
  const items = getTripItems(
    Object.values(list.items.records),
    storeIndex,
    store,
  );
  const closeSheet = (): void => setOpenSheet(null);
  const stopAdding = (): void => setIsAdding(false);

  function showItemSheet(type: "item" | "move", item: Item): void {
    Keyboard.dismiss();
    setOpenSheet({ type, item });
  }

  function handleItemAdded(item: Item): void {
    // `list` is from the render before the addition.
    const isMerged = item.id in list.items.records;
    dispatch(announceHiddenAddition(item, store, isMerged));
    setLastAddedItem(item);
  }

  function renderSheet(sheet: OpenSheet): ReactElement {
    switch (sheet.type) {
      case "finish":
        return (
          <FinishSheet
            listId={listId}
            store={store}
            onContinue={onContinue}
            onEnd={onEnd}
            onClose={closeSheet}
          />
        );
      case "item":
        return <ItemEditorSheet item={sheet.item} onClose={closeSheet} />;
      case "move":
        return <MoveItemSheet item={sheet.item} onClose={closeSheet} />;
    }
  }

  return (
    <ScreenFrame sheet={openSheet && renderSheet(openSheet)}>
      <TripTopBar
        list={list}
        store={store}
        items={items}
        onStopAdding={isAdding ? stopAdding : undefined}
        onClose={onEnd}
      />
      <StorageBanner />
      {list.isShared && <SessionBanner />}
      <ListBody isCovered={isListCovered}>
        {items.length === 0 ? (
          <EmptyState
            title="Nothing to buy here"
            message="Add an item, or finish shopping."
          />
        ) : (
          <TripList
            listId={listId}
            store={store}
            items={items}
            itemToReveal={lastAddedItem}
            onEditItem={(item) => showItemSheet("item", item)}
            onMoveItem={(item) => showItemSheet("move", item)}
          />
        )}
      </ListBody>
      {isAdding ? (
        <AddBar
          listId={listId}
          initialStoreId={store?.id}
          autoFocus
          onCoverChange={setIsListCovered}
          onItemAdded={handleItemAdded}
        />
      ) : (
        <TripBottomBar
          store={store}
          onFinish={() => setOpenSheet({ type: "finish" })}
          onAdd={() => setIsAdding(true)}
        />
      )}
      {isAdding && !openSheet && <BackInterceptor onBack={stopAdding} />}
    </ScreenFrame>
  );
}
