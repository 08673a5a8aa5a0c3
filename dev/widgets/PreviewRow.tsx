import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type {
  HomeWidgetContent,
  WidgetPalette,
  WidgetRow,
} from "@services/widgets/types";

import { PreviewText } from "./PreviewText";

type PreviewRowProps = {
  row: WidgetRow;
  content: HomeWidgetContent;
  palette: WidgetPalette;
};

export function PreviewRow({
  row,
  content,
  palette,
}: PreviewRowProps): ReactElement {
  const { fontSize, minRowHeight, maxRowHeight } = content.metrics;
  const rowStyle = [
    styles.row,
    { minHeight: minRowHeight, maxHeight: maxRowHeight },
  ];
  if (row.kind !== "item") {
    const weight = row.kind === "store" ? "semibold" : "regular";
    return (
      <View style={rowStyle}>
        <PreviewText color={palette.mutedText} size={12} weight={weight}>
          {row.text}
        </PreviewText>
      </View>
    );
  }
  return (
    <View style={rowStyle}>
      <View style={[styles.dot, { backgroundColor: row.color }]} />
      <PreviewText color={palette.text} size={fontSize} style={styles.name}>
        {row.text}
      </PreviewText>
      {content.hasAmounts && (
        <PreviewText color={palette.mutedText} size={fontSize}>
          {row.amountText}
        </PreviewText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center" },
  dot: { width: 8, height: 8, borderRadius: 4, marginRight: 8 },
  name: { flex: 1, marginRight: 4 },
});
