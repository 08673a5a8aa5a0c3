import {
  buildCollection,
  buildContext,
  buildItem,
  buildList,
  buildStore,
  LIST_ID,
} from "@test/builders";

import { editRecord } from "../records/editRecord";
import { createTombstone } from "../records/tombstone";
import { copyStoresIntoList } from "./copyStoresIntoList";
import type { Store } from "./types";

const market = buildStore("Market");
const items = [buildItem("Milk", { storeId: market.id })];
const listWithCopy = buildList(items, {
  isShared: true,
  listStores: buildCollection([{ ...market, listId: LIST_ID }]),
});

test("a shared list gets copies of only the stores that its items use", () => {
  const list = copyStoresIntoList(
    buildList(items, { isShared: true }),
    buildCollection([market, buildStore("Chemist")]),
    "tag",
  );

  expect(Object.keys(list.listStores.records)).toEqual(["Market"]);
});

test("a private list gets no copies", () => {
  const list = buildList(items);

  expect(copyStoresIntoList(list, buildCollection([market]), "tag")).toBe(list);
});

test("a renamed store updates and enqueues its copy", () => {
  const renamed = editRecord(market, { name: "Co-op" }, buildContext(2000));

  expect(
    copyStoresIntoList(listWithCopy, buildCollection([renamed]), "tag"),
  ).toMatchObject({
    listStores: { records: { Market: { name: "Co-op" } } },
    outbox: [{ recordId: "Market", recordType: "listStore" }],
  });
});

test("a deleted store deletes its copy", () => {
  const tombstone = createTombstone(market.id, buildContext());

  expect(
    copyStoresIntoList(listWithCopy, buildCollection<Store>([tombstone]), "tag")
      .listStores,
  ).toEqual({
    records: {},
    tombstones: { Market: tombstone },
  });
});
