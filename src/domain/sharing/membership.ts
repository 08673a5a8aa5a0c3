import { createEmptyList, UNSHARED_STATE } from "../lists/list";
import { listPendingEntries } from "../lists/outbox";
import type { ListHeader, ShoppingList } from "../lists/types";
import { createRecord } from "../records/editRecord";
import type { EditContext, SyncedRecord } from "../records/types";
import type { Participant, SharedHeader } from "./types";

export function findParticipant(
  { participants }: { participants: Participant[] },
  userId: string,
): Participant | undefined {
  return participants.find((participant) => participant.userId === userId);
}

export function omitParticipant(
  list: ShoppingList,
  userId: string,
): ShoppingList {
  const participants = list.participants.filter(
    (participant) => participant.userId !== userId,
  );
  return { ...list, participants };
}

/** Returns `sharedHeader` with the `sortIndex` of `localHeader`. */
export function overlaySharedHeader(
  localHeader: SyncedRecord<{ sortIndex: number }>,
  sharedHeader: SharedHeader,
): ListHeader {
  return {
    ...localHeader,
    ...sharedHeader,
    fieldVersions: {
      ...localHeader.fieldVersions,
      ...sharedHeader.fieldVersions,
    },
  };
}

/** Creates this device's empty copy of a list that is on the server. */
export function createListReplica(
  sharedHeader: SharedHeader,
  sortIndex: number,
  context: EditContext,
): ShoppingList {
  return createEmptyList(
    overlaySharedHeader(createRecord({ sortIndex }, context), sharedHeader),
  );
}

/** Keeps every record: if the list is shared or joined again, the reset uploads them all. */
export function clearSharingState(list: ShoppingList): ShoppingList {
  return list.isShared ? { ...list, ...UNSHARED_STATE } : list;
}

/** Whether `list` is a participant's copy of a list to which they no longer have access. */
export function isAccessRevoked(list: ShoppingList): boolean {
  return list.role === "participant" && !list.isShared;
}

/** Whether the server has yet to learn of an edit to `list`, or that the user left it. */
export function hasUnsentChanges(list: ShoppingList): boolean {
  return list.isLeaving || listPendingEntries(list.outbox).length > 0;
}
