import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import { MOTION_DURATION_MS } from "@constants/theme";
import { useColors } from "@contexts/ThemeProvider";

type ScrimProps = { onPress: () => void; opacity?: number };

/** Dims and covers its earlier siblings. */
export function Scrim({ onPress, opacity = 1 }: ScrimProps): ReactElement {
  const colors = useColors();
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        tabIndex={-1}
        onPress={onPress}
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim, opacity },
        ]}
      />
    </Animated.View>
  );
}
