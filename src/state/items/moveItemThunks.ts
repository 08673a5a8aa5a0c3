import { groupItemsByStore } from "@domain/items/groupItems";
import { editItem } from "@domain/items/item";
import type { Item } from "@domain/items/types";
import { planMove } from "@domain/records/sortOrder";

import { createEditContext } from "../editContext";
import { type ItemReference, selectItems } from "../lists/listSelectors";
import { commitListChanges } from "../lists/listThunks";
import type { AppThunk } from "../reduxStore";
import { selectStoreIndex } from "../stores/storeSelectors";

/**
 * Moves an open item `offset` rows, clamped to its store group. `isShownInGroup`
 * selects the items that the screen shows in store groups, which count as rows.
 */
export function moveItemByOffset(
  { id, listId }: ItemReference,
  offset: number,
  isShownInGroup: (item: Item) => boolean = (item) => !item.checked,
): AppThunk {
  return (dispatch, getState) => {
    const shownItems = selectItems(getState(), listId).filter(isShownInGroup);
    const groups = groupItemsByStore(
      shownItems,
      selectStoreIndex(getState(), listId),
    );
    const group = groups.find(({ items }) =>
      items.some((item) => item.id === id),
    );
    if (!group) return;

    const targetIndex =
      group.items.findIndex((item) => item.id === id) + offset;
    const context = dispatch(createEditContext());
    const items = planMove(group.items, id, targetIndex).map(
      ({ record, sortIndex }) => editItem(record, { sortIndex }, context),
    );
    dispatch(commitListChanges(listId, { items }));
  };
}
