import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import {
  type ColorName,
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
} from "@constants/theme";
import { useColors } from "@contexts/ThemeProvider";

type AppTextProps = TextProps & {
  variant?: keyof typeof typography;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
};

export function AppText({
  variant = "body",
  weight,
  color = "text",
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}
