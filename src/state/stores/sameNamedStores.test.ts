import { buildStore } from "@test/builders";
import { getList, startRuntime } from "@test/startRuntime";

import { addItem } from "../items/addItemThunks";
import { selectSortedStores, selectStoreItemCount } from "./storeSelectors";
import {
  commitStoreChanges,
  deleteStore,
  moveStore,
  updateStore,
} from "./storeThunks";

/** Merges two stores of one name key, as iCloud does when two devices each created one. */
async function startWithSameNamedStores() {
  const runtime = await startRuntime({
    storeNames: ["Bakery"],
    lists: [{ name: "Weekly" }],
  });
  runtime.reduxStore.dispatch(
    commitStoreChanges([buildStore("Deli"), buildStore("deli")]),
  );
  return { ...runtime.reduxStore, listId: getList(runtime).header.id };
}

test.each([
  ["renaming", updateStore("Deli", { name: "Grocer" }), ["Grocer", "Bakery"]],
  ["moving", moveStore("Deli", 1), ["Bakery", "Deli"]],
  ["deleting", deleteStore("Deli"), ["Bakery"]],
])("%s treats same-named stores as one", async (_, thunk, expectedNames) => {
  const { dispatch, getState } = await startWithSameNamedStores();

  dispatch(thunk);

  expect(selectSortedStores(getState()).map(({ name }) => name)).toEqual(
    expectedNames,
  );
});

test("a store's item count includes a same-named store's items", async () => {
  const { dispatch, getState, listId } = await startWithSameNamedStores();

  dispatch(addItem(listId, { name: "Ham", storeId: "Deli" }));
  dispatch(addItem(listId, { name: "Brie", storeId: "deli" }));

  expect(selectStoreItemCount(getState(), "Deli")).toBe(2);
});
