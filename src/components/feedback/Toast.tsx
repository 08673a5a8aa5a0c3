import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";

import { MOTION_DURATION_MS, radii, sizes, spacing } from "@constants/theme";
import { useFontScale } from "@hooks/useFontScale";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import type { LabelledAction } from "../buttons/accessibilityActions";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../media/Icon";
import { AppText } from "../typography/AppText";

/** The action wraps below the message when it would leave the message less than this width. */
const MIN_MESSAGE_WIDTH = 110;

type ToastProps = {
  message: string;
  action?: LabelledAction;
  /** Adds the Dismiss button. */
  onDismiss?: () => void;
};

export function Toast({
  message,
  action,
  onDismiss,
}: ToastProps): ReactElement {
  const styles = useStyles(themedStyles);
  const fontScale = useFontScale();

  return (
    <Animated.View
      role="alert"
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={styles.toast}
    >
      <AppText
        variant="label"
        weight="regular"
        color="toastText"
        style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
      >
        {message}
      </AppText>
      <View style={styles.buttons}>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText variant="label" weight="bold" color="toastAction">
              {action.label}
            </AppText>
          </Touchable>
        )}
        {onDismiss && (
          <Touchable
            aria-label="Dismiss"
            onPress={onDismiss}
            style={styles.dismiss}
          >
            <Icon name="close" size={20} color="toastText" />
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "flex-end",
    minHeight: sizes.button,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
  },
  message: {
    flexGrow: 1,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  buttons: { flexDirection: "row" },
  dismiss: {
    justifyContent: "center",
    width: sizes.touchTarget,
    paddingLeft: spacing.sm,
  },
  action: {
    justifyContent: "center",
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
  },
}));
