import { buildItem } from "@test/builders";

import { findDuplicatePairs } from "./findDuplicatePairs";

test("both rows of a pair are marked, and the older is the original", () => {
  const duplicate = { ...buildItem("Flour", { unit: "kg" }), createdAt: 2000 };
  const original = buildItem("flour", { quantity: 500, unit: "g" });

  expect(Object.fromEntries(findDuplicatePairs([duplicate, original]))).toEqual(
    {
      Flour: { original, duplicate },
      flour: { original, duplicate },
    },
  );
});

test.each([
  ["units that do not convert", { unit: "g" }],
  ["a sum past the limit", { quantity: 9999 }],
  ["a done item", { checked: true }],
] as const)("%s make no pair", (_, fields) => {
  expect(
    findDuplicatePairs([buildItem("Cream"), buildItem("cream", fields)]).size,
  ).toBe(0);
});
