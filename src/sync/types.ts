import type { Services } from "@services/types";
import type { AppDispatch, RootState } from "@state/reduxStore";
import type { StorageWriter } from "@storage/storageWriter";

export type SyncDependencies = {
  dispatch: AppDispatch;
  getState: () => RootState;
  services: Services;
  storage: Pick<StorageWriter, "waitUntilSaved" | "isReadOnly">;
  /** Aborted when the runtime stops. */
  signal: AbortSignal;
};
