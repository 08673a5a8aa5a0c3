import { buildContext, buildItem } from "@test/builders";

import { editItem } from "./item";

const milk = buildItem("Milk");

test.each([
  [{ name: "Milk", note: "Oat" }, ["modifiedBy", "note"]],
  [{ quantity: 2 }, ["modifiedBy", "quantity", "unit"]],
  [{ checked: true }, ["checked", "checkedAt", "modifiedBy"]],
  [{ productId: "50487066" }, ["barcode", "modifiedBy", "productId"]],
])("editing %j stamps %j", (fields, expected) => {
  const { fieldVersions } = editItem(milk, fields, buildContext(2000));

  const stampedFields = Object.entries(fieldVersions).filter(
    ([, version]) => version === "0000000002000-0000000a",
  );
  expect(stampedFields.map(([name]) => name).sort()).toEqual(expected);
});

test("an edit that changes no value stamps nothing", () => {
  expect(editItem(milk, { name: "Milk" }, buildContext(2000))).toBe(milk);
});
