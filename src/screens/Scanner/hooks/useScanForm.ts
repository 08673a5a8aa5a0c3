import { useState } from "react";

import {
  type StoreSelection,
  useStoreSelection,
} from "@components/stores/useStoreSelection";
import type { Scan } from "@domain/barcodes/types";
import { isDuplicate } from "@domain/items/duplicates";
import type { Item } from "@domain/items/types";
import { getItemName } from "@domain/products/getItemName";
import { getFailureMessage } from "@domain/result";
import { normalizeText } from "@domain/text/normalizeText";
import { parseItemName } from "@domain/text/parseText";
import type { ProductLookup } from "@hooks/useProductLookup";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { addScannedItem } from "@state/items/addItemThunks";
import { selectItems } from "@state/lists/listSelectors";

import { type ScanTarget, useScanDefaults } from "./useScanDefaults";

export type ScanForm = {
  name: string;
  nameError: string | undefined;
  /** Why the list refused the item. */
  addError: string | undefined;
  isNameVisible: boolean;
  /** False when the barcode can stand in for a blank name. */
  isNameRequired: boolean;
  /** True when no lookup will supply a name, and the user has not given one before. */
  isNameNeeded: boolean;
  isRejected: boolean;
  isAlreadyOnList: boolean;
  hasTypedText: boolean;
  saveAttemptCount: number;
  storeSelection: StoreSelection;
  setName: (name: string) => void;
  toggleRejection: () => void;
  /** Returns the added item, or undefined when it shows an error instead. */
  submitItem: () => Item | undefined;
};

export function useScanForm(
  { barcode, digits }: Scan,
  { lookupState, details }: ProductLookup,
  target: ScanTarget,
): ScanForm {
  const dispatch = useAppDispatch();
  const items = useAppSelector((state) => selectItems(state, target.listId));
  const defaults = useScanDefaults(barcode, target);
  const storeSelection = useStoreSelection(target.listId, defaults.storeId);
  const [isRejected, setIsRejected] = useState(defaults.isRejected);
  const [typedName, setTypedName] = useState<string>();
  const [saveAttemptCount, setSaveAttemptCount] = useState(0);
  const [addError, setAddError] = useState<string>();

  const productName = details?.name ? getItemName(details.name) : undefined;
  const customName = defaults.name === productName ? undefined : defaults.name;
  const knownName = isRejected ? customName : (customName ?? productName);
  const name =
    typedName ?? knownName ?? (lookupState === "notFound" ? digits : "");

  const isNameRequired = isRejected || lookupState === "found";
  const itemName = isNameRequired ? name : normalizeText(name) || digits;
  const nameError = getFailureMessage(parseItemName(itemName));

  function toggleRejection(): void {
    setIsRejected(!isRejected);
    if (typedName === "") setTypedName(undefined);
  }

  function submitItem(): Item | undefined {
    setSaveAttemptCount(saveAttemptCount + 1);
    if (nameError) return undefined;
    const store = storeSelection.confirmSelection();
    if (!store.ok) return undefined;

    const storeId = store.value?.id ?? null;
    const item = dispatch(
      addScannedItem(target.listId, {
        name: itemName,
        storeId,
        barcode,
        isRejected,
      }),
    );
    setAddError(getFailureMessage(item));
    return item.ok ? item.value : undefined;
  }

  const isNamedByLookup =
    lookupState === "loading" || (productName !== undefined && !customName);
  return {
    name,
    nameError: saveAttemptCount > 0 ? nameError : undefined,
    addError,
    isNameVisible: isRejected || typedName !== undefined || !isNamedByLookup,
    isNameRequired,
    isNameNeeded: !knownName && (isNameRequired || lookupState === "notFound"),
    isRejected,
    isAlreadyOnList: items.some(
      (item) => !item.checked && isDuplicate(item, { name: itemName, barcode }),
    ),
    hasTypedText: Boolean(typedName || storeSelection.newStoreName),
    saveAttemptCount,
    storeSelection,
    setName: setTypedName,
    toggleRejection,
    submitItem,
  };
}
