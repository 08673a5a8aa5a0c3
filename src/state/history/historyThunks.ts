import {
  forgetEntries,
  type ItemUse,
  recordItemUses,
} from "@domain/history/history";
import {
  createHistorySnapshot,
  type HistorySnapshot,
  restoreHistorySnapshot,
} from "@domain/history/historySnapshot";
import { recordTrips } from "@domain/history/purchases";
import type { History } from "@domain/history/types";
import type { Item } from "@domain/items/types";
import type { EditContext } from "@domain/records/types";
import { getNameKey } from "@domain/text/normalizeText";

import { createEditContext } from "../editContext";
import { selectItems, selectSortedLists } from "../lists/listSelectors";
import type { AppThunk } from "../reduxStore";
import { selectStoreIndex } from "../stores/storeSelectors";
import { showUndoToast } from "../toast/toastSlice";
import { historyChanged } from "./historySlice";

export function transformHistory(
  transform: (history: History, context: EditContext) => History,
): AppThunk {
  return (dispatch, getState) => {
    const history = transform(
      getState().history,
      dispatch(createEditContext()),
    );
    if (history !== getState().history) dispatch(historyChanged(history));
  };
}

export function addToHistory(...uses: ItemUse[]): AppThunk {
  return transformHistory((history, context) =>
    recordItemUses(history, uses, context),
  );
}

export function restoreHistory(snapshot: HistorySnapshot): AppThunk {
  return transformHistory((history, context) =>
    restoreHistorySnapshot(history, snapshot, context),
  );
}

export function forgetName(name: string): AppThunk {
  return (dispatch, getState) => {
    const snapshot = createHistorySnapshot(getState().history, [name]);
    dispatch(
      transformHistory((history, context) =>
        forgetEntries(history, [getNameKey(name)], context),
      ),
    );
    dispatch(
      showUndoToast(`${name} forgotten`, { type: "restoreHistory", snapshot }),
    );
  };
}

export function learnFromItems(items: Item[]): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      transformHistory((history, context) =>
        recordTrips(
          history,
          items,
          (listId) => selectStoreIndex(getState(), listId),
          context,
        ),
      ),
    );
  };
}

/**
 * Records the purchases and the walking order of all done items. Dispatch it before reading
 * either, and before deleting done items. A check-off itself writes no history, so one that is
 * undone leaves no trace.
 */
export function learnFromDoneItems(): AppThunk {
  return (dispatch, getState) => {
    const items = selectSortedLists(getState()).flatMap((list) =>
      selectItems(getState(), list.header.id),
    );
    dispatch(learnFromItems(items));
  };
}
