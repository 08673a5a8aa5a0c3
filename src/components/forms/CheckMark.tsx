import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  LayoutAnimationConfig,
  ZoomIn,
} from "react-native-reanimated";

import { radii } from "@constants/theme";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { Icon } from "../media/Icon";

const SIZE = 26;
const LARGE_SIZE = 32;
const ANIMATION_DURATION_MS = 150;

type CheckMarkProps = {
  isChecked: boolean;
  outlineColor: string;
  isLarge?: boolean;
};

export function CheckMark({
  isChecked,
  outlineColor,
  isLarge,
}: CheckMarkProps): ReactElement {
  const styles = useStyles(themedStyles);
  const circleStyle = [styles.circle, isLarge && styles.largeCircle];
  return (
    <LayoutAnimationConfig skipEntering>
      {isChecked ? (
        <Animated.View
          entering={ZoomIn.duration(ANIMATION_DURATION_MS)}
          style={[circleStyle, styles.checked]}
        >
          <Icon name="check-bold" size={isLarge ? 21 : 17} color="onPrimary" />
        </Animated.View>
      ) : (
        <View
          style={[circleStyle, styles.unchecked, { borderColor: outlineColor }]}
        />
      )}
    </LayoutAnimationConfig>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  circle: { width: SIZE, height: SIZE, borderRadius: radii.round },
  largeCircle: { width: LARGE_SIZE, height: LARGE_SIZE },
  checked: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primary,
  },
  unchecked: { borderWidth: 2 },
}));
