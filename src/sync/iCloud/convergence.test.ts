import { groupItemsByStore } from "@domain/items/groupItems";
import { clearHistory } from "@state/history/clearHistory";
import { addItem } from "@state/items/addItemThunks";
import { deleteItem } from "@state/items/deleteItemThunks";
import { toggleItem, updateItem } from "@state/items/editItemThunks";
import { deleteList } from "@state/lists/listThunks";
import {
  selectSortedStores,
  selectStoreIndex,
} from "@state/stores/storeSelectors";
import { createStore, deleteStore } from "@state/stores/storeThunks";
import {
  editWhileOffline,
  readHistoryNames,
  runICloudSyncs,
  startTwoPhones,
} from "@test/iCloud/startTwoPhones";
import { runTimers } from "@test/sharing/runTimers";
import type { Device } from "@test/sharing/startDevice";
import { readItemNames, unwrapResult } from "@test/sharing/startSharedList";
import { getItem, getItems, getList } from "@test/startRuntime";

test("lists, stores and history reach a second phone", async () => {
  const { alex, secondPhone, listId } = await startTwoPhones();

  alex.dispatch(addItem(listId, { name: "Tea" }));
  await runICloudSyncs();

  expect(readItemNames(secondPhone)).toEqual(["Milk", "Tea"]);
  expect(secondPhone.state.stores).toEqual(alex.state.stores);
  expect(readHistoryNames(secondPhone)).toEqual(["Tea"]);
});

test("offline edits to different fields of one item are both kept", async () => {
  const { alex, secondPhone } = await startTwoPhones();
  const milk = getItem(alex.runtime, "Milk");

  await editWhileOffline(secondPhone, () => {
    alex.dispatch(toggleItem(milk));
    secondPhone.dispatch(updateItem(milk, { note: "Oat" }));
  });

  expect(getItem(alex.runtime, "Milk")).toMatchObject({
    checked: true,
    note: "Oat",
  });
  expect(getList(secondPhone.runtime)).toEqual(getList(alex.runtime));
});

test("an item's deletion beats an offline edit", async () => {
  const { alex, secondPhone } = await startTwoPhones();
  const milk = getItem(alex.runtime, "Milk");

  await editWhileOffline(secondPhone, () => {
    alex.dispatch(deleteItem(milk));
    secondPhone.dispatch(updateItem(milk, { note: "Oat" }));
  });

  expect([alex, secondPhone].flatMap(readItemNames)).toEqual([]);
});

test("same-named stores from two phones form one group with both items", async () => {
  const { alex, secondPhone, listId } = await startTwoPhones([]);
  function addInNewStore(phone: Device, storeName: string, name: string) {
    const store = unwrapResult(
      phone.dispatch(createStore({ name: storeName })),
    );
    phone.dispatch(addItem(listId, { name, storeId: store.id }));
  }
  const readGroups = ({ runtime, state }: Device) =>
    groupItemsByStore(getItems(runtime), selectStoreIndex(state, listId));

  await editWhileOffline(secondPhone, () => {
    addInNewStore(alex, "Deli", "Ham");
    addInNewStore(secondPhone, "deli", "Brie");
  });

  expect(readGroups(alex)).toMatchObject([
    { store: { name: expect.stringMatching(/deli/i) }, items: { length: 2 } },
  ]);
  expect(readGroups(secondPhone)).toEqual(readGroups(alex));
});

test("a deleted store is deleted on the other phone", async () => {
  const { alex, secondPhone } = await startTwoPhones();

  alex.dispatch(deleteStore(selectSortedStores(alex.state)[0]!.id));
  await runICloudSyncs();

  expect(selectSortedStores(secondPhone.state)).toMatchObject([
    { name: "Bakery" },
  ]);
});

test("a deleted list stays deleted although the other phone edited it", async () => {
  const { alex, secondPhone, listId } = await startTwoPhones();

  await editWhileOffline(secondPhone, () => {
    alex.dispatch(deleteList(listId));
    secondPhone.dispatch(addItem(listId, { name: "Tea" }));
  });

  expect(alex.state.lists.records).toEqual({});
  expect(secondPhone.state.lists).toEqual(alex.state.lists);
});

test("clearing history removes earlier entries on both phones and keeps later ones", async () => {
  const { alex, secondPhone, listId } = await startTwoPhones();

  await editWhileOffline(secondPhone, async () => {
    secondPhone.dispatch(addItem(listId, { name: "Tea" }));
    alex.dispatch(clearHistory());
    await runTimers(1000);
    secondPhone.dispatch(addItem(listId, { name: "Jam" }));
  });

  expect([alex, secondPhone].map(readHistoryNames)).toEqual([["Jam"], ["Jam"]]);
});

test("private sync sends the server nothing", async () => {
  const { alex, secondPhone, listId } = await startTwoPhones();

  alex.dispatch(addItem(listId, { name: "Tea" }));
  await runICloudSyncs();

  expect([...alex.network.requests, ...secondPhone.network.requests]).toEqual(
    [],
  );
});
