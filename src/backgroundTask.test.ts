import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { addItem } from "@state/items/addItemThunks";
import { getListKey } from "@storage/keys";
import { dropRequest } from "@test/fakes/backend/backendClient";
import { readReplicaContent } from "@test/iCloud/replicas";
import { runTimers } from "@test/sharing/runTimers";
import type { Device } from "@test/sharing/startDevice";
import {
  readItemNames,
  startPrivateList,
  startWithUnfetchedItem,
} from "@test/sharing/startSharedList";

import { registerBackgroundTask } from "./backgroundTask";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

function runBackgroundTask({ runtime }: Device) {
  registerBackgroundTask(runtime);
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  return executeTask({
    data: null,
    error: null,
    executionInfo: { taskName, eventId: "1" },
  });
}

test("the defined task is requested every 15 minutes", async () => {
  const { alex } = await startPrivateList();

  registerBackgroundTask(alex.runtime);

  expect(registerTaskAsync).toHaveBeenLastCalledWith(
    jest.mocked(defineTask).mock.lastCall![0],
    { minimumInterval: 15 },
  );
});

test("the task sends the outbox", async () => {
  const { server, alex, listId } = await startWithUnfetchedItem();
  alex.setOnline(false);
  alex.dispatch(addItem(listId, { name: "Tea" }));
  await runTimers();
  alex.setOnline(true);

  expect(await runBackgroundTask(alex)).toBe(BackgroundTaskResult.Success);

  expect(server.lists.get(listId)?.getItems()).toHaveLength(3);
});

test("the task fetches a change and has put it on the widgets when it ends", async () => {
  const { alex } = await startWithUnfetchedItem();
  expect(readItemNames(alex)).toEqual(["Milk"]);

  await runBackgroundTask(alex);

  expect(alex.services.widgetPublisher.getSnapshot()?.totalCount).toBe(2);
});

test("the task has saved a fetched change when it ends", async () => {
  const { alex, listId } = await startWithUnfetchedItem();

  expect(await runBackgroundTask(alex)).toBe(BackgroundTaskResult.Success);

  expect(alex.storage.values.get(getListKey(listId))).toContain("Jam");
});

test("the task has published a fetched change to iCloud when it ends", async () => {
  const { alex } = await startWithUnfetchedItem();

  await runBackgroundTask(alex);

  expect(JSON.stringify((await readReplicaContent(alex)).lists)).toContain(
    "Jam",
  );
});

test("an unreachable server fails the task", async () => {
  const { alex } = await startWithUnfetchedItem();
  alex.network.transport = dropRequest;

  expect(await runBackgroundTask(alex)).toBe(BackgroundTaskResult.Failed);
});

test("a failed task still rewrites the snapshot", async () => {
  const { alex } = await startWithUnfetchedItem();
  alex.network.transport = dropRequest;
  await runTimers(60_000);

  await runBackgroundTask(alex);

  expect(alex.services.widgetPublisher.getSnapshot()?.writtenAt).toBe(
    Date.now(),
  );
});
