import { renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { useFontScale } from "./useFontScale";

test.each([
  [1.3, 1.3],
  [3.5, 2],
])("a system font scale of %d gives %d", (fontScale, expected) => {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });

  const { result } = renderHook(useFontScale);

  expect(result.current).toBe(expected);
});
