import { screen } from "@testing-library/react-native";

import { addItem } from "@state/items/addItemThunks";
import { setOnline } from "@test/fakes/netInfo";
import {
  openUrl,
  performAccessibilityAction,
  pressButton,
  pressCheckbox,
  pressRadio,
  readRows,
} from "@test/renderApp";
import {
  dispatchOnDevice,
  renderJoinedList,
  runAndRender,
} from "@test/sharing/renderSharedList";
import { getItem, getList } from "@test/startRuntime";

async function renderSharedTrip() {
  const setup = await renderJoinedList("sam", [
    { name: "Milk", storeName: "Market" },
    { name: "Buns", storeName: "Market" },
    { name: "Bread", storeName: "Bakery" },
  ]);
  await pressButton("Shop Market");
  return setup;
}

test("an offline check-off and move reach the partner", async () => {
  const { alex } = await renderSharedTrip();
  await runAndRender(() => setOnline(false));
  await pressCheckbox("Milk");
  await performAccessibilityAction("Buns", "Not here");
  await pressRadio("Bakery");
  expect(screen.getByRole("status")).toHaveTextContent(/2 changes waiting/);

  await runAndRender(() => setOnline(true));

  expect(getItem(alex.runtime, "Milk").checked).toBe(true);
  expect(getItem(alex.runtime, "Buns").storeId).toBe(
    getItem(alex.runtime, "Bread").storeId,
  );
});

test("a partner's addition appears and is announced", async () => {
  const { alex, listId } = await renderSharedTrip();

  await dispatchOnDevice(alex, addItem(listId, { name: "Jam" }));

  expect(readRows()).toContain("Jam");
  expect(screen.getByText("Alex added Jam")).toBeOnTheScreen();
});

test("a trip ends when its list is no longer shared", async () => {
  const { alex, listId, runtime } = await renderSharedTrip();

  await runAndRender(() => alex.runtime.sharing.stopSharing(listId));

  expect(screen.getByText("This list is no longer shared")).toBeOnTheScreen();
  expect(runtime.reduxStore.getState().settings.activeTrip).toBeNull();
});

test("a list that a widget opened stays on screen when the trip under it is no longer shared", async () => {
  const { alex, listId, runtime } = await renderSharedTrip();
  await openUrl(`punnet://lists/${getList(runtime, "Hardware").header.id}`);

  await runAndRender(() => alex.runtime.sharing.stopSharing(listId));

  expect(screen.getByRole("heading", { name: "Hardware" })).toBeOnTheScreen();
});
