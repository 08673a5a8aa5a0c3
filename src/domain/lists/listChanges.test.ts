import { buildContext, buildItem, buildList } from "@test/builders";

import { createTombstone } from "../records/tombstone";
import { applyLocalChanges, mergeListChanges } from "./listChanges";

const milk = buildItem("Milk");
const sharedList = buildList([], { isShared: true });

test("the outbox holds one entry per record, in edit order, with the latest change tag", () => {
  const added = applyLocalChanges(
    sharedList,
    { items: [milk, buildItem("Tea")] },
    "first",
  );

  const { outbox } = applyLocalChanges(
    added,
    { items: [createTombstone(milk.id, buildContext())] },
    "second",
  );

  expect(outbox).toEqual([
    {
      recordId: "Tea",
      recordType: "item",
      changeTag: "first",
      pendingOp: "upsert",
    },
    {
      recordId: "Milk",
      recordType: "item",
      changeTag: "second",
      pendingOp: "delete",
    },
  ]);
});

test("a record that did not change is not enqueued", () => {
  const list = buildList([milk], { isShared: true });

  const { outbox } = applyLocalChanges(
    list,
    { items: [milk, buildItem("Tea")] },
    "tag",
  );

  expect(outbox.map((entry) => entry.recordId)).toEqual(["Tea"]);
});

test("an edit of a private list is not enqueued", () => {
  expect(
    applyLocalChanges(buildList(), { items: [milk] }, "tag").outbox,
  ).toEqual([]);
});

test("a remote change is not enqueued", () => {
  expect(mergeListChanges(sharedList, { items: [milk] }).outbox).toEqual([]);
});
