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

export type ToastContent = {
  message: string;
  action?: { label: string; command: ToastCommand };
  /** The only way to recover an edit: it has no timeout, and returns after another toast. */
  isPersistent?: boolean;
};

type ToastState = { current: ToastContent | null; queue: ToastContent[] };

const initialState: ToastState = { current: null, queue: [] };

export function listSteps(command: ToastCommand): ToastStep[] {
  return command.type === "sequence"
    ? command.commands.flatMap(listSteps)
    : [command];
}

function listToasts({ current, queue }: ToastState): ToastContent[] {
  return current ? [current, ...queue] : [];
}

function showNextToast([current, ...queue]: ToastContent[]): ToastState {
  return { current: current ?? null, queue };
}

/** Removes each toast whose command has a step on list `listId` that satisfies `isObsolete`. */
function removeToastsOfList(
  draft: ToastState,
  listId: string,
  isObsolete: (step: ListStep) => boolean = () => true,
): ToastState | undefined {
  // `original` avoids creating a draft for each item of a large command.
  const toasts = listToasts(original(draft) ?? draft);
  const hasObsoleteStep = ({ action }: ToastContent): boolean =>
    (action ? listSteps(action.command) : []).some(
      (step) => "listId" in step && step.listId === listId && isObsolete(step),
    );
  if (!toasts.some(hasObsoleteStep)) return undefined;
  // A queued message without a button may be about the same list.
  return showNextToast(
    toasts.filter((toast) => toast.action && !hasObsoleteStep(toast)),
  );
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
      if (state.current?.isPersistent) state.queue.unshift(state.current);
      state.current = payload;
    },
    /** Waits behind every toast that has a button, so that a remote event never takes one away. */
    toastQueued: (state, { payload }: PayloadAction<ToastContent>) =>
      showNextToast([
        ...listToasts(state).filter((toast) => toast.action),
        payload,
      ]),
    toastDismissed: ({ queue }) => showNextToast(queue),
  },
  extraReducers: (builder) =>
    builder
      .addCase(listDeleted, (state, { payload: tombstone }) =>
        removeToastsOfList(state, tombstone.id),
      )
      .addCase(listRemoved, (state, { payload: listId }) =>
        removeToastsOfList(state, listId),
      )
      .addCase(listChanged, (state, { payload: list }) =>
        removeToastsOfList(
          state,
          list.header.id,
          (step) => list.isLeaving || isOutdated(step, list),
        ),
      ),
});

export const { toastShown, toastQueued, toastDismissed } = toastSlice.actions;

export function showUndoToast(
  message: string,
  command: ToastCommand,
): PayloadAction<ToastContent> {
  return toastShown({ message, action: { label: "Undo", command } });
}

/** Offers to recreate `items`, whose deletion has beaten an edit by the user. */
export function createAddAgainToast(
  message: string,
  listId: string,
  items: Item[],
): ToastContent {
  const command: ToastCommand = { type: "restoreItems", listId, items };
  return {
    message,
    action: { label: "Add again", command },
    isPersistent: true,
  };
}

/** Offers to repeat on `item` a check-off that was lost with its deleted duplicate. */
export function createCheckOffToast(
  message: string,
  item: Item,
  checkedAt: number | null,
): ToastContent {
  const command: ToastCommand = {
    type: "updateItem",
    listId: item.listId,
    item,
    fields: { checked: true, checkedAt },
  };
  return {
    message,
    action: { label: "Check off", command },
    isPersistent: true,
  };
}
