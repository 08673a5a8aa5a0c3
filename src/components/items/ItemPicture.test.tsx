import { screen } from "@testing-library/react-native";

import { renderOpenList } from "@test/renderApp";

test.each([
  ["Eggs", "🥚"],
  ["eggplant", "🍆"],
  ["shea butter", "S"],
])("the row of %j shows %s", async (name, picture) => {
  await renderOpenList([{ name }]);

  expect(
    screen.getByText(picture, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
