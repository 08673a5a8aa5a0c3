import { MAX_ITEM_COUNT } from "@constants/limits";
import { LIST_FULL_MESSAGE } from "@domain/items/duplicates";
import { getItem, getItems, getList, startRuntime } from "@test/startRuntime";
import { undoLastAction } from "@test/undoLastAction";

import { commitDeletions } from "../items/deleteItemThunks";
import { moveItemToList } from "../items/relocateItemThunks";
import { mergeDuplicatePair } from "../sharing/sharingThunks";

const OTHER_ITEMS = Array.from({ length: MAX_ITEM_COUNT - 1 }, (_, index) => ({
  name: `Item ${index}`,
}));

/** "Weekly" is one item past its limit, as concurrent adds can leave a shared list. */
function startWithOverfullList(names: [string, string]) {
  const items = [...names.map((name) => ({ name })), ...OTHER_ITEMS];
  return startRuntime({
    lists: [{ name: "Weekly", items }, { name: "Party" }],
  });
}

describe("an Undo of a move out of a list that is still full", () => {
  async function undoMove() {
    const runtime = await startWithOverfullList(["Tea", "Jam"]);
    runtime.reduxStore.dispatch(
      moveItemToList(
        getItem(runtime, "Tea"),
        getList(runtime, "Party").header.id,
      ),
    );
    undoLastAction(runtime);
    return runtime;
  }

  test("keeps the item on its new list", async () => {
    const runtime = await undoMove();

    expect(getItems(runtime, "Party")).toMatchObject([{ name: "Tea" }]);
  });

  test("names the limit", async () => {
    const { reduxStore } = await undoMove();

    expect(reduxStore.getState().toast.current?.message).toBe(
      LIST_FULL_MESSAGE,
    );
  });

  test("completes on Try again once there is room", async () => {
    const runtime = await undoMove();
    const jam = getItem(runtime, "Jam");
    runtime.reduxStore.dispatch(commitDeletions(jam.listId, [jam]));

    undoLastAction(runtime);

    expect(getItems(runtime).at(-1)?.name).toBe("Tea");
    expect(getItems(runtime, "Party")).toEqual([]);
  });
});

test("an Undo of a merge on a list that is still full keeps the summed quantity", async () => {
  const runtime = await startWithOverfullList(["Tea", "Tea"]);
  runtime.reduxStore.dispatch(mergeDuplicatePair(getItem(runtime, "Tea")));

  undoLastAction(runtime);

  expect(getItems(runtime).filter(({ name }) => name === "Tea")).toMatchObject([
    { quantity: 2 },
  ]);
});
