import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "@constants/theme";

/** Returns the scale at which text is drawn, which can be lower than the system's setting. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
