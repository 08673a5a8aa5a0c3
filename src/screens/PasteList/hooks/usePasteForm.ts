import { useRef, useState } from "react";

import { MAX_STORE_COUNT } from "@constants/limits";
import type { ShoppingList } from "@domain/lists/types";
import { buildPreviewRows } from "@domain/listText/buildPreviewRows";
import { isBlank } from "@domain/listText/lineSyntax";
import {
  flagRowsPastItemLimit,
  formatFlaggedText,
  getAddableRows,
  isFlaggedLine,
} from "@domain/listText/previewRows";
import type { PreviewChoices, PreviewRow } from "@domain/listText/types";
import { useDecimalSeparator } from "@hooks/useDecimalSeparator";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { addPastedItems } from "@state/items/addPastedItemsThunk";
import {
  selectSortedStores,
  selectStoreIndex,
} from "@state/stores/storeSelectors";
import { toastShown } from "@state/toast/toastSlice";

import { useClipboardText } from "./useClipboardText";

type PasteForm = {
  step: "loading" | "editor" | "preview";
  text: string;
  rows: PreviewRow[];
  itemCount: number;
  flaggedCount: number;
  /** Whether `text` exists only on this screen. */
  hasUnsavedText: boolean;
  setText: (text: string) => void;
  setIsEditing: (isEditing: boolean) => void;
  toggleRow: (row: PreviewRow) => void;
  /** Adds the unflagged items and keeps the flagged lines as `text`. Returns whether nothing remains. */
  submitItems: () => boolean;
};

export function usePasteForm(list: ShoppingList): PasteForm {
  const listId = list.header.id;
  const dispatch = useAppDispatch();
  const decimalSeparator = useDecimalSeparator();
  const storeIndex = useAppSelector((state) => selectStoreIndex(state, listId));
  const storeCount = useAppSelector(selectSortedStores).length;
  const clipboardText = useClipboardText();
  const [editedText, setEditedText] = useState<string>();
  const [isEditing, setIsEditing] = useState<boolean>();
  const [choices, setChoices] = useState<PreviewChoices>({});
  const isCompleteRef = useRef(false);

  const text = editedText ?? clipboardText ?? "";
  const step =
    (isEditing ?? isBlank(clipboardText ?? "")) ? "editor" : "preview";
  const rows = flagRowsPastItemLimit(
    // The text is not parsed on each keystroke.
    buildPreviewRows(step === "preview" ? text : "", {
      decimalSeparator,
      storeNames: storeIndex.stores.map((store) => store.name),
      freeStoreCount: MAX_STORE_COUNT - storeCount,
      choices,
    }),
    list,
    storeIndex,
  );
  const items = getAddableRows(rows).map((row) => row.item);
  const flaggedCount = rows.filter(isFlaggedLine).length;

  function submitItems(): boolean {
    // A second tap while the screen closes would double every quantity.
    if (isCompleteRef.current) return false;
    const result = dispatch(addPastedItems(listId, items));
    if (!result.ok) dispatch(toastShown({ message: result.message }));
    else if (flaggedCount > 0) setEditedText(formatFlaggedText(rows));
    isCompleteRef.current = result.ok && flaggedCount === 0;
    return isCompleteRef.current;
  }

  return {
    step: clipboardText === undefined ? "loading" : step,
    text,
    rows,
    itemCount: items.length,
    flaggedCount,
    hasUnsavedText: text !== clipboardText && !isBlank(text),
    setText: setEditedText,
    setIsEditing,
    toggleRow: ({ choiceKey, isIncluded }) =>
      setChoices((current) => ({ ...current, [choiceKey]: !isIncluded })),
    submitItems,
  };
}
