import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { fontFamilies } from "@constants/theme";

type PreviewTextProps = TextProps & {
  color: string;
  size: number;
  weight?: keyof typeof fontFamilies;
};

/** One line at a fixed size, as in the widget layouts. */
export function PreviewText({
  color,
  size,
  weight = "regular",
  style,
  ...textProps
}: PreviewTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        { color, fontSize: size, fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
