import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Item, ItemFields } from "@domain/items/types";

import { listDeleted } from "../lists/listsSlice";

/** What a toast's button does, as serialisable data. */
export type ToastCommand =
  | {
      type: "updateItem";
      listId: string;
      itemId: string;
      fields: Partial<ItemFields>;
    }
  | { type: "restoreItems"; listId: string; items: Item[] };

export type ToastContent = {
  message: string;
  action?: { label: string; command: ToastCommand };
};

type ToastState = { current: ToastContent | null };

const initialState: ToastState = { current: null };

export const toastSlice = createSlice({
  name: "toast",
  initialState,
  reducers: {
    toastShown: (_, { payload }: PayloadAction<ToastContent>) => ({
      current: payload,
    }),
    toastDismissed: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addCase(listDeleted, (state, { payload: tombstone }) => {
      if (state.current?.action?.command.listId === tombstone.id)
        state.current = null;
    }),
});

export const { toastShown, toastDismissed } = toastSlice.actions;

export function showUndoToast(
  message: string,
  command: ToastCommand,
): PayloadAction<ToastContent> {
  return toastShown({ message, action: { label: "Undo", command } });
}

/** Offers to recreate `item`, whose deletion has beaten an edit by the user. */
export function showAddAgainToast(
  message: string,
  item: Item,
): PayloadAction<ToastContent> {
  const command: ToastCommand = {
    type: "restoreItems",
    listId: item.listId,
    items: [item],
  };
  return toastShown({ message, action: { label: "Add again", command } });
}
