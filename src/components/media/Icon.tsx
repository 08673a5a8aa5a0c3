import type { ReactElement } from "react";

import { IconSet } from "@constants/iconSet";
import type { ColorName } from "@constants/theme";
import { useColors } from "@contexts/ThemeProvider";

export type IconName = keyof typeof IconSet.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control that contains it carries the accessibility label. */
export function Icon({
  name,
  size = 24,
  color = "text",
}: IconProps): ReactElement {
  const colors = useColors();
  return <IconSet aria-hidden name={name} size={size} color={colors[color]} />;
}
