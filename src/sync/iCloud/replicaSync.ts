import { selectIsOnline } from "@state/connectivity/connectivitySlice";
import { selectReplicaContent } from "@state/iCloud/iCloudSelectors";
import {
  type ICloudStatus,
  remoteSharingChanged,
} from "@state/iCloud/iCloudSlice";
import { encodeReplica } from "@storage/replicaCodec";

import type { SyncDependencies } from "../types";
import type { AccountGuard } from "./accountGuard";
import { getReplicaKey, REPLICA_KEY_PREFIX } from "./keys";
import { mergeReplica, type ReplicaSummary } from "./mergeReplica";

/** Returns the function that runs one sync. Its calls must not overlap. */
export function createReplicaSync(
  dependencies: SyncDependencies,
  { readLinkedValues }: AccountGuard,
): () => Promise<ICloudStatus> {
  const { dispatch, getState } = dependencies;
  const { syncStore } = dependencies.services;
  const summariesByKey = new Map<string, ReplicaSummary>();
  const removedKeys = new Set<string>();

  function mergeIfChanged(
    key: string,
    text: string,
    isOwnReplica: boolean,
  ): ReplicaSummary {
    const previous = summariesByKey.get(key);
    const summary =
      previous?.text === text
        ? previous
        : mergeReplica(dependencies, key, text, isOwnReplica);
    summariesByKey.set(key, summary);
    return summary;
  }

  /** Removes each key at most once, so that a wrong clock cannot cause a loop of removing and publishing. */
  async function removeIdleReplicas(
    summaries: ReplicaSummary[],
  ): Promise<void> {
    for (const { key, isRemovable } of summaries) {
      if (!isRemovable || removedKeys.has(key)) continue;
      await syncStore.removeValue(key);
      removedKeys.add(key);
    }
  }

  return async function syncReplicas() {
    const accountStatus = await syncStore.getAccountStatus();
    if (accountStatus !== "signedIn") return accountStatus;
    const ownKey = getReplicaKey(await syncStore.getInstallationId());
    const values = await readLinkedValues();
    if (!values) return "accountChanged";

    // This includes `ownKey`: the installation id outlives a reinstall, and the device's data does not.
    const summaries = Object.entries(values)
      .filter(([key]) => key.startsWith(REPLICA_KEY_PREFIX))
      .map(([key, text]) => mergeIfChanged(key, text, key === ownKey));
    const ownSummary = summaries.find(({ key }) => key === ownKey);
    const otherSummaries = summaries.filter(({ key }) => key !== ownKey);
    dispatch(
      remoteSharingChanged(
        otherSummaries.some((summary) => summary.hasSharedLists),
      ),
    );
    if (ownSummary?.hasNewerSchema) return "newerSchema";

    const localContent = selectReplicaContent(getState());
    // The replica may hold the only readable copy of a skipped list.
    const skippedLists = ownSummary?.skippedLists ?? [];
    const content = {
      ...localContent,
      lists: [...localContent.lists, ...skippedLists],
    };
    const contentJson = JSON.stringify(content);
    if (contentJson !== ownSummary?.contentJson) {
      const text = await encodeReplica({ publishedAt: Date.now(), content });
      // The app can be suspended during the encoding, and resume under another account.
      if (!(await readLinkedValues())) return "accountChanged";
      await syncStore.writeValue(ownKey, text);
      summariesByKey.set(ownKey, {
        key: ownKey,
        text,
        contentJson,
        skippedLists,
      });
    } else if (selectIsOnline(getState())) {
      // A write can be discarded after it resolves, so only a replica that was read back counts
      // as published. Offline, the cached copy of an active replica can look idle.
      await removeIdleReplicas(otherSummaries);
    }

    return otherSummaries.some((summary) => summary.hasNewerSchema)
      ? "newerSchema"
      : "synced";
  };
}
