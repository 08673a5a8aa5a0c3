import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { NUTRI_SCORE_COLORS } from "@constants/theme";
import type { NutriScoreGrade } from "@domain/products/types";

import { AppText } from "../typography/AppText";

type GradeTileProps = {
  grade: NutriScoreGrade;
  size: number;
  style?: StyleProp<ViewStyle>;
};

/** One Nutri-Score letter on its colour. Decorative: its container carries the accessibility label. */
export function GradeTile({
  grade,
  size,
  style,
}: GradeTileProps): ReactElement {
  const { background, letter } = NUTRI_SCORE_COLORS[grade];
  const fontSize = Math.max(12, Math.round(size / 2));
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: Math.round(size * 0.3),
    backgroundColor: background,
  };
  return (
    <View aria-hidden style={[styles.tile, tileStyle, style]}>
      <AppText
        weight="extrabold"
        allowFontScaling={false}
        style={{ color: letter, fontSize, lineHeight: fontSize + 4 }}
      >
        {grade.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
