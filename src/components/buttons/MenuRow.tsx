import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@constants/theme";

import { Icon, type IconName } from "../media/Icon";
import { AppText } from "../typography/AppText";
import { Touchable } from "./Touchable";

/** The `dividerInset` that aligns a Card's dividers with the labels of its MenuRows. */
export const MENU_ROW_INSET = 52;

type MenuRowProps = {
  icon: IconName;
  label: string;
  caption?: string;
  onPress: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
};

export function MenuRow({
  icon,
  label,
  caption,
  onPress,
  isDestructive,
  disabled,
}: MenuRowProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={caption}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} color={isDestructive ? "danger" : "primary"} />
      <View style={styles.text}>
        <AppText weight="medium" color={isDestructive ? "danger" : "text"}>
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="mutedText">
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
