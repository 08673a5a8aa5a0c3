import { randomUUID } from "expo-crypto";

import { accountLinked } from "@state/iCloud/iCloudSlice";

import type { SyncDependencies } from "../types";
import { getMarkerKey, MARKER_KEY_PREFIX } from "./keys";

export type AccountGuard = {
  /** Resolves to undefined when the device's data belongs to another iCloud account. */
  readLinkedValues: () => Promise<Record<string, string> | undefined>;
  /** While `isAllowed`, a read links the device to whichever account is signed in. */
  setLinkingAllowed: (isAllowed: boolean) => void;
};

/**
 * Recognises the iCloud account by a marker key that is never removed. The
 * library exposes no account id, and a change made while the app is not
 * running can be reported before the app listens.
 */
export function createAccountGuard({
  dispatch,
  getState,
  services: { syncStore },
}: SyncDependencies): AccountGuard {
  // It stays true after linking, because iCloud's first download can discard the new marker.
  let isLinkingAllowed = false;

  async function createMarker(): Promise<string> {
    const markerKey = getMarkerKey(randomUUID());
    await syncStore.writeValue(markerKey, "");
    return markerKey;
  }

  return {
    async readLinkedValues() {
      const values = await syncStore.readValues();
      const { markerKey } = getState().iCloud.link;
      if (markerKey === null) isLinkingAllowed = true;
      else if (markerKey in values) return values;
      if (!isLinkingAllowed) return undefined;

      const existingKey = Object.keys(values).find((key) =>
        key.startsWith(MARKER_KEY_PREFIX),
      );
      dispatch(accountLinked(existingKey ?? (await createMarker())));
      return values;
    },
    setLinkingAllowed(isAllowed) {
      isLinkingAllowed = isAllowed;
    },
  };
}
