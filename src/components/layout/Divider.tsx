import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, useStyles } from "@hooks/useStyles";

/** A line along the top edge of its parent, starting `inset` points from the left. */
export function Divider({ inset }: { inset: number }): ReactElement {
  const styles = useStyles(themedStyles);
  return <View style={[styles.divider, { left: inset }]} />;
}

const themedStyles = createThemedStyles((colors) => ({
  divider: {
    position: "absolute",
    top: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));
