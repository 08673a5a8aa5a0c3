import { mergeHistory } from "@domain/history/mergeHistory";
import type { ListContent, ReplicaContent } from "@domain/iCloud/types";
import { createEmptyList } from "@domain/lists/list";
import { applyLocalChanges } from "@domain/lists/listChanges";
import {
  isExpiredTombstone,
  removeExpiredTombstones,
} from "@domain/lists/tombstoneExpiry";
import { listEntries } from "@domain/records/collection";

import { createNonce } from "../editContext";
import { historyChanged } from "../history/historySlice";
import {
  selectSortedLists,
  selectList,
  selectStoredList,
} from "../lists/listSelectors";
import { listDeleted } from "../lists/listsSlice";
import { saveList } from "../lists/listThunks";
import type { AppThunk, RootState } from "../reduxStore";
import { commitStoreChanges } from "../stores/storeThunks";

/** A deleted list stays deleted, and a joined list changes only through the server. */
function canMergeList(state: RootState, listId: string): boolean {
  return (
    !(listId in state.lists.tombstones) &&
    selectStoredList(state, listId)?.role !== "participant"
  );
}

/** The changes count as local: on a shared list they enter the outbox, since their device may not be signed in. */
function mergeListContent({
  header,
  items,
  listStores,
}: ListContent): AppThunk {
  return (dispatch, getState) => {
    const list = selectList(getState(), header.id) ?? createEmptyList(header);
    const now = Date.now();
    const changes = {
      header,
      // An expired tombstone still deletes its item, but is not copied otherwise.
      items: listEntries(items).filter(
        (entry) =>
          entry.id in list.items.records || !isExpiredTombstone(entry, now),
      ),
      listStores: listEntries(listStores),
    };
    dispatch(saveList(applyLocalChanges(list, changes, createNonce())));
  };
}

/** Whatever `content` lacks is kept: only a tombstone deletes. */
export function mergeReplicaContent(content: ReplicaContent): AppThunk {
  return (dispatch, getState) => {
    dispatch(commitStoreChanges(listEntries(content.stores)));
    for (const tombstone of content.listTombstones) {
      if (canMergeList(getState(), tombstone.id))
        dispatch(listDeleted(tombstone));
    }
    for (const list of content.lists) {
      if (canMergeList(getState(), list.header.id))
        dispatch(mergeListContent(list));
    }
    dispatch(historyChanged(mergeHistory(getState().history, content.history)));
  };
}

export function expireItemTombstones(): AppThunk {
  return (dispatch, getState) => {
    for (const list of selectSortedLists(getState()))
      dispatch(saveList(removeExpiredTombstones(list, Date.now())));
  };
}
