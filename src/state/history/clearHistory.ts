import { createClearedHistory } from "@domain/history/createClearedHistory";

import type { AppThunk } from "../reduxStore";
import { historyChanged } from "./historySlice";

export function clearHistory(): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      historyChanged(createClearedHistory(getState().history, Date.now())),
    );
  };
}
