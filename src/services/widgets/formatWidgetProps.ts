import { darkColors, lightColors, type ThemeColors } from "@constants/theme";
import { formatCount } from "@domain/text/formatCount";
import type { WidgetSnapshot } from "@domain/widgets/types";

import { buildColumns } from "./buildColumns";
import { HOME_WIDGET_SIZES } from "./homeWidgetSizes";
import type {
  HomeWidgetContent,
  HomeWidgetFamily,
  HomeWidgetProps,
  LockWidgetProps,
  WidgetMessage,
  WidgetPalette,
} from "./types";

function formatUrl(snapshot: WidgetSnapshot | null): string {
  return snapshot ? `punnet://lists/${snapshot.listId}` : "punnet://";
}

function getDoneFraction(snapshot: WidgetSnapshot | null): number {
  return snapshot?.totalCount ? snapshot.doneCount / snapshot.totalCount : 0;
}

function pickPalette({
  card,
  text,
  mutedText,
  primary,
}: ThemeColors): WidgetPalette {
  return { card, text, mutedText, primary };
}

function formatMessage(snapshot: WidgetSnapshot | null): WidgetMessage | null {
  if (!snapshot) {
    return {
      symbolName: "basket",
      title: "No list",
      detail: "Tap to create one",
    };
  }
  if (snapshot.totalCount === 0) {
    return {
      symbolName: "basket",
      title: "No items yet",
      detail: "Tap to add one",
    };
  }
  if (snapshot.doneCount < snapshot.totalCount) return null;
  return {
    symbolName: "checkmark.circle.fill",
    title: "All done",
    detail: `${formatCount(snapshot.doneCount, "item")} bought`,
  };
}

function formatContent(
  snapshot: WidgetSnapshot | null,
  family: HomeWidgetFamily,
  decimalSeparator: string,
): HomeWidgetContent {
  const size = HOME_WIDGET_SIZES[family];
  const openCount = snapshot ? snapshot.totalCount - snapshot.doneCount : 0;
  const countText =
    family === "systemSmall" ? `${openCount}` : `${openCount} left`;
  return {
    metrics: size.metrics,
    countText: openCount > 0 ? countText : "",
    hasAmounts: family !== "systemSmall",
    hasProgressBar: family === "systemLarge" && openCount > 0,
    columns: buildColumns(
      snapshot?.items ?? [],
      openCount,
      size,
      decimalSeparator,
    ),
  };
}

export function formatHomeWidgetProps(
  snapshot: WidgetSnapshot | null,
  decimalSeparator: string,
): HomeWidgetProps {
  const message = formatMessage(snapshot);
  return {
    url: formatUrl(snapshot),
    title: snapshot?.listName ?? "Punnet",
    doneFraction: getDoneFraction(snapshot),
    palettes: {
      light: pickPalette(lightColors),
      dark: pickPalette(darkColors),
    },
    contentByFamily: {
      systemSmall: formatContent(snapshot, "systemSmall", decimalSeparator),
      systemMedium: formatContent(snapshot, "systemMedium", decimalSeparator),
      systemLarge: formatContent(snapshot, "systemLarge", decimalSeparator),
    },
    ...(message && { message }),
  };
}

export function formatLockWidgetProps(
  snapshot: WidgetSnapshot | null,
): LockWidgetProps {
  return {
    url: formatUrl(snapshot),
    text: snapshot ? `${snapshot.doneCount}/${snapshot.totalCount}` : "No list",
    accessibilityLabel: snapshot
      ? `${snapshot.listName}, ${snapshot.doneCount} of ${snapshot.totalCount} done`
      : "No list",
    doneFraction: getDoneFraction(snapshot),
  };
}
