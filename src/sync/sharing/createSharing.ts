import type { AppListeners } from "@state/reduxStore";
import { selectIsSignedOut } from "@state/sharing/sharingSlice";

import { type AccountCommands, createAccountCommands } from "./accountCommands";
import { createOwnerCommands, type OwnerCommands } from "./ownerCommands";
import {
  createParticipantCommands,
  type ParticipantCommands,
} from "./participantCommands";
import { createSessionClient } from "./sessionClient";
import { createSyncScheduler } from "./syncScheduler";
import { watchConnectionConditions, watchLocalChanges } from "./syncTriggers";
import type { SyncDependencies } from "../types";

/** The user-initiated server operations. No command rejects: a failure carries its message. */
export type SharingCommands = AccountCommands &
  OwnerCommands &
  ParticipantCommands;

type Sharing = {
  commands: SharingCommands;
  /** Never rejects: after a failure, the next request reads the credentials again. */
  loadSession: () => Promise<void>;
  /** Call it once the lists are loaded. Returns the function that stops it. */
  startSync: (listeners: AppListeners) => () => void;
  /** Resolves to false when a later attempt could sync more. */
  syncAllLists: () => Promise<boolean>;
};

export function createSharing(dependencies: SyncDependencies): Sharing {
  const client = createSessionClient(dependencies);
  const context = { ...dependencies, client };
  const scheduler = createSyncScheduler(context);
  const accountCommands = createAccountCommands(context, scheduler);
  return {
    commands: {
      ...accountCommands,
      ...createOwnerCommands(context, scheduler),
      ...createParticipantCommands(context, scheduler, accountCommands),
    },
    loadSession: () =>
      client
        .loadSession()
        .catch((error) =>
          console.warn("Reading the credentials failed", error),
        ),
    startSync(listeners) {
      watchLocalChanges(listeners, scheduler);
      const stopWatching = watchConnectionConditions(
        listeners,
        context,
        scheduler,
      );
      return () => {
        stopWatching();
        scheduler.cancelRetries();
      };
    },
    syncAllLists: async () =>
      selectIsSignedOut(dependencies.getState()) || scheduler.syncAllLists(),
  };
}
