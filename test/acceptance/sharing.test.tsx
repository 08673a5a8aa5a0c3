import { screen } from "@testing-library/react-native";

import { addItem } from "@state/items/addItemThunks";
import { pressButton, readRows, submitField } from "@test/renderApp";
import {
  dispatchOnDevice,
  renderJoinedList,
  renderShareSheet,
} from "@test/sharing/renderSharedList";

test("acceptance 9: a partner's addition raises the count of a list that is not open", async () => {
  const { alex, listId } = await renderJoinedList();
  await pressButton("Back");
  expect(screen.getByText("1/1 to buy")).toBeOnTheScreen();
  await pressButton("Recent list Hardware");

  await dispatchOnDevice(alex, addItem(listId, { name: "Apples" }));
  await pressButton("Back");

  expect(screen.getByText("2/2 to buy")).toBeOnTheScreen();
});

test("acceptance 12: without iCloud, Share says Sign in to iCloud to share and local use continues", async () => {
  await renderShareSheet("none");
  expect(screen.getByText("Sign in to iCloud to share")).toBeOnTheScreen();

  await pressButton("Close");
  await submitField("Add an item", "Tea");

  expect(readRows()).toEqual(["# No store", "Milk", "Tea"]);
});
