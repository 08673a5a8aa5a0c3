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
  /** The current value of the setting that the row opens. */
  value?: string;
  onPress: () => void;
  hasChevron?: boolean;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
};

export function MenuRow({
  icon,
  label,
  caption,
  value,
  onPress,
  hasChevron,
  isSelected,
  isDestructive,
  disabled,
}: MenuRowProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      aria-valuetext={value}
      accessibilityHint={caption}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} color={isDestructive ? "danger" : "primary"} />
      <View style={styles.text}>
        <View style={styles.labelLine}>
          <AppText
            weight="medium"
            color={isDestructive ? "danger" : "text"}
            style={styles.lineText}
          >
            {label}
          </AppText>
          {value !== undefined && (
            <AppText
              color="mutedText"
              numberOfLines={1}
              style={styles.lineText}
            >
              {value}
            </AppText>
          )}
        </View>
        {caption !== undefined && (
          <AppText variant="caption" color="mutedText">
            {caption}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="check-bold" size={20} color="primary" />}
      {hasChevron && <Icon name="chevron-right" size={20} color="mutedText" />}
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
  labelLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  lineText: { maxWidth: "100%" },
});
