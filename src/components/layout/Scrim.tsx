import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import { MOTION_DURATION_MS } from "@constants/theme";
import { useColors } from "@contexts/ThemeProvider";

type ScrimProps = {
  onPress: () => void;
  opacity?: number;
  /** Makes the scrim a control for screen readers. */
  label?: string;
};

/** Dims and covers its earlier siblings. */
export function Scrim({
  onPress,
  opacity = 1,
  label,
}: ScrimProps): ReactElement {
  const colors = useColors();
  return (
    <Animated.View
      aria-hidden={label === undefined}
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label={label}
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
