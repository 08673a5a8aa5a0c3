import { MAX_STORE_COUNT } from "@constants/limits";
import { renameRememberedStore } from "@domain/history/renameRememberedStore";
import { mergeIntoCollection } from "@domain/records/collection";
import { createRecord, editRecord } from "@domain/records/editRecord";
import { getNextSortIndex, planMove } from "@domain/records/sortOrder";
import { createTombstone } from "@domain/records/tombstone";
import type { Tombstone } from "@domain/records/types";
import { createFailure, createSuccess, type Result } from "@domain/result";
import { getNextColorIndex, parseUniqueStoreName } from "@domain/stores/store";
import type { Store } from "@domain/stores/types";

import { createEditContext } from "../editContext";
import { historyChanged } from "../history/historySlice";
import { transformList } from "../lists/listThunks";
import type { AppThunk } from "../reduxStore";
import { selectSameNamedStores, selectSortedStores } from "./storeSelectors";
import { storesChanged } from "./storesSlice";

type StoreInput = { name: string; colorIndex?: number };

/** Merges `entries` into the user's stores and into their copies on lists. */
export function commitStoreChanges(entries: (Store | Tombstone)[]): AppThunk {
  return (dispatch, getState) => {
    dispatch(storesChanged(mergeIntoCollection(getState().stores, entries)));
    for (const listId of Object.keys(getState().lists.records)) {
      dispatch(transformList(listId, (list) => list));
    }
  };
}

export function createStore(input: StoreInput): AppThunk<Result<Store>> {
  return (dispatch, getState) => {
    const stores = selectSortedStores(getState());
    const name = parseUniqueStoreName(input.name, stores);
    if (!name.ok) return name;
    if (stores.length >= MAX_STORE_COUNT) {
      return createFailure(
        `You can keep up to ${MAX_STORE_COUNT} stores. Delete one to make room.`,
      );
    }

    const fields = {
      name: name.value,
      colorIndex: input.colorIndex ?? getNextColorIndex(stores),
      sortIndex: getNextSortIndex(stores),
    };
    const store = createRecord(fields, dispatch(createEditContext()));
    dispatch(commitStoreChanges([store]));
    return createSuccess(store);
  };
}

export function updateStore(
  storeId: string,
  input: Partial<StoreInput>,
): AppThunk<Result<Store>> {
  return (dispatch, getState) => {
    const store = getState().stores.records[storeId];
    if (!store) return createFailure("This store has been deleted.");
    const otherStores = selectSortedStores(getState()).filter(
      (other) => other !== store,
    );
    const name =
      input.name === undefined
        ? createSuccess(store.name)
        : parseUniqueStoreName(input.name, otherStores);
    if (!name.ok) return name;

    const context = dispatch(createEditContext());
    const editStore = (original: Store): Store =>
      editRecord(original, { ...input, name: name.value }, context);
    const editedStore = editStore(store);
    dispatch(
      commitStoreChanges(
        selectSameNamedStores(getState(), storeId).map(editStore),
      ),
    );
    dispatch(
      historyChanged(
        renameRememberedStore(
          getState().history,
          store.name,
          editedStore.name,
          context,
        ),
      ),
    );
    return createSuccess(editedStore);
  };
}

export function moveStore(storeId: string, targetIndex: number): AppThunk {
  return (dispatch, getState) => {
    const context = dispatch(createEditContext());
    const movedStores = planMove(
      selectSortedStores(getState()),
      storeId,
      targetIndex,
    ).flatMap(({ record, sortIndex }) =>
      selectSameNamedStores(getState(), record.id).map((store) =>
        editRecord(store, { sortIndex }, context),
      ),
    );
    dispatch(commitStoreChanges(movedStores));
  };
}

/** Rewrites no item: a `storeId` that resolves to no store means "No store". */
export function deleteStore(storeId: string): AppThunk {
  return (dispatch, getState) => {
    const context = dispatch(createEditContext());
    dispatch(
      commitStoreChanges(
        selectSameNamedStores(getState(), storeId).map(({ id }) =>
          createTombstone(id, context),
        ),
      ),
    );
  };
}
