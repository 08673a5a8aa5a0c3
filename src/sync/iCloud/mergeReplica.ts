import { millisecondsInDay } from "date-fns/constants";

import type { ListContent } from "@domain/iCloud/types";
import { mergeReplicaContent } from "@state/iCloud/replicaThunks";
import { getListKey } from "@storage/keys";
import { decodeReplica } from "@storage/replicaCodec";

import type { SyncDependencies } from "../types";

const MAX_IDLE_DURATION_MS = 90 * millisecondsInDay;

/** What later syncs need of a replica, so that they need not decode `text` again. */
export type ReplicaSummary = {
  key: string;
  text: string;
  /** Set for this device's own replica, which is published again only when its content differs. */
  contentJson?: string;
  hasNewerSchema?: boolean;
  hasSharedLists?: boolean;
  /** The lists that were not merged, because their stored values are unreadable. */
  skippedLists?: ListContent[];
  /** Whether it is idle, and all of its content has been merged. */
  isRemovable?: boolean;
};

/** Merges the replica that `text` encodes. An unreadable one changes nothing. */
export function mergeReplica(
  { dispatch, storage }: SyncDependencies,
  key: string,
  text: string,
  isOwnReplica: boolean,
): ReplicaSummary {
  const decoded = decodeReplica(text);
  if (decoded.status !== "valid")
    return { key, text, hasNewerSchema: decoded.status === "newerSchema" };

  const { content, publishedAt } = decoded.value;
  // A list whose stored value is unreadable is not merged: edits to it could not be saved.
  const lists = content.lists.filter(
    ({ header }) => !storage.isReadOnly(getListKey(header.id)),
  );
  const skippedLists = content.lists.filter((list) => !lists.includes(list));
  dispatch(mergeReplicaContent({ ...content, lists }));
  return {
    key,
    text,
    contentJson: isOwnReplica ? JSON.stringify(content) : undefined,
    hasSharedLists: content.hasSharedLists,
    skippedLists,
    isRemovable:
      skippedLists.length === 0 &&
      Date.now() - publishedAt > MAX_IDLE_DURATION_MS,
  };
}
