import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { spacing } from "@constants/theme";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

/** Holds a screen's main buttons below its scrolling content. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles(themedStyles);
  return <View style={styles.bar}>{children}</View>;
}

const themedStyles = createThemedStyles((colors) => ({
  bar: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
