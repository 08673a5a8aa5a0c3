import { StyleSheet } from "react-native";

import { darkColors, lightColors, type ThemeColors } from "@constants/theme";
import { type ColorScheme, useThemeScheme } from "@contexts/ThemeProvider";

type ThemedStyles<Styles> = Record<ColorScheme, Styles>;

/** Builds one style sheet per colour scheme, at module load. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (colors: ThemeColors) => Styles): ThemedStyles<Styles> {
  return {
    light: StyleSheet.create(createStyles(lightColors)),
    dark: StyleSheet.create(createStyles(darkColors)),
  };
}

export function useStyles<Styles>(themedStyles: ThemedStyles<Styles>): Styles {
  return themedStyles[useThemeScheme()];
}
