import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@components/feedback/ProgressBar";
import { Icon } from "@components/media/Icon";
import { useThemeScheme } from "@contexts/ThemeProvider";
import type {
  HomeWidgetFamily,
  HomeWidgetProps,
} from "@services/widgets/types";

import { PreviewRow } from "./PreviewRow";
import { PreviewText } from "./PreviewText";

/** The widget sizes of an iPhone SE. */
const DIMENSIONS = {
  systemSmall: { width: 148, height: 148 },
  systemMedium: { width: 321, height: 148 },
  systemLarge: { width: 321, height: 324 },
};
const ICONS_BY_SYMBOL = {
  basket: "basket-outline",
  "checkmark.circle.fill": "check-circle",
} as const;

type HomeWidgetPreviewProps = HomeWidgetProps & { family: HomeWidgetFamily };

/** A React Native approximation of `HomeWidget`, whose SwiftUI views render only on iOS. */
export function HomeWidgetPreview({
  family,
  title,
  doneFraction,
  palettes,
  contentByFamily,
  message,
}: HomeWidgetPreviewProps): ReactElement {
  const palette = palettes[useThemeScheme()];
  const content = contentByFamily[family];
  const { fontSize } = content.metrics;
  return (
    <View
      testID={family}
      style={[
        styles.widget,
        DIMENSIONS[family],
        { backgroundColor: palette.card },
      ]}
    >
      <View style={styles.header}>
        <PreviewText
          color={palette.primary}
          size={fontSize}
          weight="bold"
          style={styles.flexible}
        >
          {title}
        </PreviewText>
        <PreviewText color={palette.text} size={fontSize} weight="bold">
          {content.countText}
        </PreviewText>
      </View>
      {content.hasProgressBar && (
        <View style={styles.progressBar}>
          <ProgressBar label={content.countText} fraction={doneFraction} />
        </View>
      )}
      {message ? (
        <View style={styles.message}>
          <Icon
            name={ICONS_BY_SYMBOL[message.symbolName]}
            size={32}
            color="primary"
          />
          <PreviewText color={palette.text} size={fontSize} weight="semibold">
            {message.title}
          </PreviewText>
          <PreviewText color={palette.mutedText} size={12}>
            {message.detail}
          </PreviewText>
        </View>
      ) : (
        <View style={styles.columns}>
          {content.columns.map((rows, columnIndex) => (
            <View key={columnIndex} style={styles.flexible}>
              {rows.map((row, rowIndex) => (
                <PreviewRow
                  key={rowIndex}
                  row={row}
                  content={content}
                  palette={palette}
                />
              ))}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { borderRadius: 22, paddingHorizontal: 16, paddingVertical: 14 },
  header: { height: 22, flexDirection: "row", alignItems: "center", gap: 4 },
  progressBar: { height: 16, justifyContent: "center" },
  message: { flex: 1, alignItems: "center", justifyContent: "center", gap: 4 },
  columns: { flex: 1, flexDirection: "row", gap: 16 },
  flexible: { flex: 1 },
});
