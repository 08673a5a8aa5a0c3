import type { ReactElement, ReactNode } from "react";

import { type ColorName, radii, sizes, spacing } from "@constants/theme";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { AppText } from "../typography/AppText";
import { Touchable, type TouchableProps } from "./Touchable";

type ChipProps = TouchableProps & {
  label: string;
  labelColor?: ColorName;
  leading?: ReactNode;
};

export function Chip({
  label,
  labelColor,
  leading,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles(themedStyles);
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.chip,
        touchableProps["aria-checked"] && styles.checked,
        style,
      ]}
      {...touchableProps}
    >
      {leading}
      <AppText
        variant="label"
        color={labelColor}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: 240,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
