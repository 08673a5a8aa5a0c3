import { useState } from "react";
import { AccessibilityInfo } from "react-native";

import type { Suggestion } from "@domain/history/buildSuggestions";
import type { Item } from "@domain/items/types";
import {
  parseTypedItem,
  type TypedItem,
} from "@domain/quantity/parseTypedItem";
import { getFailureMessage, type Result } from "@domain/result";
import { useDecimalSeparator } from "@hooks/useDecimalSeparator";
import { useAppDispatch } from "@state/hooks";
import {
  addItem,
  addRememberedItem,
  addUsualItems,
} from "@state/items/addItemThunks";
import type { AppThunk } from "@state/reduxStore";

import type { StoreSelection } from "../stores/useStoreSelection";
import { useRapidEntry } from "./useRapidEntry";

type AddForm = {
  text: string;
  error: string | undefined;
  /** The name that the user is being asked about, after a long press. */
  nameToForget: string | undefined;
  setNameToForget: (name: string) => void;
  /** Clears `error` and `nameToForget`. */
  clearMessages: () => void;
  handleChangeText: (nativeText: string) => void;
  /** Adds the whole text as a name. */
  submitTypedText: () => void;
  /** Adds the name and the amount that the text holds. */
  submitParsedText: () => void;
  submitItem: (item: TypedItem) => void;
  submitUsualItem: (suggestion: Suggestion) => void;
};

type ThunkFactory<Value> = (
  storeId: string | undefined,
) => AppThunk<Result<Value>>;

export function useAddForm(
  listId: string,
  storeSelection: StoreSelection,
  onItemAdded: (item: Item) => void,
): AddForm {
  const dispatch = useAppDispatch();
  const decimalSeparator = useDecimalSeparator();
  const { text, getLatestText, handleChangeText, clearText } =
    useRapidEntry(listId);
  const [error, setError] = useState<string>();
  const [nameToForget, setNameToForget] = useState<string>();

  function clearMessages(): void {
    setError(undefined);
    setNameToForget(undefined);
  }

  function dispatchAddition<Value>(
    createThunk: ThunkFactory<Value>,
  ): Value | undefined {
    const store = storeSelection.confirmSelection();
    if (!store.ok) return undefined;
    const result = dispatch(createThunk(store.value?.id));
    setError(getFailureMessage(result));
    setNameToForget(undefined);
    return result.ok ? result.value : undefined;
  }

  function submitText(createThunk: ThunkFactory<Item>): void {
    const item = dispatchAddition(createThunk);
    if (!item) return;
    clearText();
    onItemAdded(item);
    AccessibilityInfo.announceForAccessibility(`${item.name} added`);
  }

  function submitItem({ name, amount }: TypedItem): void {
    submitText((storeId) => addRememberedItem(listId, name, storeId, amount));
  }

  function submitParsedText(): void {
    const typedItem = parseTypedItem(getLatestText(), decimalSeparator);
    if (typedItem.ok) submitItem(typedItem.value);
    else setError(typedItem.message);
  }

  function submitUsualItem({ name }: Suggestion): void {
    const [item] =
      dispatchAddition((storeId) => addUsualItems(listId, [name], storeId)) ??
      [];
    if (item) onItemAdded(item);
  }

  return {
    text,
    error,
    nameToForget,
    setNameToForget,
    clearMessages,
    handleChangeText: (nativeText) => {
      handleChangeText(nativeText);
      clearMessages();
    },
    submitTypedText: () =>
      submitText((storeId) =>
        addItem(listId, { name: getLatestText(), storeId }),
      ),
    submitParsedText,
    submitItem,
    submitUsualItem,
  };
}
