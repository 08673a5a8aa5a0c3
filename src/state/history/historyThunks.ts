import { type ItemUse, recordItemUses } from "@domain/history/history";
import {
  type HistorySnapshot,
  restoreHistorySnapshot,
} from "@domain/history/historySnapshot";
import type { History } from "@domain/history/types";
import type { EditContext } from "@domain/records/types";

import { createEditContext } from "../editContext";
import type { AppThunk } from "../reduxStore";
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
