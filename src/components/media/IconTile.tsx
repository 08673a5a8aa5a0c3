import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@constants/theme";
import { useColors } from "@contexts/ThemeProvider";

import { Icon, type IconName } from "./Icon";

type IconTileProps = {
  icon: IconName;
  size: number;
  iconColor?: ColorName;
  backgroundColor?: string;
};

export function IconTile({
  icon,
  size,
  iconColor = "primary",
  backgroundColor,
}: IconTileProps): ReactElement {
  const colors = useColors();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: Math.round(size * 0.3),
    backgroundColor: backgroundColor ?? colors.primaryTint,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
