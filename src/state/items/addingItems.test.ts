import { MAX_ITEM_COUNT } from "@constants/limits";
import type { SampleItem } from "@dev/samples/loadHousehold";
import { getItems, getList, startRuntime } from "@test/startRuntime";

import { selectSortedStores } from "../stores/storeSelectors";
import { deleteStore, updateStore } from "../stores/storeThunks";
import { addItem, addRememberedItem } from "./addItemThunks";

async function setUpList(items: SampleItem[], history: SampleItem[] = []) {
  const runtime = await startRuntime({
    storeNames: ["Market", "Bakery"],
    lists: [{ name: "Weekly", items }],
    history,
  });
  const [marketId = "", bakeryId = ""] = selectSortedStores(
    runtime.reduxStore.getState(),
  ).map((store) => store.id);
  return {
    ...runtime.reduxStore,
    runtime,
    listId: getList(runtime).header.id,
    marketId,
    bakeryId,
  };
}

const EGGS = { name: "Eggs", quantity: 10, storeName: "Market" };

test("Cream 1 pcs gets its own row beside Cream 300 g", async () => {
  const { runtime, dispatch, listId } = await setUpList([
    { name: "Cream", quantity: 300, unit: "g" },
  ]);

  dispatch(addItem(listId, { name: "Cream" }));

  expect(getItems(runtime)).toMatchObject([
    { quantity: 300, unit: "g" },
    { quantity: 1, unit: "pcs" },
  ]);
});

test("Flour 1 kg merges with Flour 500 g into 1.5 kg", async () => {
  const { runtime, dispatch, listId } = await setUpList([
    { name: "Flour", quantity: 500, unit: "g" },
  ]);

  dispatch(addItem(listId, { name: "Flour", quantity: 1, unit: "kg" }));

  expect(getItems(runtime)).toMatchObject([{ quantity: 1.5, unit: "kg" }]);
});

test("adding a done name replaces its row, keeping the note and the product", async () => {
  const details = {
    note: "Braeburn",
    barcode: "50487066",
    productId: "50487066",
  };
  const { runtime, dispatch, listId } = await setUpList([
    { name: "Apples", quantity: 6, checked: true, ...details },
  ]);

  dispatch(addItem(listId, { name: "apples" }));

  expect(getItems(runtime)).toMatchObject([
    { name: "Apples", quantity: 1, checked: false, ...details },
  ]);
});

test("names that differ by an accent are not duplicates", async () => {
  const { runtime, dispatch, listId } = await setUpList([{ name: "Pâté" }]);

  dispatch(addItem(listId, { name: "pâte" }));

  expect(getItems(runtime)).toHaveLength(2);
});

test("a merged row keeps its store and gains the note that it lacked", async () => {
  const { runtime, dispatch, listId, marketId, bakeryId } = await setUpList([
    { name: "Milk", storeName: "Market" },
  ]);

  dispatch(addItem(listId, { name: " MILK ", storeId: bakeryId, note: "Oat" }));

  expect(getItems(runtime)).toMatchObject([
    { name: "Milk", storeId: marketId, note: "Oat" },
  ]);
});

test("a merged row whose store was deleted gains the new store", async () => {
  const { runtime, dispatch, listId, marketId, bakeryId } = await setUpList([
    { name: "Milk", storeName: "Market" },
  ]);
  dispatch(deleteStore(marketId));

  dispatch(addItem(listId, { name: "Milk", storeId: bakeryId }));

  expect(getItems(runtime)).toMatchObject([{ storeId: bakeryId }]);
});

test("a bare name counts as a use and keeps the remembered store and quantity", async () => {
  const { dispatch, getState, listId } = await setUpList([], [EGGS]);

  dispatch(addItem(listId, { name: "Eggs" }));

  expect(getState().history.entries).toMatchObject([
    { useCount: 2, lastQuantity: 10, lastStoreName: "Market" },
  ]);
});

test("a remembered store takes precedence over the fallback store", async () => {
  const { runtime, dispatch, listId, marketId, bakeryId } = await setUpList(
    [],
    [EGGS],
  );

  dispatch(addRememberedItem(listId, "eggs", bakeryId));

  expect(getItems(runtime)).toMatchObject([
    { name: "Eggs", quantity: 10, storeId: marketId },
  ]);
});

test("a renamed store is still remembered", async () => {
  const { runtime, dispatch, listId, marketId } = await setUpList([], [EGGS]);
  dispatch(updateStore(marketId, { name: "Co-op" }));

  dispatch(addRememberedItem(listId, "Eggs"));

  expect(getItems(runtime)).toMatchObject([{ storeId: marketId }]);
});

describe("a full list", () => {
  const items = Array.from({ length: MAX_ITEM_COUNT }, (_, index) => ({
    name: `Item ${index}`,
  }));

  test("refuses a new item and names the limit", async () => {
    const { dispatch, listId } = await setUpList(items);

    expect(dispatch(addItem(listId, { name: "Tea" }))).toEqual({
      ok: false,
      message: expect.stringContaining("1,000 items"),
    });
  });

  test("still merges a duplicate", async () => {
    const { dispatch, listId } = await setUpList(items);

    expect(dispatch(addItem(listId, { name: "Item 7" }))).toMatchObject({
      ok: true,
      value: { quantity: 2 },
    });
  });
});
