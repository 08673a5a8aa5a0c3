import { act, screen } from "@testing-library/react-native";

import type { ShoppingList } from "@domain/lists/types";
import { listChanged } from "@state/lists/listsSlice";
import { getListKey, STORES_KEY } from "@storage/keys";
import { WRITE_RETRY_DELAY_MS } from "@storage/storageWriter";
import { deviceStorage } from "@test/fakes/asyncStorage";
import {
  advanceTime,
  pressButton,
  readRows,
  renderApp,
  renderOpenList,
  restartApp,
  submitField,
} from "@test/renderApp";
import { getList } from "@test/startRuntime";

const UNSAVED_TITLE = "Your latest changes aren't saved yet";

test("a restart shows the items added before it", async () => {
  const runtime = await renderOpenList();
  await submitField("Add an item", "Tea");

  await restartApp(runtime);
  await pressButton("Weekly");

  expect(readRows()).toEqual(["# No store", "Tea"]);
});

test("a corrupt list is reported", async () => {
  deviceStorage.values.set(getListKey("broken"), "{");

  await renderApp();

  expect(screen.getByText("Couldn't open 1 list")).toBeOnTheScreen();
});

test("a read-only value is reported with its consequence", async () => {
  deviceStorage.values.set(STORES_KEY, '{"schemaVersion":2}');

  await renderApp();

  expect(
    screen.getByText(/Update the app.*changes to your stores won't be saved/),
  ).toBeOnTheScreen();
});

test("a failed save is shown until its retry succeeds", async () => {
  await renderOpenList();
  deviceStorage.isFull = true;
  await submitField("Add an item", "Tea");
  expect(screen.getByText(UNSAVED_TITLE)).toBeOnTheScreen();

  deviceStorage.isFull = false;
  await advanceTime(WRITE_RETRY_DELAY_MS);

  expect(screen.queryByText(UNSAVED_TITLE)).toBeNull();
});

describe("after a logged error", () => {
  beforeEach(() => void jest.spyOn(console, "error").mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  test("Try again repeats a failed load", async () => {
    const runtime = await renderApp({ lists: [{ name: "Weekly" }] });
    deviceStorage.isUnavailable = true;
    await restartApp(runtime);

    deviceStorage.isUnavailable = false;
    await pressButton("Try again");

    expect(screen.getByText("Weekly")).toBeOnTheScreen();
  });

  test("Try again recovers from a render error", async () => {
    const runtime = await renderApp({ lists: [{ name: "Weekly" }] });
    const list = getList(runtime);
    act(
      () =>
        void runtime.reduxStore.dispatch(
          listChanged({
            ...list,
            header: { ...list.header, name: {} },
          } as ShoppingList),
        ),
    );
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

    act(() => void runtime.reduxStore.dispatch(listChanged(list)));
    await pressButton("Try again");

    expect(screen.getByText("Weekly")).toBeOnTheScreen();
  });
});
