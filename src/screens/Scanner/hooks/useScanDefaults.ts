import { isNamedByBarcode } from "@domain/barcodes/parseBarcode";
import { findHistoryEntryByBarcode } from "@domain/history/history";
import { findStoreByName } from "@domain/stores/store";
import { useAppSelector } from "@state/hooks";
import { selectItems } from "@state/lists/listSelectors";
import { selectIsProductRejected } from "@state/products/productSelectors";
import { selectStoreIndex } from "@state/stores/storeSelectors";

export type ScanTarget = {
  listId: string;
  /** The store of the previous scan or of the add bar. Null is "No store"; undefined means that there is neither. */
  lastStoreId: string | null | undefined;
};

type ScanDefaults = {
  name: string | undefined;
  storeId: string | null;
  isRejected: boolean;
};

/** Returns what the user last chose for `barcode`. A new barcode gets the store that was used last. */
export function useScanDefaults(
  barcode: string,
  { listId, lastStoreId }: ScanTarget,
): ScanDefaults {
  const history = useAppSelector((state) => state.history);
  const items = useAppSelector((state) => selectItems(state, listId));
  const { stores } = useAppSelector((state) => selectStoreIndex(state, listId));
  const isRejected = useAppSelector((state) =>
    selectIsProductRejected(state, barcode),
  );

  const openItem = items.find(
    (item) => !item.checked && item.barcode === barcode,
  );
  const entry = findHistoryEntryByBarcode(history, barcode);
  const findStoreId = (storeName: string | null = null): string | null =>
    findStoreByName(stores, storeName)?.id ?? null;
  const fallbackStoreId =
    lastStoreId === undefined
      ? findStoreId(history.entries[0]?.lastStoreName)
      : lastStoreId;
  return {
    name:
      openItem && !isNamedByBarcode(openItem)
        ? openItem.name
        : entry?.displayName,
    storeId:
      openItem?.storeId ?? findStoreId(entry?.lastStoreName) ?? fallbackStoreId,
    isRejected,
  };
}
