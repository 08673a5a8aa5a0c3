import fc from "fast-check";

import { buildContext, buildItem } from "@test/builders";

import { editItem } from "../items/item";
import type { Item } from "../items/types";
import { mergeRecord } from "./mergeRecord";
import { createTombstone } from "./tombstone";
import type { Tombstone } from "./types";

const milk = buildItem("Milk");

test("concurrent edits of different fields are both kept", () => {
  const noted = editItem(milk, { note: "Oat" }, buildContext(3000));
  const checked = editItem(
    milk,
    { checked: true, checkedAt: 2000 },
    buildContext(2000),
  );

  expect(mergeRecord(noted, checked)).toMatchObject({
    note: "Oat",
    checked: true,
    updatedAt: 3000,
  });
});

test("a tombstone beats a later edit", () => {
  const tombstone = createTombstone(milk.id, buildContext(2000));

  expect(
    mergeRecord(editItem(milk, { note: "Oat" }, buildContext(3000)), tombstone),
  ).toBe(tombstone);
});

test("an edit made with a slow clock beats the value that its author saw", () => {
  const seen = editItem(
    milk,
    { note: "Oat" },
    buildContext(9000, { nonce: "ffffffff" }),
  );
  const edited = editItem(seen, { note: "Soya" }, buildContext(2000));

  expect(mergeRecord(seen, edited)).toMatchObject({
    note: "Soya",
    updatedAt: 9001,
  });
});

test("a stale record leaves the local object unchanged", () => {
  const edited = editItem(milk, { note: "Oat" }, buildContext(2000));

  expect(mergeRecord(edited, milk)).toBe(edited);
});

test("any order and repetition of the same edits gives the same record", () => {
  const edit = fc.record({
    now: fc.integer({ min: 0, max: 1003 }),
    fields: fc.option(
      fc.record(
        { note: fc.string(), quantity: fc.nat(), checked: fc.boolean() },
        { requiredKeys: [] },
      ),
      { freq: 20 },
    ),
  });
  const states = fc.array(edit, { minLength: 1 }).map((edits) =>
    edits.map(({ now, fields }, index) => {
      const context = buildContext(now, {
        nonce: String(index).padStart(8, "0"),
        authorId: `user${index}`,
      });
      return fields
        ? editItem(milk, fields, context)
        : createTombstone(milk.id, context);
    }),
  );
  const schedules = states.chain((ordered) =>
    fc.tuple(
      fc.constant(ordered),
      fc.shuffledSubarray([...ordered, ...ordered], {
        minLength: ordered.length * 2,
      }),
    ),
  );
  const mergeAll = (records: (Item | Tombstone)[]) =>
    records.reduce((merged, record) => mergeRecord<Item>(merged, record));

  fc.assert(
    fc.property(schedules, ([ordered, shuffled]) => {
      expect(mergeAll(shuffled)).toEqual(mergeAll(ordered));
    }),
    { seed: 1 },
  );
});
