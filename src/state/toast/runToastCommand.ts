import { restoreItems } from "../items/deleteItemThunks";
import { updateItem } from "../items/editItemThunks";
import type { AppThunk } from "../reduxStore";
import { type ToastCommand, toastDismissed } from "./toastSlice";

export function runToastCommand(command: ToastCommand): AppThunk {
  return (dispatch) => {
    dispatch(toastDismissed());
    switch (command.type) {
      case "updateItem":
        dispatch(updateItem(command.item, command.fields));
        break;
      case "restoreItems":
        dispatch(restoreItems(command.listId, command.items));
        break;
      case "splitItem":
        dispatch(runToastCommand({ ...command, type: "updateItem" }));
        dispatch(runToastCommand({ ...command, type: "restoreItems" }));
        break;
    }
  };
}
