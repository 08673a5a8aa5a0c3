import type { PropsWithChildren, ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, sizes, spacing } from "@constants/theme";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { Scrim } from "../layout/Scrim";

/** Leaves the top bar uncovered, as scrim to tap. */
const TOP_MARGIN = sizes.touchTarget + 2 * spacing.md;

type SuggestionOverlayProps = PropsWithChildren<{ barHeight: number }>;

/** A panel on top of the add bar. It covers the list, because resizing that would lay it out again on each keystroke. */
export function SuggestionOverlay({
  barHeight,
  children,
}: SuggestionOverlayProps): ReactElement {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const top = insets.top + TOP_MARGIN;
  const bottom = insets.bottom + barHeight;
  return (
    <>
      <Scrim opacity={0.5} onPress={() => Keyboard.dismiss()} />
      <View style={[styles.overlay, { top, bottom }]}>
        <View style={styles.panel}>{children}</View>
      </View>
    </>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  overlay: {
    position: "absolute",
    left: 0,
    right: 0,
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  panel: {
    flexShrink: 1,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
