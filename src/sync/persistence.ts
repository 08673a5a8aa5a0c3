import { itemTransferStarted } from "@state/lists/listsSlice";
import type { AppDispatch, AppListeners, RootState } from "@state/reduxStore";
import {
  storageLoaded,
  writeFailureChanged,
} from "@state/storageStatus/storageStatusSlice";
import {
  getProductKey,
  HISTORY_KEY,
  ICLOUD_LINK_KEY,
  REJECTED_BARCODES_KEY,
  SETTINGS_KEY,
  STORES_KEY,
} from "@storage/keys";
import type { StoredProducts } from "@storage/loadProducts";
import { loadStoredData } from "@storage/loadStoredData";
import {
  createStorageWriter,
  type StorageWriter,
} from "@storage/storageWriter";

import { createListSaver, type ListSaver } from "./listSaver";

/** Each product has its own key, because Android limits one value to about 2 MB. */
function saveChangedProducts(
  writer: StorageWriter,
  previous: StoredProducts,
  current: StoredProducts,
): void {
  for (const barcode of Object.keys({
    ...previous.records,
    ...current.records,
  })) {
    if (current.records[barcode] !== previous.records[barcode])
      writer.writeValue(getProductKey(barcode), current.records[barcode]);
  }
  if (current.rejectedBarcodes !== previous.rejectedBarcodes)
    writer.writeValue(REJECTED_BARCODES_KEY, current.rejectedBarcodes);
}

function saveChangedValues(
  writer: StorageWriter,
  saveChangedLists: ListSaver["saveChangedLists"],
  previous: RootState,
  current: RootState,
): void {
  if (current.lists !== previous.lists)
    saveChangedLists(previous.lists, current.lists);
  if (current.stores !== previous.stores)
    writer.writeValue(STORES_KEY, current.stores);
  if (current.history !== previous.history)
    writer.writeValue(HISTORY_KEY, current.history);
  if (current.settings !== previous.settings)
    writer.writeValue(SETTINGS_KEY, current.settings);
  if (current.iCloud.link !== previous.iCloud.link)
    writer.writeValue(ICLOUD_LINK_KEY, current.iCloud.link);
  if (current.products !== previous.products)
    saveChangedProducts(writer, previous.products, current.products);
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

  const { saveChangedLists, startTransfer } = createListSaver(writer);
  listeners.startListening({
    actionCreator: itemTransferStarted,
    effect: startTransfer,
  });
  listeners.startListening({
    predicate: (action) => !storageLoaded.match(action),
    effect: (_, { getOriginalState, getState }) =>
      saveChangedValues(
        writer,
        saveChangedLists,
        getOriginalState(),
        getState(),
      ),
  });
  dispatch(storageLoaded(storedData));
  return writer;
}
