import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { sizes, spacing } from "@constants/theme";

import { Touchable } from "../buttons/Touchable";
import { Icon } from "../media/Icon";
import { AppText } from "../typography/AppText";

type DoneHeaderProps = {
  itemCount: number;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
};

export function DoneHeader({
  itemCount,
  isExpanded,
  onExpandedChange,
}: DoneHeaderProps): ReactElement {
  const label = `Done (${itemCount})`;
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onExpandedChange(!isExpanded)}
      style={styles.header}
    >
      <Icon
        name={isExpanded ? "chevron-down" : "chevron-right"}
        size={22}
        color="mutedText"
      />
      <AppText variant="label" weight="bold" color="mutedText">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    paddingLeft: spacing.xs,
  },
});
