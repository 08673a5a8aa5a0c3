import { editItem, getItemFields } from "@domain/items/item";
import { planAdditions } from "@domain/items/planAdditions";
import type { Item } from "@domain/items/types";
import { pickChangedFields } from "@domain/records/editRecord";
import { createFailure, createSuccess, type Result } from "@domain/result";
import type { Store } from "@domain/stores/types";
import { parseNote } from "@domain/text/parseText";

import { createEditContext } from "../editContext";
import {
  type ItemReference,
  selectItem,
  selectList,
} from "../lists/listSelectors";
import { itemTransferStarted } from "../lists/listsSlice";
import { commitListChanges, LIST_DELETED_MESSAGE } from "../lists/listThunks";
import type { AppThunk } from "../reduxStore";
import { selectStoreIndex } from "../stores/storeSelectors";
import { showUndoToast, type ToastCommand } from "../toast/toastSlice";
import { commitDeletions } from "./deleteItemThunks";

/** Leaves history unchanged, so that `items` keep their usual stores. Returns the command that undoes the move. */
export function commitStoreMove(
  listId: string,
  items: Item[],
  storeId: string | null,
): AppThunk<ToastCommand> {
  return (dispatch) => {
    const context = dispatch(createEditContext());
    const commands = items.map((item) => ({
      type: "updateItem" as const,
      listId,
      item: editItem(item, { storeId }, context),
      fields: { storeId: item.storeId },
    }));
    dispatch(
      commitListChanges(listId, { items: commands.map(({ item }) => item) }),
    );
    return { type: "sequence", commands };
  };
}

/** An undefined `store` is "No store". */
export function moveItemToStore(
  reference: ItemReference,
  store: Store | undefined,
): AppThunk {
  return (dispatch, getState) => {
    const item = selectItem(getState(), reference);
    if (!item) return;
    const undoCommand = dispatch(
      commitStoreMove(item.listId, [item], store?.id ?? null),
    );
    dispatch(
      showUndoToast(
        `${item.name} moved to ${store?.name ?? "“No store”"}`,
        undoCommand,
      ),
    );
  };
}

/** Adds the item to the list `listId`, where it may merge with a duplicate, and deletes the original. Leaves history unchanged. */
export function moveItemToList(
  reference: ItemReference,
  listId: string,
): AppThunk<Result<undefined>> {
  return (dispatch, getState) => {
    const item = selectItem(getState(), reference);
    if (!item) return createFailure("This item has been deleted.");
    const targetList = selectList(getState(), listId);
    if (!targetList) return createFailure(LIST_DELETED_MESSAGE);
    const context = dispatch(createEditContext());
    const additions = planAdditions(
      targetList,
      [item],
      selectStoreIndex(getState(), listId),
      context,
    );
    if (!additions.ok) return additions;

    // A duplicate keeps its own note, so the moved item's is appended to it.
    const { resultItems, createdItems, merges, replacedItems } =
      additions.value;
    const notes = new Set([resultItems[0]?.note, item.note].filter(Boolean));
    const note = parseNote([...notes].join("; "));
    if (!note.ok)
      return createFailure(
        `${item.name} is already on ${targetList.header.name}, and the two notes are too long to join. Shorten one first.`,
      );
    const unmergeCommands = merges.map((merge) => {
      const mergedItem = editItem(merge.item, { note: note.value }, context);
      const fields = pickChangedFields(
        mergedItem,
        getItemFields(merge.itemBeforeMerge),
      );
      return { type: "updateItem" as const, listId, item: mergedItem, fields };
    });

    // A partner's store exists only as a list store, so the target list needs its own copy.
    const listStores = Object.values(
      selectList(getState(), item.listId)?.listStores.records ?? {},
    )
      .filter(({ id }) => id === item.storeId)
      .map((listStore) => ({ ...listStore, listId }));
    dispatch(itemTransferStarted());
    dispatch(
      commitListChanges(listId, {
        items: [
          ...createdItems,
          ...unmergeCommands.map((command) => command.item),
        ],
        listStores,
      }),
    );
    dispatch(commitDeletions(listId, replacedItems));
    dispatch(commitDeletions(item.listId, [item]));
    dispatch(
      showUndoToast(`${item.name} moved to ${targetList.header.name}`, {
        type: "sequence",
        commands: [
          { type: "restoreItems", listId: item.listId, items: [item] },
          { type: "deleteItems", listId, items: createdItems },
          ...unmergeCommands,
          { type: "restoreItems", listId, items: replacedItems },
        ],
      }),
    );
    return createSuccess(undefined);
  };
}
