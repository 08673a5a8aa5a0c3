import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@constants/theme";
import { useColors } from "@contexts/ThemeProvider";
import { getAllergenAlert } from "@domain/allergens/allergenAlert";
import type { ProductAllergens } from "@domain/allergens/types";
import { useAppSelector } from "@state/hooks";

import { Icon } from "../media/Icon";
import { AppText } from "../typography/AppText";

const LEVEL_STYLES = {
  contains: { icon: "alert", background: "danger", foreground: "onDanger" },
  mayContain: {
    icon: "alert-outline",
    background: "accent",
    foreground: "onAccent",
  },
  noData: {
    icon: "help-circle-outline",
    background: "accentTint",
    foreground: "text",
  },
  notListed: {
    icon: "information-outline",
    background: "tile",
    foreground: "text",
  },
} as const;

type AllergenNoticeProps = {
  /** Undefined when the product has no details. */
  allergens: ProductAllergens | undefined;
};

/** Renders nothing until the user has chosen allergens in Settings. */
export function AllergenNotice({
  allergens,
}: AllergenNoticeProps): ReactElement | null {
  const colors = useColors();
  const alertAllergens = useAppSelector(
    (state) => state.settings.alertAllergens,
  );
  if (alertAllergens.length === 0) return null;

  const { level, title, message } = getAllergenAlert(allergens, alertAllergens);
  const { icon, background, foreground } = LEVEL_STYLES[level];
  return (
    <View
      accessible
      role="alert"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        <AppText weight="bold" color={foreground}>
          {title}
        </AppText>
        <AppText variant="caption" color={foreground}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
