import { type ReactElement, useState } from "react";

import { getListIcon } from "@constants/listIcons";
import type { Item } from "@domain/items/types";
import type { Result } from "@domain/result";
import { isAccessRevoked } from "@domain/sharing/membership";
import type { Store } from "@domain/stores/types";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import {
  moveItemToList,
  moveItemToStore,
} from "@state/items/relocateItemThunks";
import { selectSortedLists } from "@state/lists/listSelectors";

import { Chip } from "../buttons/Chip";
import { FormSection } from "../forms/FormSection";
import { ChipGroup } from "../layout/ChipGroup";
import { Sheet } from "../layout/Sheet";
import { Icon } from "../media/Icon";
import { StorePicker } from "../stores/StorePicker";
import { useStoreSelection } from "../stores/useStoreSelection";

type MoveItemSheetProps = { item: Item; onClose: () => void };

/** Moves `item` as soon as the user chooses a store or a list. */
export function MoveItemSheet({
  item,
  onClose,
}: MoveItemSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const storeSelection = useStoreSelection(item.listId, item.storeId);
  const otherLists = useAppSelector(selectSortedLists).filter(
    (list) => list.header.id !== item.listId && !isAccessRevoked(list),
  );
  const [listError, setListError] = useState<string>();

  function selectStore(store: Store | undefined): void {
    if (store !== storeSelection.selectedStore)
      dispatch(moveItemToStore(item, store));
    onClose();
  }

  function submitNewStore(): Result<Store> {
    const store = storeSelection.submitNewStore();
    if (store.ok) selectStore(store.value);
    return store;
  }

  function handleListPress(listId: string): void {
    const result = dispatch(moveItemToList(item, listId));
    if (result.ok) onClose();
    else setListError(result.message);
  }

  return (
    <Sheet
      title={`Move ${item.name}`}
      hasUnsavedChanges={Boolean(storeSelection.newStoreName)}
      onClose={onClose}
    >
      <StorePicker
        label="To another store"
        selection={{ ...storeSelection, selectStore, submitNewStore }}
      />
      {otherLists.length > 0 && (
        <FormSection label="To another list" error={listError}>
          <ChipGroup>
            {otherLists.map(({ header }) => (
              <Chip
                key={header.id}
                label={header.name}
                leading={
                  <Icon
                    name={getListIcon(header.icon).glyph}
                    size={18}
                    color="primary"
                  />
                }
                onPress={() => handleListPress(header.id)}
              />
            ))}
          </ChipGroup>
        </FormSection>
      )}
    </Sheet>
  );
}
