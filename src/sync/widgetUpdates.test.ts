import { loadHousehold } from "@dev/samples/loadHousehold";
import { createMemoryWidgetPublisher } from "@dev/widgets/memoryWidgetPublisher";
import { addItem } from "@state/items/addItemThunks";
import { deleteList, updateList } from "@state/lists/listThunks";
import { settingsChanged } from "@state/settings/settingsSlice";
import { updateStore } from "@state/stores/storeThunks";
import { runICloudSyncs, startTwoPhones } from "@test/iCloud/startTwoPhones";
import { runTimers } from "@test/sharing/runTimers";
import type { Device } from "@test/sharing/startDevice";
import {
  startPrivateList,
  startSharedList,
} from "@test/sharing/startSharedList";
import { getItem, getList, startRuntime } from "@test/startRuntime";

async function readSnapshot({ services }: Device) {
  await runTimers(1);
  return services.widgetPublisher.getSnapshot();
}

async function startWithTwoLists() {
  const { alex } = await startPrivateList();
  alex.dispatch(loadHousehold({ lists: [{ name: "Party" }] }));
  return { alex, partyId: getList(alex.runtime, "Party").header.id };
}

test("a renamed list is republished", async () => {
  const { alex, listId } = await startPrivateList();
  await runTimers();

  alex.dispatch(updateList(listId, { name: "Monthly" }));

  expect((await readSnapshot(alex))?.listName).toBe("Monthly");
});

test("a store's new colour reaches the widgets of the owner and a partner", async () => {
  const { alex, sam } = await startSharedList([
    { name: "Milk", storeName: "Market" },
  ]);

  alex.dispatch(
    updateStore(getItem(alex.runtime, "Milk").storeId!, { colorIndex: 7 }),
  );

  for (const device of [alex, sam])
    expect((await readSnapshot(device))?.items).toMatchObject([
      { colorIndex: 7 },
    ]);
});

test("a partner's addition to a list that is not open updates the snapshot", async () => {
  const { alex, sam, listId } = await startSharedList();

  alex.dispatch(addItem(listId, { name: "Apples" }));

  expect((await readSnapshot(sam))?.totalCount).toBe(2);
});

test("an addition that arrives through iCloud updates the snapshot", async () => {
  const { alex, secondPhone, listId } = await startTwoPhones();

  alex.dispatch(addItem(listId, { name: "Apples" }));
  await runICloudSyncs();

  expect((await readSnapshot(secondPhone))?.totalCount).toBe(2);
});

test("an edit to another list publishes nothing", async () => {
  const { alex, partyId } = await startWithTwoLists();
  const snapshot = await readSnapshot(alex);

  alex.dispatch(addItem(partyId, { name: "Crisps" }));

  expect(await readSnapshot(alex)).toBe(snapshot);
});

test("deleting the chosen list shows the first list", async () => {
  const { alex, partyId } = await startWithTwoLists();
  alex.dispatch(settingsChanged({ widgetListId: partyId }));
  await runTimers();

  alex.dispatch(deleteList(partyId));

  expect((await readSnapshot(alex))?.listName).toBe("Weekly");
});

test("a list that is no longer shared leaves the widgets", async () => {
  const { alex, sam, listId } = await startSharedList();

  await alex.runtime.sharing.stopSharing(listId);

  expect(await readSnapshot(sam)).toBeNull();
});

test("a failing publisher does not stop the launch", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const widgetPublisher = createMemoryWidgetPublisher();
  widgetPublisher.publishSnapshot = () => {
    throw new Error("The app group is unavailable");
  };

  const runtime = await startRuntime({ services: { widgetPublisher } });

  expect(warn).toHaveBeenCalledTimes(1);
  expect(runtime.reduxStore.getState().storageStatus.loadState).toBe("loaded");
});
