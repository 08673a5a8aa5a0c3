import type { ItemUse } from "@domain/history/history";
import { createHistorySnapshot } from "@domain/history/historySnapshot";
import { getWalkingRanks } from "@domain/history/purchases";
import {
  createItemDraft,
  describeItems,
  getItemFields,
} from "@domain/items/item";
import { type Additions, planAdditions } from "@domain/items/planAdditions";
import type { Item, ItemDraft } from "@domain/items/types";
import { pickChangedFields } from "@domain/records/editRecord";
import { createTombstone } from "@domain/records/tombstone";
import { createFailure, createSuccess, type Result } from "@domain/result";
import { findStoreById, type StoreIndex } from "@domain/stores/storeIndex";
import { parseItemName } from "@domain/text/parseText";
import { positionNewItems } from "@domain/walkingOrder/positionNewItems";

import { createEditContext } from "../editContext";
import { addToHistory, learnFromDoneItems } from "../history/historyThunks";
import { selectItems, selectList } from "../lists/listSelectors";
import { commitListChanges, LIST_DELETED_MESSAGE } from "../lists/listThunks";
import type { AppThunk } from "../reduxStore";
import { selectStoreIndex } from "../stores/storeSelectors";
import { showUndoToast, type ToastCommand } from "../toast/toastSlice";

/** An omitted `quantity` or `storeId` gives the item the default and leaves the remembered value in history. */
export type ItemInput = Partial<ItemDraft> & {
  name: string;
  checked?: boolean;
};

type CommittedAdditions = {
  createdItems: Item[];
  mergedItems: Item[];
  /** Reverts the list and the history. */
  undoCommand: ToastCommand;
};

function getItemUse(
  input: ItemInput,
  item: Item,
  storeIndex: StoreIndex,
): ItemUse {
  const storeName = findStoreById(storeIndex, item.storeId)?.name ?? null;
  return {
    name: item.name,
    amount: input.quantity === undefined ? undefined : createItemDraft(input),
    storeName: input.storeId === undefined ? undefined : storeName,
    barcode: input.barcode ?? undefined,
  };
}

function createUnmergeCommand({
  item,
  itemBeforeMerge,
}: Additions["merges"][number]): ToastCommand {
  const fields = pickChangedFields(item, getItemFields(itemBeforeMerge));
  return { type: "updateItem", listId: item.listId, item, fields };
}

/** Adds all of `inputs`, or none, in one list change and one history change. Shows no toast. */
export function commitAdditions(
  listId: string,
  inputs: ItemInput[],
): AppThunk<Result<CommittedAdditions>> {
  return (dispatch, getState) => {
    const list = selectList(getState(), listId);
    if (!list) return createFailure(LIST_DELETED_MESSAGE);
    const drafts = [];
    for (const input of inputs) {
      const name = parseItemName(input.name);
      if (!name.ok) return name;
      const draft = createItemDraft({ ...input, name: name.value });
      drafts.push({ ...draft, checked: input.checked ?? false });
    }

    const storeIndex = selectStoreIndex(getState(), listId);
    const context = dispatch(createEditContext());
    const additions = planAdditions(list, drafts, storeIndex, context);
    if (!additions.ok) return additions;

    dispatch(learnFromDoneItems());
    const { history } = getState();
    const { resultItems, merges, replacedItems } = additions.value;
    const createdItems = positionNewItems(
      additions.value.createdItems,
      selectItems(getState(), listId),
      storeIndex,
      getWalkingRanks(history),
    );
    const mergedItems = merges.map((merge) => merge.item);
    const tombstones = replacedItems.map((item) =>
      createTombstone(item.id, context),
    );
    const items = [...tombstones, ...mergedItems, ...createdItems];
    dispatch(commitListChanges(listId, { items }));

    const uses = resultItems.map((item, index) =>
      getItemUse(inputs[index] ?? item, item, storeIndex),
    );
    dispatch(addToHistory(...uses));

    const snapshot = createHistorySnapshot(
      history,
      uses.map((use) => use.name),
    );
    const undoCommand: ToastCommand = {
      type: "sequence",
      commands: [
        { type: "deleteItems", listId, items: createdItems },
        ...merges.map(createUnmergeCommand),
        { type: "restoreItems", listId, items: replacedItems },
        { type: "restoreHistory", snapshot },
      ],
    };
    return createSuccess({ createdItems, mergedItems, undoCommand });
  };
}

/**
 * Adds all of `inputs`, or none, and returns the new and the merged items. The toast's
 * Undo reverts the list and the history, and deletes the stores of `createdStoreIds`.
 */
export function addItems(
  listId: string,
  inputs: ItemInput[],
  createdStoreIds: string[] = [],
): AppThunk<Result<Item[]>> {
  return (dispatch, getState) => {
    if (inputs.length === 0) return createSuccess([]);
    const additions = dispatch(commitAdditions(listId, inputs));
    if (!additions.ok) return additions;

    const { createdItems, mergedItems, undoCommand } = additions.value;
    const items = [...createdItems, ...mergedItems];
    dispatch(
      showUndoToast(`${describeItems(items)} added`, {
        type: "sequence",
        commands: [
          undoCommand,
          { type: "deleteStores", storeIds: createdStoreIds },
        ],
      }),
    );
    return createSuccess(items);
  };
}
