import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Item, ItemFields } from "@domain/items/types";
import type { ShoppingList } from "@domain/lists/types";

import { listChanged, listDeleted, listRemoved } from "../lists/listsSlice";

/** `fields` undo the action that produced `item`. */
type ItemUpdate = { item: Item; fields: Partial<ItemFields> };

/** What a toast's button does, as serialisable data. */
export type ToastCommand = { listId: string } & (
  | ({ type: "updateItem" } & ItemUpdate)
  | { type: "restoreItems"; items: Item[] }
  | ({ type: "splitItem"; items: Item[] } & ItemUpdate)
);

export type ToastContent = {
  message: string;
  action?: { label: string; command: ToastCommand };
};

type ToastState = { current: ToastContent | null; next: ToastContent | null };

const initialState: ToastState = { current: null, next: null };

function dismissToastOfList(state: ToastState, listId: string): void {
  if (state.current?.action?.command.listId === listId)
    Object.assign(state, initialState);
}

/** An undo is outdated once a later edit has changed a field that it would overwrite. */
function isOutdated(command: ToastCommand, list: ShoppingList): boolean {
  if (!("fields" in command)) return false;
  const currentVersions = list.items.records[command.item.id]?.fieldVersions;
  const fieldNames = Object.keys(command.fields) as (keyof ItemFields)[];
  return fieldNames.some(
    (name) => currentVersions?.[name] !== command.item.fieldVersions[name],
  );
}

export const toastSlice = createSlice({
  name: "toast",
  initialState,
  reducers: {
    toastShown(state, { payload }: PayloadAction<ToastContent>) {
      state.current = payload;
    },
    /** Waits behind a toast that has a button, so that a remote event never takes away an Undo. */
    toastQueued(state, { payload }: PayloadAction<ToastContent>) {
      if (state.current?.action) state.next = payload;
      else state.current = payload;
    },
    toastDismissed: ({ next }) => ({ current: next, next: null }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(listDeleted, (state, { payload: tombstone }) =>
        dismissToastOfList(state, tombstone.id),
      )
      .addCase(listRemoved, (state, { payload: listId }) =>
        dismissToastOfList(state, listId),
      )
      .addCase(listChanged, (state, { payload: list }) => {
        const command = state.current?.action?.command;
        if (list.isLeaving || (command && isOutdated(command, list)))
          dismissToastOfList(state, list.header.id);
      }),
});

export const { toastShown, toastQueued, toastDismissed } = toastSlice.actions;

export function showUndoToast(
  message: string,
  command: ToastCommand,
): PayloadAction<ToastContent> {
  return toastShown({ message, action: { label: "Undo", command } });
}

/** Offers to recreate `items`, whose deletion has beaten an edit by the user. */
export function showAddAgainToast(
  message: string,
  listId: string,
  items: Item[],
): PayloadAction<ToastContent> {
  const command: ToastCommand = { type: "restoreItems", listId, items };
  return toastShown({ message, action: { label: "Add again", command } });
}
