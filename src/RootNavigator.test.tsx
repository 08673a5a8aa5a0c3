import { act, screen } from "@testing-library/react-native";

import { deleteList } from "@state/lists/listThunks";
import {
  advanceTime,
  fillField,
  openUrl,
  pressButton,
  renderApp,
} from "@test/renderApp";
import { getList } from "@test/startRuntime";

async function renderTwoLists() {
  const runtime = await renderApp({
    lists: [{ name: "Weekly", items: [{ name: "Milk" }] }, { name: "Party" }],
  });
  const getListId = (name: string) => getList(runtime, name).header.id;
  const openListLink = (name: string) =>
    openUrl(`punnet://lists/${getListId(name)}`);
  await openListLink("Weekly");
  return { runtime, getListId, openListLink };
}

test("a link to another list keeps the draft in an open editor", async () => {
  const { openListLink } = await renderTwoLists();
  await pressButton("Edit Milk");
  fillField("Note", "Oat");

  await openListLink("Party");
  await pressButton("Back");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Oat");
});

test("a link to the open list adds no screen", async () => {
  const { openListLink } = await renderTwoLists();

  await openListLink("Weekly");
  await pressButton("Back");

  expect(screen.getByRole("heading", { name: "Lists" })).toBeOnTheScreen();
});

test("a linked list stays on screen when the list under it is deleted", async () => {
  const { runtime, getListId, openListLink } = await renderTwoLists();
  await pressButton("Shop No store");
  await openListLink("Party");

  act(() => runtime.reduxStore.dispatch(deleteList(getListId("Weekly"))));
  await advanceTime(0);

  expect(screen.getByRole("heading", { name: "Party" })).toBeOnTheScreen();
});

test("a link to a list that no longer exists keeps the draft in an open editor", async () => {
  await renderTwoLists();
  await pressButton("Edit Milk");
  fillField("Note", "Oat");

  await openUrl("punnet://lists/deleted");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Oat");
});

test("a link to the list being shopped stays in the trip", async () => {
  const { openListLink } = await renderTwoLists();
  await pressButton("Shop No store");

  await openListLink("Weekly");

  expect(screen.getByText("1 left · Weekly")).toBeOnTheScreen();
});
