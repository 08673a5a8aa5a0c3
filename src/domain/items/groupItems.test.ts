import {
  buildCollection,
  buildItem,
  buildStore,
  LIST_ID,
} from "@test/builders";

import { buildStoreIndex } from "../stores/storeIndex";
import { groupItemsByStore } from "./groupItems";
import type { Item } from "./types";

const storeIndex = buildStoreIndex(
  buildCollection([{ ...buildStore("MARKET"), listId: LIST_ID }]),
  buildCollection([
    buildStore("Market", { sortIndex: 2 }),
    buildStore("Bakery", { sortIndex: 1 }),
  ]),
);

function describeGroups(items: Item[]) {
  return groupItemsByStore(items, storeIndex).map((group) => [
    group.store?.name,
    ...group.items.map((item) => item.name),
  ]);
}

test("groups follow store order, with No store last", () => {
  const items = [
    buildItem("Tea"),
    buildItem("Milk", { storeId: "Market" }),
    buildItem("Bread", { storeId: "Bakery" }),
  ];

  expect(describeGroups(items)).toEqual([
    ["Bakery", "Bread"],
    ["Market", "Milk"],
    [undefined, "Tea"],
  ]);
});

test("a partner's store with the same name key shares the user's group", () => {
  const items = [
    buildItem("Jam", { storeId: "MARKET" }),
    buildItem("Milk", { storeId: "Market" }),
  ];

  expect(describeGroups(items)).toEqual([["Market", "Jam", "Milk"]]);
});

test("an unknown store id means No store", () => {
  expect(describeGroups([buildItem("Tea", { storeId: "deleted" })])).toEqual([
    [undefined, "Tea"],
  ]);
});
