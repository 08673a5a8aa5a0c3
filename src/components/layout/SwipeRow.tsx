import {
  type PropsWithChildren,
  type ReactElement,
  useRef,
  useState,
} from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { radii, spacing } from "@constants/theme";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import type { LabelledAction } from "../buttons/accessibilityActions";
import { Touchable } from "../buttons/Touchable";
import { Icon, type IconName } from "../media/Icon";
import { AppText } from "../typography/AppText";

const ACTION_WIDTH = 72;
/** A closed row ignores rightward drags, which leaves them to the navigator's back swipe. */
const UNREACHABLE_DRAG_OFFSET = 10_000;

export type SwipeAction = LabelledAction & {
  icon: IconName;
  isDestructive?: boolean;
};

type SwipeRowProps = PropsWithChildren<{
  actions: SwipeAction[];
  style?: StyleProp<ViewStyle>;
}>;

/** Reveals `actions` on a swipe to the left. `style` applies to the sliding surface. */
export function SwipeRow({
  actions,
  style,
  children,
}: SwipeRowProps): ReactElement {
  const styles = useStyles(themedStyles);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function renderAction({
    label,
    icon,
    isDestructive,
    onPress,
  }: SwipeAction): ReactElement {
    const color = isDestructive ? "onDanger" : "primary";
    return (
      <Touchable
        key={label}
        aria-label={label}
        style={[styles.action, isDestructive && styles.destructiveAction]}
        onPress={() => {
          swipeableRef.current?.close();
          onPress();
        }}
      >
        <Icon name={icon} size={22} color={color} />
        <AppText
          variant="caption"
          weight="semibold"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      dragOffsetFromLeftEdge={isRevealed ? undefined : UNREACHABLE_DRAG_OFFSET}
      childrenContainerStyle={[styles.surface, style]}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <View
          style={[
            styles.actions,
            { width: actions.length * (ACTION_WIDTH + spacing.sm) },
          ]}
        >
          {isRevealed && actions.map(renderAction)}
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  surface: { backgroundColor: colors.card },
  actions: { flexDirection: "row" },
  action: {
    alignItems: "center",
    justifyContent: "center",
    width: ACTION_WIDTH,
    marginLeft: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  destructiveAction: { backgroundColor: colors.danger },
}));
