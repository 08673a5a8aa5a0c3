import type { ReactElement } from "react";
import { View } from "react-native";

import { getStoreColor, radii } from "@constants/theme";

type StoreDotProps = { colorIndex: number | undefined; size?: number };

export function StoreDot({
  colorIndex,
  size = 10,
}: StoreDotProps): ReactElement {
  return (
    <View
      testID="store-dot"
      style={{
        width: size,
        height: size,
        borderRadius: radii.round,
        backgroundColor: getStoreColor(colorIndex),
      }}
    />
  );
}
