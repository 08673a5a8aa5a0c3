import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { Skeleton } from "@components/feedback/Skeleton";
import { WarningBanner } from "@components/feedback/WarningBanner";
import { sizes, spacing } from "@constants/theme";
import type { PreviewRow } from "@domain/listText/types";
import { formatCount } from "@domain/text/formatCount";

import { PreviewRowView } from "./PreviewRowView";

const SKELETON_ROW_COUNT = 4;

type PreviewListProps = {
  rows: PreviewRow[];
  flaggedCount: number;
  onToggleRow: (row: PreviewRow) => void;
};

function isInCard(row: PreviewRow | undefined): boolean {
  return row !== undefined && row.kind !== "heading";
}

export function PreviewList({
  rows,
  flaggedCount,
  onToggleRow,
}: PreviewListProps): ReactElement {
  return (
    <FlatList
      data={rows}
      ListHeaderComponent={
        flaggedCount > 0 ? (
          <WarningBanner
            title={`${formatCount(flaggedCount, "line")} can't be added yet`}
            message="Marked lines stay here for you to edit."
          />
        ) : null
      }
      renderItem={({ item: row, index }) => (
        <PreviewRowView
          row={row}
          isFirst={!isInCard(rows[index - 1])}
          isLast={!isInCard(rows[index + 1])}
          onToggle={onToggleRow}
        />
      )}
      initialNumToRender={14}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

export function PreviewListSkeleton(): ReactElement {
  return (
    <View accessible aria-busy aria-label="Loading" style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} width="100%" height={sizes.row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.button + spacing.xl },
  skeleton: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
