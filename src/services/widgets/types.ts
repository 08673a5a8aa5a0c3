import type { ThemeColors } from "@constants/theme";

// Props are stored in UserDefaults as a property list, so no value may be null or undefined.

/** The props of a placeholder, and of a widget before the first snapshot. */
export type EmptyWidgetProps = { url?: never };

export type HomeWidgetFamily = "systemSmall" | "systemMedium" | "systemLarge";

export type WidgetPalette = Pick<
  ThemeColors,
  "card" | "text" | "mutedText" | "primary"
>;

export type WidgetRow =
  | { kind: "store" | "overflow"; text: string }
  | { kind: "item"; text: string; amountText: string; color: string };

export type WidgetMessage = {
  /** The name of an SF Symbol. */
  symbolName: "basket" | "checkmark.circle.fill";
  title: string;
  detail: string;
};

/** In points. A row shrinks from `maxRowHeight` to `minRowHeight` on a small screen. */
export type WidgetMetrics = {
  fontSize: number;
  minRowHeight: number;
  maxRowHeight: number;
};

export type HomeWidgetContent = {
  metrics: WidgetMetrics;
  countText: string;
  hasAmounts: boolean;
  hasProgressBar: boolean;
  columns: WidgetRow[][];
};

export type HomeWidgetProps = {
  url: string;
  title: string;
  doneFraction: number;
  palettes: Record<"light" | "dark", WidgetPalette>;
  contentByFamily: Record<HomeWidgetFamily, HomeWidgetContent>;
  /** Replaces the columns when there is no open item. */
  message?: WidgetMessage;
};

export type LockWidgetProps = {
  url: string;
  text: string;
  accessibilityLabel: string;
  doneFraction: number;
};
