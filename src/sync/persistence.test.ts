import { addItem } from "@state/items/addItemThunks";
import { moveItemToList } from "@state/items/relocateItemThunks";
import { selectSortedLists } from "@state/lists/listSelectors";
import { deleteList } from "@state/lists/listThunks";
import { listOpened } from "@state/settings/settingsSlice";
import { createStore } from "@state/stores/storeThunks";
import { getListKey, HISTORY_KEY, STORES_KEY } from "@storage/keys";
import { WRITE_RETRY_DELAY_MS } from "@storage/storageWriter";
import { deviceStorage } from "@test/fakes/asyncStorage";
import {
  getItem,
  getItems,
  getList,
  restartRuntime,
  startRuntime,
} from "@test/startRuntime";

import type { Runtime } from "../runtime";

async function setUpHousehold() {
  const runtime = await startRuntime({
    storeNames: ["Market"],
    lists: [
      { name: "Weekly", items: [{ name: "Milk", storeName: "Market" }] },
      { name: "Party" },
    ],
  });
  const listId = getList(runtime).header.id;
  return {
    runtime,
    dispatch: runtime.reduxStore.dispatch,
    listId,
    listKey: getListKey(listId),
  };
}

test("lists, stores, history and settings survive a restart", async () => {
  const { runtime, dispatch, listId } = await setUpHousehold();
  dispatch(
    addItem(listId, {
      name: "__proto__",
      quantity: 1.5,
      unit: "kg",
      note: "🍎",
    }),
  );
  dispatch(listOpened(listId));
  const { lists, stores, history, settings } = runtime.reduxStore.getState();

  const restarted = await restartRuntime(runtime);

  expect(restarted.reduxStore.getState()).toMatchObject({
    lists,
    stores,
    history,
    settings,
  });
});

test("a deleted list leaves only its tombstone in storage", async () => {
  const { dispatch, listId, listKey } = await setUpHousehold();

  dispatch(deleteList(listId));
  await jest.advanceTimersByTimeAsync(0);

  expect(JSON.parse(deviceStorage.values.get(listKey) ?? "")).toEqual({
    schemaVersion: 1,
    value: { id: listId, deletedAt: Date.now(), deletedBy: "" },
  });
});

test("edits in one tick write each changed key once", async () => {
  const { dispatch, listId, listKey } = await setUpHousehold();
  deviceStorage.writtenKeys = [];

  dispatch(addItem(listId, { name: "Tea" }));
  dispatch(addItem(listId, { name: "Jam" }));
  await jest.advanceTimersByTimeAsync(0);

  expect(deviceStorage.writtenKeys).toEqual([listKey, HISTORY_KEY]);
});

test("a slow write cannot overwrite a later edit", async () => {
  const { runtime, dispatch, listId } = await setUpHousehold();
  deviceStorage.writeLatencyMs = 500;
  dispatch(addItem(listId, { name: "Tea" }));
  await jest.advanceTimersByTimeAsync(10);

  deviceStorage.writeLatencyMs = 0;
  dispatch(addItem(listId, { name: "Jam" }));
  await jest.advanceTimersByTimeAsync(500);

  expect(getItems(await restartRuntime(runtime))).toHaveLength(3);
});

test("a failed write is retried", async () => {
  const { runtime, dispatch, listId } = await setUpHousehold();
  deviceStorage.isFull = true;
  dispatch(addItem(listId, { name: "Tea" }));
  await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

  deviceStorage.isFull = false;
  await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

  expect(getItems(await restartRuntime(runtime))).toHaveLength(2);
});

test("a list that cannot be saved does not delay another list's edit in the same tick", async () => {
  const { runtime, dispatch, listId, listKey } = await setUpHousehold();
  deviceStorage.unwritableKeys.add(listKey);

  dispatch(addItem(listId, { name: "Tea" }));
  dispatch(addItem(getList(runtime, "Party").header.id, { name: "Cake" }));
  await jest.advanceTimersByTimeAsync(0);

  expect(getItems(await restartRuntime(runtime), "Party")).toMatchObject([
    { name: "Cake" },
  ]);
});

describe("an item moved to a list that cannot be saved", () => {
  async function moveMilkToParty() {
    const { runtime, dispatch, listId } = await setUpHousehold();
    const partyId = getList(runtime, "Party").header.id;
    deviceStorage.unwritableKeys.add(getListKey(partyId));
    dispatch(moveItemToList(getItem(runtime, "Milk"), partyId));
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
    return { runtime, dispatch, listId, partyId };
  }

  function readNamesByList({ reduxStore }: Runtime) {
    return Object.fromEntries(
      selectSortedLists(reduxStore.getState()).map(({ header, items }) => [
        header.name,
        Object.values(items.records).map((item) => item.name),
      ]),
    );
  }

  async function recoverStorage() {
    deviceStorage.unwritableKeys.clear();
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
  }

  test("is on its first list after a restart", async () => {
    const { runtime } = await moveMilkToParty();

    const restarted = await restartRuntime(runtime);

    expect(readNamesByList(restarted)).toEqual({ Weekly: ["Milk"], Party: [] });
  });

  test("also delays the later edits of its first list, whose write would erase it", async () => {
    const { runtime, dispatch, listId } = await moveMilkToParty();

    dispatch(addItem(listId, { name: "Tea" }));
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    const restarted = await restartRuntime(runtime);
    expect(readNamesByList(restarted).Weekly).toEqual(["Milk"]);
  });

  test("moves once the retry succeeds", async () => {
    const { runtime } = await moveMilkToParty();

    await recoverStorage();

    const restarted = await restartRuntime(runtime);
    expect(readNamesByList(restarted)).toEqual({ Weekly: [], Party: ["Milk"] });
  });

  test("can move back while a move in each direction is unsaved", async () => {
    const { runtime, dispatch, listId, partyId } = await moveMilkToParty();
    dispatch(addItem(listId, { name: "Tea" }));
    dispatch(moveItemToList(getItem(runtime, "Tea"), partyId));
    await jest.advanceTimersByTimeAsync(0);
    dispatch(moveItemToList(getItem(runtime, "Milk", "Party"), listId));

    await recoverStorage();

    const restarted = await restartRuntime(runtime);
    expect(readNamesByList(restarted)).toEqual({
      Weekly: ["Milk"],
      Party: ["Tea"],
    });
  });
});

describe.each([
  '{"schemaVersion":1,"val',
  "null",
  '{"schemaVersion":1,"value":{"header":7}}',
])("the corrupt list value %s", (text) => {
  test("does not cost the other lists", async () => {
    const { runtime, listKey } = await setUpHousehold();
    deviceStorage.values.set(listKey, text);

    const { reduxStore } = await restartRuntime(runtime);

    expect(selectSortedLists(reduxStore.getState())).toMatchObject([
      { header: { name: "Party" } },
    ]);
  });

  test("is kept under another key", async () => {
    const { runtime, listKey } = await setUpHousehold();
    deviceStorage.values.set(listKey, text);

    await restartRuntime(runtime);

    expect(
      deviceStorage.values.get(`punnet:quarantine:${Date.now()}:${listKey}`),
    ).toBe(text);
  });
});

test.each([
  ["has a newer schema version", '{"schemaVersion":2}', () => {}],
  [
    "could not be read",
    "unread",
    () => deviceStorage.unreadableKeys.add(STORES_KEY),
  ],
  ["could not be quarantined", "corrupt", () => (deviceStorage.isFull = true)],
])(
  "a value that %s is never overwritten",
  async (_description, text, injectFailure) => {
    deviceStorage.values.set(STORES_KEY, text);
    injectFailure();
    const { reduxStore } = await startRuntime();
    deviceStorage.isFull = false;

    reduxStore.dispatch(createStore({ name: "Deli" }));
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(deviceStorage.values.get(STORES_KEY)).toBe(text);
  },
);
