import { type ItemUse, recordItemUse } from "@domain/history/history";

import { createEditContext } from "../editContext";
import type { AppThunk } from "../reduxStore";
import { historyChanged } from "./historySlice";

export function addToHistory(use: ItemUse): AppThunk {
  return (dispatch, getState) => {
    const context = dispatch(createEditContext());
    dispatch(historyChanged(recordItemUse(getState().history, use, context)));
  };
}
