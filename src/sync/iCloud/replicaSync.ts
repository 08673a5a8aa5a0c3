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

/** The time online that iCloud gets to download newer replicas. Before that, the cached copy of an active one can look idle. */
export const DOWNLOAD_TIMEOUT_MS = 10 * 60 * 1000;

type ReplicaSync = {
  /** Runs one sync. Its calls must not overlap. */
  syncReplicas: () => Promise<ICloudStatus>;
  /** Whether an idle replica still awaits its removal. */
  hasIdleReplica: () => boolean;
};

export function createReplicaSync(
  dependencies: SyncDependencies,
  { readLinkedValues }: AccountGuard,
): ReplicaSync {
  const { dispatch, getState } = dependencies;
  const { syncStore } = dependencies.services;
  const summariesByKey = new Map<string, ReplicaSummary>();
  const removedKeys = new Set<string>();
  let onlineSince: number | undefined;
  let idleKeys: string[] = [];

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
  async function removeIdleReplicas(): Promise<void> {
    for (const key of idleKeys) {
      if (removedKeys.has(key)) continue;
      await syncStore.removeValue(key);
      removedKeys.add(key);
    }
  }

  async function syncReplicas(): Promise<ICloudStatus> {
    onlineSince = selectIsOnline(getState())
      ? (onlineSince ?? Date.now())
      : undefined;
    const isCacheCurrent =
      onlineSince !== undefined &&
      Date.now() - onlineSince >= DOWNLOAD_TIMEOUT_MS;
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
    idleKeys = otherSummaries
      .filter(({ isRemovable }) => isRemovable)
      .map(({ key }) => key);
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
    } else if (isCacheCurrent) {
      // A write can be discarded after it resolves, so only a replica that was read back counts as published.
      await removeIdleReplicas();
    }

    return otherSummaries.some((summary) => summary.hasNewerSchema)
      ? "newerSchema"
      : "synced";
  }

  return {
    syncReplicas,
    hasIdleReplica: () => idleKeys.some((key) => !removedKeys.has(key)),
  };
}
