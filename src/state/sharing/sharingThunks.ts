import { createItem, getItemFields } from "@domain/items/item";
import { mergeDuplicate } from "@domain/items/duplicates";
import { clearRefusals } from "@domain/lists/outbox";
import type { ListHeader, ShoppingList } from "@domain/lists/types";
import { pickChangedFields } from "@domain/records/editRecord";
import { createTombstone } from "@domain/records/tombstone";
import { createFailure, type Result } from "@domain/result";
import {
  describeItemChange,
  findPartnerItems,
} from "@domain/sharing/remoteChanges";

import { createEditContext } from "../editContext";
import { learnFromDoneItems } from "../history/historyThunks";
import {
  type ItemReference,
  selectItems,
  selectList,
  selectStoredList,
} from "../lists/listSelectors";
import { listRemoved } from "../lists/listsSlice";
import {
  commitListChanges,
  createList,
  LIST_DELETED_MESSAGE,
  transformList,
} from "../lists/listThunks";
import type { AppThunk } from "../reduxStore";
import { selectStoreIndex } from "../stores/storeSelectors";
import { showUndoToast, toastQueued } from "../toast/toastSlice";
import { selectDuplicatePair } from "./sharingSelectors";
import { selectUserId } from "./sharingSlice";

/** Hides a participant's list at once. Its next sync uploads the outbox, leaves and removes it. */
export function leaveList(listId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(learnFromDoneItems());
    if (selectStoredList(getState(), listId)?.isShared)
      dispatch(transformList(listId, (list) => ({ ...list, isLeaving: true })));
    else dispatch(listRemoved(listId));
  };
}

/** Copies the open items of `listId`, with the list stores that they use, into a new private list. */
export function copyOpenItems(listId: string): AppThunk<Result<ListHeader>> {
  return (dispatch, getState) => {
    const source = selectList(getState(), listId);
    if (!source) return createFailure(LIST_DELETED_MESSAGE);
    const header = dispatch(createList(source.header));
    if (!header.ok) return header;

    const copyId = header.value.id;
    const context = dispatch(createEditContext());
    const items = selectItems(getState(), listId)
      .filter((item) => !item.checked)
      .map((item) => createItem(copyId, getItemFields(item), context));
    const listStores = Object.values(source.listStores.records)
      .filter(({ id }) => items.some((item) => item.storeId === id))
      .map((listStore) => ({ ...listStore, listId: copyId }));
    dispatch(commitListChanges(copyId, { items, listStores }));
    return header;
  };
}

export function announcePartnerAdditions(
  previous: ShoppingList,
  current: ShoppingList,
): AppThunk {
  return (dispatch, getState) => {
    // Only a fetch moves the cursor. The first fetch returns the existing items, not additions.
    if (previous.cursor === null || previous.cursor === current.cursor) return;
    const items = findPartnerItems(
      previous,
      current,
      selectUserId(getState()),
    ).filter((item) => !item.checked && !(item.id in previous.items.records));
    if (items.length > 0)
      dispatch(
        toastQueued({ message: describeItemChange(current, "added", items) }),
      );
  };
}

export function retryRefusedChanges(listId: string): AppThunk {
  return transformList(listId, clearRefusals);
}

export function mergeDuplicatePair(reference: ItemReference): AppThunk {
  return (dispatch, getState) => {
    const pair = selectDuplicatePair(getState(), reference);
    if (!pair) return;

    const { listId } = reference;
    const { original, duplicate } = pair;
    const context = dispatch(createEditContext());
    const storeIndex = selectStoreIndex(getState(), listId);
    const item = mergeDuplicate(original, duplicate, storeIndex, context);
    if (!item) return;

    const tombstone = createTombstone(duplicate.id, context);
    dispatch(commitListChanges(listId, { items: [item, tombstone] }));
    dispatch(
      showUndoToast(`${item.name} merged`, {
        type: "sequence",
        commands: [
          { type: "restoreItems", listId, items: [duplicate] },
          {
            type: "updateItem",
            listId,
            item,
            fields: pickChangedFields(item, getItemFields(original)),
          },
        ],
      }),
    );
  };
}
