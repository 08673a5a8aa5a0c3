import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { Appearance, useColorScheme } from "react-native";

import { useAppSelector } from "@state/hooks";

import { ThemeProvider } from "./ThemeProvider";

/** Applies the appearance setting to `children`, the status bar, and native views such as the keyboard and dialogs. */
export function AppearanceProvider({
  children,
}: PropsWithChildren): ReactElement {
  const appearance = useAppSelector((state) => state.settings.appearance);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = appearance === "automatic" ? systemScheme : appearance;

  useEffect(() => {
    Appearance.setColorScheme(
      appearance === "automatic" ? "unspecified" : appearance,
    );
  }, [appearance]);

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeProvider>
  );
}
