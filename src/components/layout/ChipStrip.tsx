import type { PropsWithChildren, ReactElement, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "@constants/theme";

/** One line of chips that scrolls from edge to edge of the screen. */
export function ChipStrip({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
