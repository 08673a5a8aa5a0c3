import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@constants/theme";

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
