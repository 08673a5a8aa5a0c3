import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { MOTION_DURATION_MS, radii } from "@constants/theme";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

type ProgressBarProps = { label: string; fraction: number };

export function ProgressBar({
  label,
  fraction,
}: ProgressBarProps): ReactElement {
  const styles = useStyles(themedStyles);
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%` as const, {
      duration: MOTION_DURATION_MS,
    }),
  }));
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.fill, animatedStyle]} />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.round, backgroundColor: colors.border },
  fill: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
