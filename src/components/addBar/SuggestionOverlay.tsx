import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, sizes, spacing } from "@constants/theme";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { Scrim } from "../layout/Scrim";
import { CurrentToast } from "../notices/CurrentToast";

/** Leaves room for a toast, and for a tap on the scrim. */
const MIN_TOP_SPACE = sizes.touchTarget + 2 * spacing.md;

type SuggestionOverlayProps = PropsWithChildren<{
  barHeight: number;
  onCoverChange: (isCovering: boolean) => void;
}>;

/** A panel on top of the add bar. It covers the list, because resizing that would lay it out again on each keystroke. */
export function SuggestionOverlay({
  barHeight,
  onCoverChange,
  children,
}: SuggestionOverlayProps): ReactElement {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + barHeight;

  useEffect(() => {
    onCoverChange(true);
    return () => onCoverChange(false);
  }, [onCoverChange]);

  return (
    <>
      <Scrim opacity={0.5} onPress={() => Keyboard.dismiss()} />
      <View style={[styles.overlay, { top: insets.top, bottom }]}>
        <View style={styles.topSpace}>
          <CurrentToast />
        </View>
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
    pointerEvents: "box-none",
  },
  topSpace: {
    flexGrow: 1,
    minHeight: MIN_TOP_SPACE,
    pointerEvents: "box-none",
  },
  panel: {
    flexShrink: 1,
    paddingTop: spacing.lg,
    // In the dark theme the scrim alone does not separate the panel from the list.
    boxShadow: `0 -1px 0 ${colors.border}`,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
