import { BARCODES } from "@dev/products/cannedReplies";
import { findHistoryEntry } from "@domain/history/history";
import { runTimers } from "@test/sharing/runTimers";
import type { Device } from "@test/sharing/startDevice";
import { startSharedList, unwrapResult } from "@test/sharing/startSharedList";
import { getItem, getItems } from "@test/startRuntime";

import { addItem } from "../items/addItemThunks";
import { deleteItem } from "../items/deleteItemThunks";
import { toggleItem, updateItem } from "../items/editItemThunks";
import { moveItemToStore } from "../items/relocateItemThunks";
import { selectProduct } from "../products/productSelectors";
import { selectSortedStores, selectStoreIndex } from "../stores/storeSelectors";
import { createStore, deleteStore, updateStore } from "../stores/storeThunks";
import { toastDismissed, toastQueued } from "../toast/toastSlice";
import { leaveList, mergeDuplicatePair } from "./sharingThunks";

const MARKET_MILK = [{ name: "Milk", quantity: 2, storeName: "Market" }];

const readStoreNames = ({ state }: Device, listId: string) =>
  selectStoreIndex(state, listId).stores.map((store) => store.name);
const getMarketId = ({ runtime }: Device) => getItem(runtime, "Milk").storeId!;

describe("stores", () => {
  test("a partner gets only the stores that the list uses", async () => {
    const { sam, listId } = await startSharedList(MARKET_MILK);

    expect(readStoreNames(sam, listId)).toEqual(["Market"]);
  });

  test("a list's stores do not become the partner's own", async () => {
    const { sam } = await startSharedList(MARKET_MILK);

    expect(selectSortedStores(sam.state)).toEqual([]);
  });

  test("a renamed store is renamed for the partner", async () => {
    const { alex, sam, listId } = await startSharedList(MARKET_MILK);

    alex.dispatch(updateStore(getMarketId(alex), { name: "Deli" }));
    await runTimers();

    expect(readStoreNames(sam, listId)).toEqual(["Deli"]);
  });

  test("a deleted store is deleted for the partner", async () => {
    const { alex, sam, listId } = await startSharedList(MARKET_MILK);

    alex.dispatch(deleteStore(getMarketId(alex)));
    await runTimers();

    expect(readStoreNames(sam, listId)).toEqual([]);
  });

  test("two people's stores of one name read as one", async () => {
    const { alex, sam, listId } = await startSharedList(MARKET_MILK);
    const store = unwrapResult(sam.dispatch(createStore({ name: "market" })));

    sam.dispatch(addItem(listId, { name: "Jam", storeId: store.id }));
    await runTimers();

    expect(
      selectStoreIndex(alex.state, listId).storesById.get(store.id)?.id,
    ).toBe(getMarketId(alex));
  });

  test("store copies stay when sharing stops", async () => {
    const { alex, sam, listId } = await startSharedList(MARKET_MILK);

    await alex.runtime.sharing.stopSharing(listId);
    await runTimers();

    expect(readStoreNames(sam, listId)).toEqual(["Market"]);
  });
});

describe("history", () => {
  function moveToDeli(device: Device, name: string) {
    const store = unwrapResult(device.dispatch(createStore({ name: "Deli" })));
    device.dispatch(moveItemToStore(getItem(device.runtime, name), store));
  }
  const readUsualStore = ({ state }: Device, name: string) =>
    findHistoryEntry(state.history, name)?.lastStoreName;

  test("a partner's move keeps the usual store", async () => {
    const { alex, sam } = await startSharedList(MARKET_MILK);

    moveToDeli(alex, "Milk");
    await runTimers();

    expect(readUsualStore(sam, "Milk")).toBe("Market");
  });

  test("a partner's edit of a moved item keeps the usual store", async () => {
    const { alex, sam } = await startSharedList(MARKET_MILK);
    moveToDeli(alex, "Milk");
    await runTimers();

    alex.dispatch(updateItem(getItem(alex.runtime, "Milk"), { quantity: 3 }));
    await runTimers();

    expect(readUsualStore(sam, "Milk")).toBe("Market");
  });

  test("an item that arrives already moved keeps the usual store", async () => {
    const { alex, sam, listId } = await startSharedList(MARKET_MILK);
    const storeId = getMarketId(alex);
    alex.dispatch(deleteItem(getItem(alex.runtime, "Milk")));

    alex.dispatch(addItem(listId, { name: "Milk", storeId }));
    moveToDeli(alex, "Milk");
    await runTimers();

    expect(readUsualStore(sam, "Milk")).toBe("Market");
  });

  test("the first store that a partner gives an item is remembered", async () => {
    const { alex, sam } = await startSharedList([{ name: "Jam" }]);

    moveToDeli(alex, "Jam");
    await runTimers();

    expect(readUsualStore(sam, "Jam")).toBe("Deli");
  });

  test("a partner's item is remembered with its store and quantity", async () => {
    const { sam } = await startSharedList(MARKET_MILK);

    expect(findHistoryEntry(sam.state.history, "Milk")).toMatchObject({
      lastStoreName: "Market",
      lastQuantity: 2,
    });
  });

  test("the echo of one's own item does not count as a use", async () => {
    const { alex, listId } = await startSharedList();

    alex.dispatch(addItem(listId, { name: "Tea" }));
    await runTimers();

    expect(findHistoryEntry(alex.state.history, "Tea")?.useCount).toBe(1);
  });

  test("a partner's check-off does not count as a use", async () => {
    const { alex, sam, listId } = await startSharedList();
    alex.dispatch(addItem(listId, { name: "Tea" }));
    await runTimers();

    sam.dispatch(toggleItem(getItem(sam.runtime, "Tea")));
    await runTimers();

    expect(findHistoryEntry(alex.state.history, "Tea")?.useCount).toBe(1);
  });

  test("a quantity that a partner edits down to 1 is remembered", async () => {
    const { alex, sam } = await startSharedList([
      { name: "Milk", quantity: 6 },
    ]);

    alex.dispatch(updateItem(getItem(alex.runtime, "Milk"), { quantity: 1 }));
    await runTimers();

    expect(sam.state.history.entries).toMatchObject([{ lastQuantity: 1 }]);
  });
});

test("a partner's scanned item gets its product details", async () => {
  const { alex, sam, listId } = await startSharedList();
  const barcode = BARCODES.granola;

  sam.dispatch(
    addItem(listId, { name: "Granola", barcode, productId: barcode }),
  );
  await runTimers(10);

  expect(selectProduct(alex.state, barcode)?.details?.name).toBe("Oat granola");
});

test("two people who merge the same duplicates at once keep one row with the sum", async () => {
  const { alex, sam, listId } = await startSharedList([]);
  const devices = [alex, sam];
  for (const device of devices)
    device.dispatch(addItem(listId, { name: "Jam" }));
  await runTimers();

  for (const device of devices)
    device.dispatch(mergeDuplicatePair(getItem(device.runtime, "Jam")));
  await runTimers();

  expect(getItems(alex.runtime)).toMatchObject([{ name: "Jam", quantity: 2 }]);
});

test("a delete that follows a delivered edit shows no toast", async () => {
  const { alex, sam } = await startSharedList();
  alex.dispatch(updateItem(getItem(alex.runtime, "Milk"), { note: "Whole" }));
  await runTimers();

  sam.dispatch(deleteItem(getItem(sam.runtime, "Milk")));
  await runTimers();

  expect(alex.state.toast.current).toBeNull();
});

test("an Add again offer waits behind the user's own Undo", async () => {
  const { alex, sam } = await startSharedList([
    { name: "Milk" },
    { name: "Tea" },
  ]);
  sam.dispatch(deleteItem(getItem(sam.runtime, "Milk")));
  alex.dispatch(updateItem(getItem(alex.runtime, "Milk"), { note: "Whole" }));
  alex.dispatch(toggleItem(getItem(alex.runtime, "Tea")));
  await runTimers();
  const firstLabel = alex.state.toast.current?.action?.label;

  alex.dispatch(toastDismissed());

  expect([firstLabel, alex.state.toast.current?.action?.label]).toEqual([
    "Undo",
    "Add again",
  ]);
});

test("leaving a list dismisses its Undo and the toast queued behind it", async () => {
  const { sam, listId } = await startSharedList();
  sam.dispatch(toggleItem(getItem(sam.runtime, "Milk")));
  sam.dispatch(toastQueued({ message: "Alex added Yeast" }));

  sam.dispatch(leaveList(listId));

  expect(sam.state.toast).toEqual({ current: null, queue: [] });
});
