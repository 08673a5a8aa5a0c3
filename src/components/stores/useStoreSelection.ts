import { useState } from "react";

import { createSuccess, type Result } from "@domain/result";
import { findStoreById } from "@domain/stores/storeIndex";
import type { Store } from "@domain/stores/types";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { selectStoreIndex } from "@state/stores/storeSelectors";
import { createStore } from "@state/stores/storeThunks";

export type StoreSelection = {
  stores: Store[];
  /** Undefined means "No store". */
  selectedStore: Store | undefined;
  selectStore: (store: Store | undefined) => void;
  /** The text of the "New store…" field, or null while that field is closed. */
  newStoreName: string | null;
  newStoreError: string | undefined;
  setNewStoreName: (name: string | null) => void;
  /** Creates and selects a store called `newStoreName`. */
  submitNewStore: () => Result<Store>;
  /** Returns the store to save, first submitting a name left in the "New store…" field. */
  confirmSelection: () => Result<Store | undefined>;
};

/** The state of a store picker for list `listId`. */
export function useStoreSelection(
  listId: string,
  initialStoreId: string | null,
): StoreSelection {
  const dispatch = useAppDispatch();
  const storeIndex = useAppSelector((state) => selectStoreIndex(state, listId));
  const [storeId, setStoreId] = useState(initialStoreId);
  const [newStore, setNewStore] = useState<{
    name: string;
    error?: string;
  } | null>(null);
  const selectedStore = findStoreById(storeIndex, storeId);

  function submitNewStore(): Result<Store> {
    const name = newStore?.name ?? "";
    const result = dispatch(createStore({ name }));
    if (result.ok) setStoreId(result.value.id);
    setNewStore(result.ok ? null : { name, error: result.message });
    return result;
  }

  return {
    stores: storeIndex.stores,
    selectedStore,
    selectStore: (store) => setStoreId(store?.id ?? null),
    newStoreName: newStore?.name ?? null,
    newStoreError: newStore?.error,
    setNewStoreName: (name) => setNewStore(name === null ? null : { name }),
    submitNewStore,
    confirmSelection: () =>
      newStore?.name.trim() ? submitNewStore() : createSuccess(selectedStore),
  };
}
