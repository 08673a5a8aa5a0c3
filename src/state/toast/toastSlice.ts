import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import type { HistorySnapshot } from "@domain/history/historySnapshot";
import type { Item, ItemFields } from "@domain/items/types";
import type { ShoppingList } from "@domain/lists/types";

import { listChanged, listDeleted, listRemoved } from "../lists/listsSlice";

/** `item` is the state that `fields` may overwrite. */
type ItemUpdate = { item: Item; fields: Partial<ItemFields> };

type ListStep = { listId: string } & (
  | ({ type: "updateItem" } & ItemUpdate)
  | { type: "restoreItems"; items: Item[] }
  | { type: "deleteItems"; items: Item[] }
);

export type ToastStep =
  | ListStep
  | { type: "deleteStores"; storeIds: string[] }
  | { type: "restoreHistory"; snapshot: HistorySnapshot };

/** What a toast's button does, as serialisable data. */
export type ToastCommand =
  ToastStep | { type: "sequence"; commands: ToastCommand[] };

type ToastContent = {
  message: string;
  action?: { label: string; command: ToastCommand };
};

type ToastState = { current: ToastContent | null; next: ToastContent | null };

const initialState: ToastState = { current: null, next: null };

export function listSteps(command: ToastCommand): ToastStep[] {
  return command.type === "sequence"
    ? command.commands.flatMap(listSteps)
    : [command];
}

/** Returns the steps of `command` that change the list `listId`. */
function findStepsOfList(
  command: ToastCommand | undefined,
  listId: string,
): ListStep[] {
  return (command ? listSteps(command) : [])
    .filter((step) => "listId" in step)
    .filter((step) => step.listId === listId);
}

function dismissToastOfList(state: ToastState, listId: string): void {
  if (findStepsOfList(state.current?.action?.command, listId).length > 0)
    Object.assign(state, initialState);
}

/** An undo is outdated once a later edit has changed a field or an item that it would overwrite or delete. */
function isOutdated(step: ListStep, list: ShoppingList): boolean {
  if (step.type === "deleteItems")
    return step.items.some(
      ({ id, updatedAt }) => list.items.records[id]?.updatedAt !== updatedAt,
    );
  if (step.type !== "updateItem") return false;
  const currentVersions = list.items.records[step.item.id]?.fieldVersions;
  const fieldNames = Object.keys(step.fields) as (keyof ItemFields)[];
  return fieldNames.some(
    (name) => currentVersions?.[name] !== step.item.fieldVersions[name],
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
        const steps = findStepsOfList(
          original(state)?.current?.action?.command,
          list.header.id,
        );
        if (list.isLeaving || steps.some((step) => isOutdated(step, list)))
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
