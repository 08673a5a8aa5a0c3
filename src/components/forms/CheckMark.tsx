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
const ANIMATION_DURATION_MS = 150;

type CheckMarkProps = { isChecked: boolean; outlineColor: string };

export function CheckMark({
  isChecked,
  outlineColor,
}: CheckMarkProps): ReactElement {
  const styles = useStyles(themedStyles);
  return (
    <LayoutAnimationConfig skipEntering>
      {isChecked ? (
        <Animated.View
          entering={ZoomIn.duration(ANIMATION_DURATION_MS)}
          style={[styles.circle, styles.checked]}
        >
          <Icon name="check-bold" size={17} color="onPrimary" />
        </Animated.View>
      ) : (
        <View
          style={[
            styles.circle,
            styles.unchecked,
            { borderColor: outlineColor },
          ]}
        />
      )}
    </LayoutAnimationConfig>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  circle: { width: SIZE, height: SIZE, borderRadius: radii.round },
  checked: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primary,
  },
  unchecked: { borderWidth: 2 },
}));
