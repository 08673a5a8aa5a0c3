import { type ReactElement, useEffect } from "react";
import type { DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radii } from "@constants/theme";
import { useColors } from "@contexts/ThemeProvider";

const PULSE_DURATION_MS = 800;

type SkeletonProps = { width?: DimensionValue; height: number };

/** A pulsing block in the position of content that is loading. Reduce Motion stops the pulse. */
export function Skeleton({
  width = "100%",
  height,
}: SkeletonProps): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        {
          width,
          height,
          borderRadius: radii.card,
          backgroundColor: colors.border,
        },
        pulseStyle,
      ]}
    />
  );
}
