import { MAX_ITEM_COUNT } from "@constants/limits";
import { LIST_FULL_MESSAGE } from "@domain/items/duplicates";

import { restoreHistory } from "../history/historyThunks";
import { commitDeletions, restoreItems } from "../items/deleteItemThunks";
import { updateItem } from "../items/editItemThunks";
import { selectItems } from "../lists/listSelectors";
import { itemTransferStarted } from "../lists/listsSlice";
import type { AppThunk, RootState } from "../reduxStore";
import { deleteStore } from "../stores/storeThunks";
import {
  listSteps,
  type ToastCommand,
  toastDismissed,
  toastShown,
  type ToastStep,
} from "./toastSlice";

function exceedsItemLimit(state: RootState, step: ToastStep): boolean {
  return (
    step.type === "restoreItems" &&
    step.items.length > 0 &&
    selectItems(state, step.listId).length + step.items.length > MAX_ITEM_COUNT
  );
}

function executeStep(step: ToastStep): AppThunk {
  return (dispatch) => {
    switch (step.type) {
      case "updateItem":
        dispatch(updateItem(step.item, step.fields));
        break;
      case "restoreItems":
        dispatch(restoreItems(step.listId, step.items));
        break;
      case "deleteItems":
        dispatch(commitDeletions(step.listId, step.items));
        break;
      case "deleteStores":
        for (const storeId of step.storeIds) dispatch(deleteStore(storeId));
        break;
      case "restoreHistory":
        dispatch(restoreHistory(step.snapshot));
        break;
    }
  };
}

/** Stops at items that do not fit their list, because a later step may delete their only other copy. */
export function runToastCommand(command: ToastCommand): AppThunk {
  return (dispatch, getState) => {
    dispatch(toastDismissed());
    // The steps may move an item back to its first list.
    dispatch(itemTransferStarted());
    const steps = listSteps(command);
    for (const [index, step] of steps.entries()) {
      if (exceedsItemLimit(getState(), step)) {
        dispatch(
          toastShown({
            message: LIST_FULL_MESSAGE,
            action: {
              label: "Try again",
              command: { type: "sequence", commands: steps.slice(index) },
            },
          }),
        );
        return;
      }
      dispatch(executeStep(step));
    }
  };
}
