import { recordPurchases } from "@domain/history/purchases";
import type { ShoppingList } from "@domain/lists/types";
import { getNextSortIndex } from "@domain/records/sortOrder";
import {
  clearSharingState,
  createListReplica,
} from "@domain/sharing/membership";
import { mergeChangesPage } from "@domain/sharing/mergeChangesPage";
import {
  describeItemChange,
  findMergeTarget,
  findOverriddenItems,
  findPartnerItems,
  getPartnerItemUse,
  inferMissedCheckOffs,
} from "@domain/sharing/remoteChanges";
import type { ChangesPage, Role, SharedHeader } from "@domain/sharing/types";

import { createEditContext } from "../editContext";
import {
  addToHistory,
  learnFromItems,
  transformHistory,
} from "../history/historyThunks";
import { selectSortedLists, selectStoredList } from "../lists/listSelectors";
import { listRemoved } from "../lists/listsSlice";
import { saveList, transformList } from "../lists/listThunks";
import type { AppThunk } from "../reduxStore";
import { selectStoreIndex } from "../stores/storeSelectors";
import {
  createAddAgainToast,
  createCheckOffToast,
  toastQueued,
} from "../toast/toastSlice";
import { selectUserId } from "./sharingSlice";

/** Returns this device's copy of the list, or a new empty one. Returns undefined for a deleted list. */
function resolveList(header: SharedHeader): AppThunk<ShoppingList | undefined> {
  return (dispatch, getState) => {
    if (header.id in getState().lists.tombstones) return undefined;
    const headers = selectSortedLists(getState()).map((list) => list.header);
    return (
      selectStoredList(getState(), header.id) ??
      createListReplica(
        header,
        getNextSortIndex(headers),
        dispatch(createEditContext()),
      )
    );
  };
}

function addPartnerItemsToHistory(
  previous: ShoppingList,
  current: ShoppingList,
): AppThunk {
  return (dispatch, getState) => {
    const storeIndex = selectStoreIndex(getState(), current.header.id);
    const items = findPartnerItems(previous, current, selectUserId(getState()));
    dispatch(
      addToHistory(
        ...items.map((item) =>
          getPartnerItemUse(item, previous.items.records[item.id], storeIndex),
        ),
      ),
    );
  };
}

/** Records the purchases among the items that were deleted on another device. */
function learnFromClearedItems(
  previous: ShoppingList,
  current: ShoppingList,
): AppThunk {
  return (dispatch) => {
    const hasDeletedItem = Object.keys(previous.items.records).some(
      (id) => id in current.items.tombstones,
    );
    if (!hasDeletedItem) return;

    const items = Object.values({
      ...previous.items.records,
      ...current.items.records,
    });
    dispatch(learnFromItems(items));
    dispatch(
      transformHistory((history, context) =>
        recordPurchases(
          history,
          inferMissedCheckOffs(previous, current),
          context,
        ),
      ),
    );
  };
}

function reportOverriddenItems(
  previous: ShoppingList,
  current: ShoppingList,
): AppThunk {
  return (dispatch) => {
    if (current.isLeaving) return;
    const overriddenItems = findOverriddenItems(previous, current);
    for (const doneItem of overriddenItems.filter((item) => item.checked)) {
      const target = findMergeTarget(previous, current, doneItem);
      if (target)
        dispatch(
          toastQueued(
            createCheckOffToast(
              `${describeItemChange(current, "merged", [doneItem])}, so it is open again`,
              target,
              doneItem.checkedAt,
            ),
          ),
        );
    }

    const items = overriddenItems.filter((item) => !item.checked);
    if (items.length === 0) return;
    const message = describeItemChange(current, "removed", items);
    dispatch(
      toastQueued(createAddAgainToast(message, current.header.id, items)),
    );
  };
}

export function applyChangesPage(page: ChangesPage): AppThunk {
  return (dispatch) => {
    const previous = dispatch(resolveList(page.header));
    if (!previous) return;

    const current = mergeChangesPage(
      previous,
      page,
      dispatch(createEditContext()),
    );
    dispatch(saveList(current));
    if (current.items === previous.items) return;
    dispatch(addPartnerItemsToHistory(previous, current));
    dispatch(learnFromClearedItems(previous, current));
    dispatch(reportOverriddenItems(previous, current));
  };
}

/** Applies the server's response to sharing or joining the list of `header`. */
export function applyMembership(header: SharedHeader, role: Role): AppThunk {
  return (dispatch) => {
    const list = dispatch(resolveList(header));
    if (list)
      dispatch(saveList({ ...list, isShared: true, role, isLeaving: false }));
  };
}

/** Applies the server's response that the user has no access to `listId`. */
export function applySharingEnd(listId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectStoredList(getState(), listId)?.isLeaving)
      dispatch(listRemoved(listId));
    else dispatch(transformList(listId, clearSharingState));
  };
}
