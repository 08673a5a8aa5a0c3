import { createItem, getItemFields } from "@domain/items/item";
import type { Item } from "@domain/items/types";
import { createTombstone } from "@domain/records/tombstone";
import { formatCount } from "@domain/text/formatCount";

import { createEditContext } from "../editContext";
import { learnFromDoneItems } from "../history/historyThunks";
import {
  type ItemReference,
  selectItem,
  selectItems,
} from "../lists/listSelectors";
import { commitListChanges } from "../lists/listThunks";
import type { AppThunk } from "../reduxStore";
import { showUndoToast } from "../toast/toastSlice";

export function commitDeletions(listId: string, items: Item[]): AppThunk {
  return (dispatch) => {
    if (items.some((item) => item.checked)) dispatch(learnFromDoneItems());
    const context = dispatch(createEditContext());
    const tombstones = items.map((item) => createTombstone(item.id, context));
    dispatch(commitListChanges(listId, { items: tombstones }));
  };
}

export function deleteItems(
  listId: string,
  items: Item[],
  toastMessage: string,
): AppThunk {
  return (dispatch) => {
    dispatch(commitDeletions(listId, items));
    dispatch(
      showUndoToast(toastMessage, { type: "restoreItems", listId, items }),
    );
  };
}

export function deleteItem(reference: ItemReference): AppThunk {
  return (dispatch, getState) => {
    const item = selectItem(getState(), reference);
    if (item)
      dispatch(deleteItems(item.listId, [item], `${item.name} deleted`));
  };
}

export function clearDoneItems(listId: string): AppThunk {
  return (dispatch, getState) => {
    const doneItems = selectItems(getState(), listId).filter(
      (item) => item.checked,
    );
    if (doneItems.length === 0) return;
    dispatch(
      deleteItems(
        listId,
        doneItems,
        `${formatCount(doneItems.length, "done item")} cleared`,
      ),
    );
  };
}

/** Recreates `deletedItems` under new ids, because a tombstone beats every version of its record. */
export function restoreItems(listId: string, deletedItems: Item[]): AppThunk {
  return (dispatch) => {
    const context = dispatch(createEditContext());
    const items = deletedItems.map((item) =>
      createItem(listId, getItemFields(item), context),
    );
    dispatch(commitListChanges(listId, { items }));
  };
}
