import type { HomeWidgetFamily, WidgetMetrics } from "./types";

export type HomeWidgetSize = {
  columnCount: number;
  /** Per column. A store header and "+n more" each take one row. */
  rowCount: number;
  metrics: WidgetMetrics;
};

const COMPACT_METRICS = { fontSize: 13, minRowHeight: 18, maxRowHeight: 21 };
const LARGE_METRICS = { fontSize: 15, minRowHeight: 20, maxRowHeight: 27 };

/** The rows fit the smallest iPhone widgets, which are 141 points high, or 311 when large. */
export const HOME_WIDGET_SIZES: Record<HomeWidgetFamily, HomeWidgetSize> = {
  systemSmall: { columnCount: 1, rowCount: 5, metrics: COMPACT_METRICS },
  systemMedium: { columnCount: 2, rowCount: 5, metrics: COMPACT_METRICS },
  systemLarge: { columnCount: 1, rowCount: 12, metrics: LARGE_METRICS },
};
