import { findEntry } from "@domain/records/collection";
import type { AppDispatch, AppListeners, RootState } from "@state/reduxStore";
import {
  storageLoaded,
  writeFailureChanged,
} from "@state/storageStatus/storageStatusSlice";
import {
  getListKey,
  HISTORY_KEY,
  SETTINGS_KEY,
  STORES_KEY,
} from "@storage/keys";
import { loadStoredData } from "@storage/loadStoredData";
import {
  createStorageWriter,
  type StorageWriter,
} from "@storage/storageWriter";

function saveChangedValues(
  writer: StorageWriter,
  previous: RootState,
  current: RootState,
): void {
  if (current.lists !== previous.lists) {
    const { records, tombstones } = current.lists;
    const listIds = Object.keys({
      ...previous.lists.records,
      ...records,
      ...tombstones,
    });
    for (const listId of listIds) {
      const entry = findEntry(current.lists, listId);
      if (entry !== findEntry(previous.lists, listId))
        writer.writeValue(getListKey(listId), entry);
    }
  }
  if (current.stores !== previous.stores)
    writer.writeValue(STORES_KEY, current.stores);
  if (current.history !== previous.history)
    writer.writeValue(HISTORY_KEY, current.history);
  if (current.settings !== previous.settings)
    writer.writeValue(SETTINGS_KEY, current.settings);
}

/** Loads the stored data into the Redux store, then saves every later change. */
export async function startPersistence(
  dispatch: AppDispatch,
  listeners: AppListeners,
): Promise<StorageWriter> {
  const storedData = await loadStoredData();
  const writer = createStorageWriter({
    readOnlyKeys: storedData.readFailures
      .filter((failure) => failure.reason !== "corrupt")
      .map((failure) => failure.key),
    onFailureChange: (hasFailedWrite) =>
      dispatch(writeFailureChanged(hasFailedWrite)),
  });

  listeners.startListening({
    predicate: (action) => !storageLoaded.match(action),
    effect: (_, { getOriginalState, getState }) =>
      saveChangedValues(writer, getOriginalState(), getState()),
  });
  dispatch(storageLoaded(storedData));
  return writer;
}
