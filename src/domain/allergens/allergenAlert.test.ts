import { getAllergenAlert } from "./allergenAlert";
import type { ProductAllergens } from "./types";

const product: ProductAllergens = {
  contained: ["milk", "treeNuts"],
  traces: ["milk", "peanuts"],
  otherNames: [],
};

test("contained allergens lead, and other traces follow", () => {
  expect(getAllergenAlert(product, ["milk", "peanuts", "treeNuts"])).toEqual({
    level: "contains",
    title: "Contains milk, tree nuts",
    message: "May contain peanuts. Always check the pack.",
  });
});

test("a trace alone is May contain", () => {
  expect(getAllergenAlert(product, ["peanuts"]).title).toBe(
    "May contain peanuts",
  );
});

test.each([undefined, { contained: [], traces: [], otherNames: [] }])(
  "the allergens %j are missing data",
  (allergens) => {
    expect(getAllergenAlert(allergens, ["milk"]).title).toBe(
      "No allergen information",
    );
  },
);

test("an unlisted allergen keeps the warning and shows unrecognised names", () => {
  expect(
    getAllergenAlert({ ...product, otherNames: ["shellfish"] }, ["molluscs"])
      .message,
  ).toBe(
    "Product data can be incomplete. Its record also names shellfish. Always check the pack.",
  );
});

test("an unrecognised allergen name is not reported as no match", () => {
  expect(
    getAllergenAlert({ contained: [], traces: [], otherNames: ["wheat"] }, [
      "gluten",
    ]).title,
  ).toBe("Some allergens couldn't be checked");
});
