import { getSearchText } from "../text/searchText";
import { CATALOGUE, getAllNames } from "./catalogue";
import { findCatalogueMatch } from "./findCatalogueMatch";

/** Joined sequences, and the emoji code points that Unicode 13 left unassigned. */
const NEWER_EMOJI =
  /[\u200D\u{1F6D8}-\u{1F6DF}\u{1F7F0}\u{1F979}\u{1F9CC}\u{1FA75}-\u{1FA77}\u{1FA7B}-\u{1FA7F}\u{1FA87}-\u{1FA8F}\u{1FAA9}-\u{1FAAF}\u{1FAB7}-\u{1FABF}\u{1FAC3}-\u{1FACF}\u{1FAD7}-\u{1FAFF}]/u;

test("no two entries share a name", () => {
  const names = CATALOGUE.flatMap(getAllNames).map(getSearchText);

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual(
    [],
  );
});

test("every name matches its own entry", () => {
  for (const entry of CATALOGUE) {
    const { aisle, emoji } = entry;
    for (const name of getAllNames(entry))
      expect({ name, ...findCatalogueMatch(name) }).toEqual({
        name,
        aisle,
        emoji,
      });
  }
});

test("no emoji is newer than Unicode 13", () => {
  expect(
    CATALOGUE.filter(({ emoji }) => NEWER_EMOJI.test(emoji ?? "")),
  ).toEqual([]);
});
