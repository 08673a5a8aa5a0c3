import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedProps,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, G, Path } from "react-native-svg";

import { type ColorName, MOTION_DURATION_MS } from "@constants/theme";
import { useColors } from "@contexts/ThemeProvider";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING = { cx: 18, cy: 18, r: 15.75, fill: "none", strokeWidth: 4.5 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

type ProgressRingProps = {
  fraction: number;
  size?: number;
  trackColor?: ColorName;
};

/** Decorative: the text beside it states the same progress. `fraction` is from 0 to 1. */
export function ProgressRing({
  fraction,
  size = 36,
  trackColor = "tile",
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - fraction), {
      duration: MOTION_DURATION_MS,
    }),
  }));
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 36 36">
        <Circle {...RING} stroke={colors[trackColor]} />
        <G transform="rotate(-90 18 18)" opacity={fraction === 0 ? 0 : 1}>
          <AnimatedCircle
            {...RING}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
          />
        </G>
        {fraction === 1 && (
          <Path
            d="M12 18.5l4 4 8-8.5"
            fill="none"
            stroke={colors.primary}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}
