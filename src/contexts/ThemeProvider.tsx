import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
} from "react";

import { darkColors, lightColors, type ThemeColors } from "@constants/theme";

export type ColorScheme = "light" | "dark";

const ColorSchemeContext = createContext<ColorScheme>("light");

export function ThemeProvider({
  colorScheme,
  children,
}: PropsWithChildren<{ colorScheme: ColorScheme }>): ReactElement {
  return (
    <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>
  );
}

export function useThemeScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): ThemeColors {
  return useThemeScheme() === "dark" ? darkColors : lightColors;
}
