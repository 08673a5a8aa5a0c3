import { createSelector } from "@reduxjs/toolkit";

import {
  type DuplicatePair,
  findDuplicatePairs,
} from "@domain/items/findDuplicatePairs";
import { findParticipant } from "@domain/sharing/membership";

import { selectIsOnline } from "../connectivity/connectivitySlice";
import {
  type ItemReference,
  selectItems,
  selectList,
} from "../lists/listSelectors";
import type { RootState } from "../reduxStore";
import { selectIsSignedOut, selectUserId } from "./sharingSlice";

/** Also true on a weak signal, when the phone has a network but requests fail. */
export function selectIsDisconnected(state: RootState): boolean {
  return !selectIsOnline(state) || !state.sharing.isServerReachable;
}

/** Whether the current session has access to `listId`, as of the list's last fetch. */
export function selectIsMember(state: RootState, listId: string): boolean {
  const list = selectList(state, listId);
  if (!list || selectIsSignedOut(state)) return false;
  return findParticipant(list, selectUserId(state)) !== undefined;
}

const selectDuplicatePairs = createSelector([selectItems], findDuplicatePairs);

export function selectDuplicatePair(
  state: RootState,
  { id, listId }: ItemReference,
): DuplicatePair | undefined {
  return selectDuplicatePairs(state, listId).get(id);
}

export function selectIsItemRefused(
  state: RootState,
  { id, listId }: ItemReference,
): boolean {
  const outbox = selectList(state, listId)?.outbox ?? [];
  return outbox.some((entry) => entry.isRefused && entry.recordId === id);
}
