import type { ICloudPrompt, ReplicaContent } from "@domain/iCloud/types";

import { selectIsOnline } from "../connectivity/connectivitySlice";
import { selectSortedLists } from "../lists/listSelectors";
import type { RootState } from "../reduxStore";
import { selectIsSignedOut } from "../sharing/sharingSlice";
import type { ICloudStatus } from "./iCloudSlice";

const MAX_REPLICA_HISTORY_ENTRY_COUNT = 1000;

export type DisplayedICloudStatus = ICloudStatus | "offline";

/** Offline, a sync succeeds on the device's cache without reaching iCloud. */
export function selectICloudStatus(state: RootState): DisplayedICloudStatus {
  const { status } = state.iCloud;
  const isActive = status === "syncing" || status === "synced";
  return isActive && !selectIsOnline(state) ? "offline" : status;
}

function selectHasSharedLists(state: RootState): boolean {
  return selectSortedLists(state).some((list) => list.isShared);
}

/** A signed-out device that has shared lists of its own offers "Sign in again" instead. */
export function selectICloudPrompt(state: RootState): ICloudPrompt | undefined {
  const { status, hasRemoteSharedLists } = state.iCloud;
  if (status === "accountChanged") return "accountChange";
  const canOfferSignIn =
    hasRemoteSharedLists &&
    status !== "signedOut" &&
    selectIsSignedOut(state) &&
    !selectHasSharedLists(state);
  return canOfferSignIn ? "signIn" : undefined;
}

export function selectReplicaContent(state: RootState): ReplicaContent {
  const { lists, stores, history } = state;
  return {
    lists: selectSortedLists(state)
      .filter((list) => list.role === "owner")
      .map(({ header, items, listStores }) => ({ header, items, listStores })),
    listTombstones: Object.values(lists.tombstones),
    stores,
    history: {
      ...history,
      entries: history.entries.slice(0, MAX_REPLICA_HISTORY_ENTRY_COUNT),
    },
    hasSharedLists: selectHasSharedLists(state) && !selectIsSignedOut(state),
  };
}
