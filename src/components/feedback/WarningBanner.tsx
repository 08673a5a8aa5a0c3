import type { ReactElement } from "react";
import { View } from "react-native";

import { radii, sizes, spacing } from "@constants/theme";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import type { LabelledAction } from "../buttons/accessibilityActions";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../media/Icon";
import { AppText } from "../typography/AppText";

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
  useAnnouncement(`${title}. ${message}`);
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="alert-outline" size={22} color="warningText" />
      <View style={styles.text}>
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
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, gap: 2 },
  action: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
}));
