import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useIsNarrowScreen } from "@hooks/useIsNarrowScreen";

import { AppText } from "../typography/AppText";

/** Beside three buttons, a larger title would have room for one short word. */
const MAX_TITLE_FONT_SCALE = 1.5;

/** The title of a TopBar that has a caption below it. */
export function TopBarTitle({ children }: { children: string }): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <AppText
      role="heading"
      variant="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      style={[styles.title, isNarrowScreen && styles.narrowTitle]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // With the caption's 18 points, the title block is as tall as the buttons beside it.
  title: { flexShrink: 1, lineHeight: 26 },
  narrowTitle: { fontSize: 19 },
});
