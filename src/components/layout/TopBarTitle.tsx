import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useIsNarrowScreen } from "@hooks/useIsNarrowScreen";

import { AppText } from "../typography/AppText";

/** The title of a TopBar that has a caption below it. */
export function TopBarTitle({ children }: { children: string }): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <AppText
      role="heading"
      variant="heading"
      numberOfLines={1}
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
