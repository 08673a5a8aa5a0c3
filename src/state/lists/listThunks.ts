import { MAX_LIST_COUNT } from "@constants/limits";
import { createEmptyList } from "@domain/lists/list";
import { applyLocalChanges } from "@domain/lists/listChanges";
import type {
  ListChanges,
  ListHeader,
  ShoppingList,
} from "@domain/lists/types";
import { createRecord, editRecord } from "@domain/records/editRecord";
import { getNextSortIndex } from "@domain/records/sortOrder";
import { createTombstone } from "@domain/records/tombstone";
import { createFailure, createSuccess, type Result } from "@domain/result";
import { copyStoresIntoList } from "@domain/stores/copyStoresIntoList";
import { parseListName } from "@domain/text/parseText";

import { createEditContext, createNonce } from "../editContext";
import { learnFromDoneItems } from "../history/historyThunks";
import type { AppThunk } from "../reduxStore";
import {
  selectList,
  selectSortedLists,
  selectStoredList,
} from "./listSelectors";
import { listChanged, listDeleted } from "./listsSlice";

type ListInput = { name: string; icon: string };

export const LIST_DELETED_MESSAGE = "This list has been deleted.";
export const LIST_LIMIT_MESSAGE = `You can keep up to ${MAX_LIST_COUNT} lists. Delete one to make room.`;

/** The one path by which a list changes. It keeps the list's store copies current. */
export function saveList(list: ShoppingList): AppThunk {
  return (dispatch, getState) => {
    const nextList = copyStoresIntoList(list, getState().stores, createNonce());
    if (nextList !== selectStoredList(getState(), list.header.id))
      dispatch(listChanged(nextList));
  };
}

export function transformList(
  listId: string,
  transform: (list: ShoppingList) => ShoppingList,
): AppThunk {
  return (dispatch, getState) => {
    const list = selectStoredList(getState(), listId);
    if (list) dispatch(saveList(transform(list)));
  };
}

export function commitListChanges(
  listId: string,
  changes: ListChanges,
): AppThunk {
  return transformList(listId, (list) =>
    applyLocalChanges(list, changes, createNonce()),
  );
}

export function createList(input: ListInput): AppThunk<Result<ListHeader>> {
  return (dispatch, getState) => {
    const name = parseListName(input.name);
    if (!name.ok) return name;
    const headers = selectSortedLists(getState()).map((list) => list.header);
    if (headers.length >= MAX_LIST_COUNT)
      return createFailure(LIST_LIMIT_MESSAGE);

    const fields = {
      name: name.value,
      icon: input.icon,
      sortIndex: getNextSortIndex(headers),
    };
    const header = createRecord(fields, dispatch(createEditContext()));
    dispatch(saveList(createEmptyList(header)));
    return createSuccess(header);
  };
}

export function updateList(
  listId: string,
  input: Partial<ListInput>,
): AppThunk<Result<ListHeader>> {
  return (dispatch, getState) => {
    const list = selectList(getState(), listId);
    if (!list) return createFailure(LIST_DELETED_MESSAGE);
    const name = parseListName(input.name ?? list.header.name);
    if (!name.ok) return name;

    const header = editRecord(
      list.header,
      { ...input, name: name.value },
      dispatch(createEditContext()),
    );
    dispatch(commitListChanges(listId, { header }));
    return createSuccess(header);
  };
}

export function deleteList(listId: string): AppThunk {
  return (dispatch) => {
    dispatch(learnFromDoneItems());
    dispatch(
      listDeleted(createTombstone(listId, dispatch(createEditContext()))),
    );
  };
}
