import { restoreHistory } from "../history/historyThunks";
import { commitDeletions, restoreItems } from "../items/deleteItemThunks";
import { updateItem } from "../items/editItemThunks";
import type { AppThunk } from "../reduxStore";
import { deleteStore } from "../stores/storeThunks";
import { type ToastCommand, toastDismissed } from "./toastSlice";

function executeCommand(command: ToastCommand): AppThunk {
  return (dispatch) => {
    switch (command.type) {
      case "updateItem":
        dispatch(updateItem(command.item, command.fields));
        break;
      case "restoreItems":
        dispatch(restoreItems(command.listId, command.items));
        break;
      case "deleteItems":
        dispatch(commitDeletions(command.listId, command.items));
        break;
      case "deleteStores":
        for (const storeId of command.storeIds) dispatch(deleteStore(storeId));
        break;
      case "restoreHistory":
        dispatch(restoreHistory(command.snapshot));
        break;
      case "sequence":
        for (const step of command.commands) dispatch(executeCommand(step));
        break;
    }
  };
}

export function runToastCommand(command: ToastCommand): AppThunk {
  return (dispatch) => {
    dispatch(toastDismissed());
    dispatch(executeCommand(command));
  };
}
