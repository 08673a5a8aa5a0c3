import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { radii, spacing } from "@constants/theme";
import { useColors } from "@contexts/ThemeProvider";

const TONES = {
  success: { background: "primaryTint", foreground: "primary" },
  neutral: { background: "tile", foreground: "mutedText" },
  warning: { background: "accentTint", foreground: "warningText" },
} as const;

export type StatusBadgeProps = {
  label: string;
  tone: keyof typeof TONES;
  icon?: IconName;
};

export function StatusBadge({
  label,
  tone,
  icon,
}: StatusBadgeProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "50%",
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
