import { buildItem, LIST_ID } from "@test/builders";
import { buildNumberedItems, buildSnapshot } from "@test/widgets/builders";

test("a snapshot holds the open items and counts the done ones", () => {
  const snapshot = buildSnapshot([
    buildItem("Milk", { storeId: "Market", quantity: 2, unit: "l" }),
    buildItem("Jam", { checked: true }),
  ]);

  expect(snapshot).toEqual({
    listId: LIST_ID,
    listName: "Weekly",
    items: [
      {
        name: "Milk",
        amount: { quantity: 2, unit: "l" },
        storeName: "Market",
        colorIndex: 0,
      },
    ],
    doneCount: 1,
    totalCount: 2,
    writtenAt: 2000,
  });
});

test("items follow store order, then item order, with No store last", () => {
  const { items } = buildSnapshot([
    buildItem("Tea"),
    buildItem("Bread", { storeId: "Bakery" }),
    buildItem("Eggs", { storeId: "Market", sortIndex: 2 }),
    buildItem("Milk", { storeId: "Market", sortIndex: 1 }),
  ]);

  expect(items.map((item) => item.name)).toEqual([
    "Milk",
    "Eggs",
    "Bread",
    "Tea",
  ]);
});

test("an item of a deleted store has no store name or colour", () => {
  const { items } = buildSnapshot([buildItem("Tea", { storeId: "deleted" })]);

  expect(items).toMatchObject([{ storeName: null, colorIndex: null }]);
});

test("a snapshot holds at most 12 items", () => {
  expect(buildSnapshot(buildNumberedItems(1000)).items).toHaveLength(12);
});

test("a snapshot counts the items that it does not hold", () => {
  expect(buildSnapshot(buildNumberedItems(1000)).totalCount).toBe(1000);
});
