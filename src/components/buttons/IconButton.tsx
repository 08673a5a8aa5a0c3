import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { type ColorName, radii, sizes } from "@constants/theme";
import { useColors } from "@contexts/ThemeProvider";

import { Icon, type IconName } from "../media/Icon";
import { Touchable } from "./Touchable";

const ICON_COLORS = {
  card: "text",
  tile: "text",
  primary: "onPrimary",
  primaryTint: "primary",
} satisfies Partial<Record<ColorName, ColorName>>;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  background?: keyof typeof ICON_COLORS;
  isLarge?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  background = "card",
  isLarge,
  disabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const size = isLarge ? sizes.button : sizes.touchTarget;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon
        name={icon}
        size={isLarge ? 26 : 24}
        color={ICON_COLORS[background]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
