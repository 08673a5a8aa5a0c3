import { splitAtMatch } from "./searchText";

test.each([
  ["Eggs", "eg", "[Eg]gs"],
  ["Veggie egg noodles", "EG", "Veggie [eg]g noodles"],
  ["Crème fraîche", "creme fra", "[Crème fra]îche"],
  ["Weiße Soße", "soss", "Weiße [Soß]e"],
  ["Semi-skimmed (organic)", "org", "Semi-skimmed ([org]anic)"],
  ["Goat’s cheese", "goats", "[Goat’s] cheese"],
  ["🥚 Eggs", "egg", "🥚 [Egg]s"],
  ["Nutmeg", "eg", "Nutmeg[]"],
])("%j split at %j is %j", (name, query, expected) => {
  const { before, match, after } = splitAtMatch(name, query);

  expect(`${before}[${match}]${after}`).toBe(expected);
});
