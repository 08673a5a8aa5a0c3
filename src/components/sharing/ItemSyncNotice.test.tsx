import { fireEvent, screen } from "@testing-library/react-native";

import { addItem } from "@state/items/addItemThunks";
import { mergeDuplicatePair } from "@state/sharing/sharingThunks";
import { pressButton, readRows, submitField } from "@test/renderApp";
import { renderJoinedList, runAndRender } from "@test/sharing/renderSharedList";
import { readItemNames } from "@test/sharing/startSharedList";
import { getItems } from "@test/startRuntime";

async function renderConcurrentAdditions() {
  const { alex, runtime, listId } = await renderJoinedList("sam", []);
  await runAndRender(() => {
    alex.dispatch(addItem(listId, { name: "Jam" }));
    runtime.reduxStore.dispatch(addItem(listId, { name: "Jam" }));
  });
  return alex;
}

const pressMerge = () =>
  runAndRender(() =>
    fireEvent.press(screen.getAllByLabelText("Merge Jam")[0]!),
  );

test("a name that two people add at once keeps both rows, marked Added twice", async () => {
  await renderConcurrentAdditions();

  expect(readRows()).toEqual(["# No store", "Jam", "Jam"]);
  expect(screen.getAllByText("Added twice")).toHaveLength(2);
});

test("Merge leaves one row with the sum, for everyone", async () => {
  const alex = await renderConcurrentAdditions();

  await pressMerge();

  expect(getItems(alex.runtime)).toMatchObject([{ quantity: 2 }]);
});

test("a check-off that loses to a partner's Merge can be repeated from a toast", async () => {
  const alex = await renderConcurrentAdditions();
  await runAndRender(() => {
    alex.dispatch(mergeDuplicatePair(getItems(alex.runtime)[0]!));
    fireEvent.press(screen.getAllByRole("checkbox")[1]!);
  });

  await runAndRender(() => fireEvent.press(screen.getByLabelText("Check off")));

  expect(readItemNames(alex)).toEqual(["Jam (done)"]);
});

test("Undo of a merge restores both rows", async () => {
  const alex = await renderConcurrentAdditions();
  await pressMerge();

  await pressButton("Undo");

  expect(getItems(alex.runtime)).toMatchObject([
    { quantity: 1 },
    { quantity: 1 },
  ]);
});

test("an item that the server refuses is marked, and can be retried", async () => {
  const { server, alex } = await renderJoinedList();
  server.limits.maxItemCount = 1;
  await submitField("Add an item", "Tea");
  expect(screen.getByText("Couldn't be shared")).toBeOnTheScreen();

  server.limits.maxItemCount = 2;
  await pressButton("Retry Tea");

  expect(readItemNames(alex)).toEqual(["Milk", "Tea"]);
});
