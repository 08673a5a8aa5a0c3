import { MAX_ITEM_COUNT } from "@constants/limits";
import type { SampleItem } from "@dev/samples/loadHousehold";
import { getItem, getItems, getList, startRuntime } from "@test/startRuntime";
import { undoLastAction } from "@test/undoLastAction";

import { selectSortedStores } from "../stores/storeSelectors";
import { addItems } from "./addItemsThunk";
import { updateItem } from "./editItemThunks";

async function setUpList(items: SampleItem[] = []) {
  const runtime = await startRuntime({
    storeNames: ["Market"],
    lists: [{ name: "Weekly", items }],
    history: items,
  });
  return { ...runtime.reduxStore, runtime, listId: getList(runtime).header.id };
}

const MILK_AND_DONE_TEA = [{ name: "Milk" }, { name: "Tea", checked: true }];
const BATCH = [
  { name: "milk" },
  { name: "Tea" },
  { name: "Jam" },
  { name: "JAM" },
];

test("inputs merge with open items and each other, and replace done items", async () => {
  const { runtime, dispatch, listId } = await setUpList(MILK_AND_DONE_TEA);

  dispatch(addItems(listId, BATCH));

  expect(getItems(runtime)).toMatchObject([
    { name: "Milk", quantity: 2 },
    { name: "Tea", checked: false },
    { name: "Jam", quantity: 2 },
  ]);
});

test("a checked input gets a done row beside its open duplicate", async () => {
  const { runtime, dispatch, listId } = await setUpList([{ name: "Milk" }]);

  dispatch(addItems(listId, [{ name: "Milk", checked: true }]));

  expect(getItems(runtime)).toMatchObject([
    { quantity: 1, checked: false },
    { checked: true, checkedAt: Date.now() },
  ]);
});

test("a batch that does not fit adds nothing and names the limit", async () => {
  const { runtime, dispatch, listId } = await setUpList([{ name: "Milk" }]);
  const inputs = Array.from({ length: MAX_ITEM_COUNT }, (_, index) => ({
    name: `Item ${index}`,
  }));

  expect(dispatch(addItems(listId, inputs))).toMatchObject({
    message: expect.stringContaining("1,000 items"),
  });
  expect(getItems(runtime)).toHaveLength(1);
});

describe("Undo", () => {
  test("restores the list", async () => {
    const { runtime, dispatch, listId } = await setUpList(MILK_AND_DONE_TEA);
    dispatch(addItems(listId, BATCH));

    undoLastAction(runtime);

    expect(getItems(runtime)).toMatchObject([
      { name: "Milk", quantity: 1 },
      { name: "Tea", checked: true },
    ]);
  });

  test("restores the history", async () => {
    const { runtime, dispatch, getState, listId } = await setUpList([
      { name: "Milk" },
    ]);
    dispatch(
      addItems(listId, [{ name: "Milk", quantity: 6 }, { name: "Jam" }]),
    );

    undoLastAction(runtime);

    expect(getState().history.entries).toMatchObject([
      { displayName: "Milk", lastQuantity: 1, useCount: 1 },
    ]);
  });

  test("deletes the stores that were created for the batch", async () => {
    const { runtime, dispatch, getState, listId } = await setUpList();
    const storeIds = selectSortedStores(getState()).map((store) => store.id);
    dispatch(addItems(listId, BATCH, storeIds));

    undoLastAction(runtime);

    expect(selectSortedStores(getState())).toEqual([]);
  });

  test("is withdrawn once an added item has been edited", async () => {
    const { runtime, dispatch, getState, listId } = await setUpList();
    dispatch(addItems(listId, BATCH));

    dispatch(updateItem(getItem(runtime, "Jam"), { note: "Apricot" }));

    expect(getState().toast.current).toBeNull();
  });
});
