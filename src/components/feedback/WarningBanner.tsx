import type { ReactElement } from "react";
import { View } from "react-native";

import { radii, sizes, spacing } from "@constants/theme";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useFontScale } from "@hooks/useFontScale";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import type { LabelledAction } from "../buttons/accessibilityActions";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../media/Icon";
import { AppText } from "../typography/AppText";

/** The action wraps below the text when it would leave the text less than this width. */
const MIN_TEXT_WIDTH = 110;

type WarningBannerProps = {
  title: string;
  message: string;
  action?: LabelledAction;
};

export function WarningBanner({
  title,
  message,
  action,
}: WarningBannerProps): ReactElement {
  const styles = useStyles(themedStyles);
  const fontScale = useFontScale();
  useAnnouncement(`${title}. ${message}`);
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="alert-outline" size={22} color="warningText" />
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="label" weight="bold">
          {title}
        </AppText>
        <AppText variant="caption">{message}</AppText>
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="label" weight="bold" color="warningText">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  text: { flexGrow: 1, gap: 2 },
  action: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
}));
