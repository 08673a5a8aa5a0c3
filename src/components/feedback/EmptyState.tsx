import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useFontScale } from "@hooks/useFontScale";

import {
  IllustratedMessage,
  type IllustratedMessageProps,
} from "./IllustratedMessage";

const MAX_ILLUSTRATION_SIZE = 192;
const MIN_HEIGHT_FOR_ILLUSTRATION = 200;

function getIllustrationSize(availableHeight: number): number {
  if (availableHeight < MIN_HEIGHT_FOR_ILLUSTRATION) return 0;
  return Math.min(MAX_ILLUSTRATION_SIZE, Math.round(availableHeight * 0.36));
}

/** Centres an IllustratedMessage in the free space, with a smaller illustration for a short space or large text. */
export function EmptyState(
  props: Omit<IllustratedMessageProps, "illustrationSize">,
): ReactElement {
  const fontScale = useFontScale();
  const [illustrationSize, setIllustrationSize] = useState(
    MAX_ILLUSTRATION_SIZE,
  );
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) =>
        setIllustrationSize(
          getIllustrationSize(nativeEvent.layout.height / fontScale),
        )
      }
    >
      <IllustratedMessage illustrationSize={illustrationSize} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
});
