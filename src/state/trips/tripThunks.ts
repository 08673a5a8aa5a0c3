import type { Item } from "@domain/items/types";
import type { Trip } from "@domain/settings";
import { findStoreById } from "@domain/stores/storeIndex";
import type { Store } from "@domain/stores/types";
import { formatCount } from "@domain/text/formatCount";

import { commitDeletions } from "../items/deleteItemThunks";
import { commitStoreMove } from "../items/relocateItemThunks";
import { selectList } from "../lists/listSelectors";
import type { AppThunk } from "../reduxStore";
import { settingsChanged } from "../settings/settingsSlice";
import { selectStoreIndex } from "../stores/storeSelectors";
import {
  showUndoToast,
  type ToastCommand,
  toastQueued,
  toastShown,
} from "../toast/toastSlice";

/**
 * Clears the saved trip, and returns it if its list exists. Shopping mode saves it
 * again once it has rendered, so a trip that fails to open is not reopened in a loop.
 */
export function consumeActiveTrip(): AppThunk<Trip | null> {
  return (dispatch, getState) => {
    const trip = getState().settings.activeTrip;
    if (!trip) return null;
    dispatch(settingsChanged({ activeTrip: null }));
    return selectList(getState(), trip.listId) ? trip : null;
  };
}

/** An `item` that was added under another store is not on screen, so a toast offers to move it to the trip's `store`. */
export function announceHiddenAddition(
  item: Item,
  store: Store | undefined,
  isMerged: boolean,
): AppThunk {
  return (dispatch, getState) => {
    const { listId } = item;
    const itemStore = findStoreById(
      selectStoreIndex(getState(), listId),
      item.storeId,
    );
    if (!itemStore || itemStore.id === store?.id) return;

    // The toast of a merge, with its Undo, is shown first.
    const showToast = isMerged ? toastQueued : toastShown;
    const fields = { storeId: store?.id ?? null };
    dispatch(
      showToast({
        message: `${item.name} is listed under ${itemStore.name}`,
        action: {
          label: "Buy here",
          command: { type: "updateItem", listId, item, fields },
        },
      }),
    );
  };
}

type TripChanges = {
  itemsToMove: Item[];
  nextStore: Store | undefined;
  itemsToClear: Item[];
};

/** Moves `itemsToMove` to `nextStore` and deletes `itemsToClear`, with one Undo. */
export function finishTrip(
  listId: string,
  { itemsToMove, nextStore, itemsToClear }: TripChanges,
): AppThunk {
  return (dispatch) => {
    const messages: string[] = [];
    const commands: ToastCommand[] = [];
    if (nextStore && itemsToMove.length > 0) {
      commands.push(
        dispatch(commitStoreMove(listId, itemsToMove, nextStore.id)),
      );
      messages.push(
        `${formatCount(itemsToMove.length, "item")} moved to ${nextStore.name}`,
      );
    }
    if (itemsToClear.length > 0) {
      dispatch(commitDeletions(listId, itemsToClear));
      commands.push({ type: "restoreItems", listId, items: itemsToClear });
      messages.push(`${formatCount(itemsToClear.length, "done item")} cleared`);
    }
    if (commands.length > 0)
      dispatch(
        showUndoToast(messages.join(", "), { type: "sequence", commands }),
      );
  };
}
