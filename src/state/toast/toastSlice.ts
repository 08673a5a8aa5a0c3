import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import type { HistorySnapshot } from "@domain/history/historySnapshot";
import type { Item, ItemFields } from "@domain/items/types";
import type { ShoppingList } from "@domain/lists/types";

import { listChanged, listDeleted, listRemoved } from "../lists/listsSlice";

/** `item` is the state that `fields` may overwrite. */
type ItemUpdate = { item: Item; fields: Partial<ItemFields> };

type ListCommand = { listId: string } & (
  | ({ type: "updateItem" } & ItemUpdate)
  | { type: "restoreItems"; items: Item[] }
  | { type: "deleteItems"; items: Item[] }
);

/** What a toast's button does, as serialisable data. */
export type ToastCommand =
  | ListCommand
  | { type: "deleteStores"; storeIds: string[] }
  | { type: "restoreHistory"; snapshot: HistorySnapshot }
  | { type: "sequence"; commands: ToastCommand[] };

export type ToastContent = {
  message: string;
  action?: { label: string; command: ToastCommand };
};

type ToastState = { current: ToastContent | null; next: ToastContent | null };

const initialState: ToastState = { current: null, next: null };

/** Returns the parts of `command` that change the list `listId`. */
function findListCommands(
  command: ToastCommand | undefined,
  listId: string,
): ListCommand[] {
  if (command?.type === "sequence")
    return command.commands.flatMap((step) => findListCommands(step, listId));
  return command && "listId" in command && command.listId === listId
    ? [command]
    : [];
}

function dismissToastOfList(state: ToastState, listId: string): void {
  if (findListCommands(state.current?.action?.command, listId).length > 0)
    Object.assign(state, initialState);
}

/** An undo is outdated once a later edit has changed a field or an item that it would overwrite or delete. */
function isOutdated(command: ListCommand, list: ShoppingList): boolean {
  if (command.type === "deleteItems")
    return command.items.some(
      ({ id, updatedAt }) => list.items.records[id]?.updatedAt !== updatedAt,
    );
  if (command.type !== "updateItem") return false;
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
        // `original` avoids creating a draft for each item of a large command.
        const commands = findListCommands(
          original(state)?.current?.action?.command,
          list.header.id,
        );
        if (
          list.isLeaving ||
          commands.some((command) => isOutdated(command, list))
        )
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

/** Offers to repeat on `item` a check-off that was lost with its deleted duplicate. */
export function showCheckOffToast(
  message: string,
  item: Item,
  checkedAt: number | null,
): PayloadAction<ToastContent> {
  const command: ToastCommand = {
    type: "updateItem",
    listId: item.listId,
    item,
    fields: { checked: true, checkedAt },
  };
  return toastShown({ message, action: { label: "Check off", command } });
}
