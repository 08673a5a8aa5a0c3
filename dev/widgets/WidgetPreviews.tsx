import { type ReactElement, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@constants/theme";
import { ThemeProvider } from "@contexts/ThemeProvider";
import { useDecimalSeparator } from "@hooks/useDecimalSeparator";
import {
  formatHomeWidgetProps,
  formatLockWidgetProps,
} from "@services/widgets/formatWidgetProps";

import { HomeWidgetPreview } from "./HomeWidgetPreview";
import { LockWidgetPreview } from "./LockWidgetPreview";
import type { MemoryWidgetPublisher } from "./memoryWidgetPublisher";

const WALLPAPERS = [
  { colorScheme: "light", backgroundColor: "#667F9E" },
  { colorScheme: "dark", backgroundColor: "#2B3A4F" },
] as const;

/** Draws every widget size, light and dark, from the last snapshot of `publisher`. */
export function WidgetPreviews({
  publisher,
}: {
  publisher: MemoryWidgetPublisher;
}): ReactElement {
  const snapshot = useSyncExternalStore(
    publisher.addListener,
    publisher.getSnapshot,
  );
  const homeProps = formatHomeWidgetProps(snapshot, useDecimalSeparator());
  return (
    <View style={styles.previews}>
      {WALLPAPERS.map(({ colorScheme, backgroundColor }) => (
        <ThemeProvider key={colorScheme} colorScheme={colorScheme}>
          <View style={[styles.wallpaper, { backgroundColor }]}>
            <View style={styles.smallWidgets}>
              <HomeWidgetPreview family="systemSmall" {...homeProps} />
              <LockWidgetPreview {...formatLockWidgetProps(snapshot)} />
            </View>
            <HomeWidgetPreview family="systemMedium" {...homeProps} />
            <HomeWidgetPreview family="systemLarge" {...homeProps} />
          </View>
        </ThemeProvider>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  previews: { gap: spacing.lg, alignItems: "center" },
  wallpaper: {
    gap: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.sheet,
  },
  smallWidgets: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxl,
  },
});
