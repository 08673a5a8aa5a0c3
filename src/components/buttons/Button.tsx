import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { type ColorName, radii, sizes, spacing } from "@constants/theme";
import { useColors } from "@contexts/ThemeProvider";

import { Icon, type IconName } from "../media/Icon";
import { AppText } from "../typography/AppText";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  tinted: { background: "primaryTint", foreground: "primary" },
  danger: { background: "danger", foreground: "onDanger" },
  monochrome: { background: "monochrome", foreground: "onMonochrome" },
  text: { background: null, foreground: "primary" },
  dangerText: { background: null, foreground: "danger" },
} satisfies Record<
  string,
  { background: ColorName | null; foreground: ColorName }
>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Takes the free width of its ButtonRow. */
  isWide?: boolean;
  /** Shows a spinner instead of `icon`. */
  isBusy?: boolean;
  disabled?: boolean;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isWide,
  isBusy,
  disabled,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        background
          ? { backgroundColor: colors[background] }
          : styles.textButton,
        isWide && styles.wide,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={22} color={foreground} />
      )}
      <AppText weight="bold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  textButton: { paddingHorizontal: spacing.md },
  wide: { flexGrow: 1 },
  label: { flexShrink: 1, textAlign: "center" },
});
