import { DEFAULT_LIST_ICON } from "@constants/listIcons";
import { createItem, createItemDraft } from "@domain/items/item";
import type { ItemDraft } from "@domain/items/types";
import { SORT_INDEX_STEP } from "@domain/records/sortOrder";
import { findStoreByName } from "@domain/stores/store";
import { createEditContext } from "@state/editContext";
import { addToHistory } from "@state/history/historyThunks";
import { selectSortedLists } from "@state/lists/listSelectors";
import { commitListChanges, createList } from "@state/lists/listThunks";
import type { AppThunk } from "@state/reduxStore";
import { selectSortedStores } from "@state/stores/storeSelectors";
import { createStore } from "@state/stores/storeThunks";

export type SampleItem = Partial<ItemDraft> & {
  name: string;
  storeName?: string;
  checked?: boolean;
};

type SampleList = { name: string; icon?: string; items?: SampleItem[] };

export type Household = {
  storeNames?: string[];
  lists?: SampleList[];
  history?: SampleItem[];
};

function loadList({
  name,
  icon = DEFAULT_LIST_ICON.key,
  items = [],
}: SampleList): AppThunk {
  return (dispatch, getState) => {
    const header = dispatch(createList({ name, icon }));
    if (!header.ok)
      throw new Error(`Invalid sample list "${name}": ${header.message}`);

    const context = dispatch(createEditContext());
    const stores = selectSortedStores(getState());
    const records = items.map(
      ({ storeName = null, checked = false, ...draft }, index) => {
        const fields = {
          ...createItemDraft({
            ...draft,
            storeId: findStoreByName(stores, storeName)?.id,
          }),
          checked,
          checkedAt: checked ? context.now - index - 1 : null,
          sortIndex: (index + 1) * SORT_INDEX_STEP,
        };
        return createItem(header.value.id, fields, context);
      },
    );
    dispatch(commitListChanges(header.value.id, { items: records }));
  };
}

/** Adds `household` to the current data, skipping the stores and lists whose names exist. */
export function loadHousehold({
  storeNames = [],
  lists = [],
  history = [],
}: Household): AppThunk {
  return (dispatch, getState) => {
    for (const name of storeNames) dispatch(createStore({ name }));

    const existingNames = selectSortedLists(getState()).map(
      (list) => list.header.name,
    );
    for (const list of lists) {
      if (!existingNames.includes(list.name)) dispatch(loadList(list));
    }

    const uses = history.map((item) => ({
      name: item.name,
      amount: createItemDraft(item),
      storeName: item.storeName,
      barcode: item.barcode ?? undefined,
    }));
    dispatch(addToHistory(...uses));
  };
}
