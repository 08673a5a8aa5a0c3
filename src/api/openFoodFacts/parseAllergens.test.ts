import { parseAllergens } from "./parseAllergens";

test("tags map to the regulated allergens", () => {
  expect(
    parseAllergens({
      allergens_tags: ["en:nuts", "en:soybeans"],
      traces_tags: ["en:sesame-seeds"],
    }),
  ).toEqual({
    contained: ["soya", "treeNuts"],
    traces: ["sesame"],
    otherNames: [],
  });
});

test("free-text tags are kept as names", () => {
  expect(
    parseAllergens({ traces_tags: ["fr:pâte-d'arachide", "en:none"] })
      .otherNames,
  ).toEqual(["pâte d'arachide"]);
});

test("a malformed tag does not hide the others", () => {
  expect(
    parseAllergens({ allergens_tags: [7, null, "en:milk"], traces_tags: "" })
      .contained,
  ).toEqual(["milk"]);
});
