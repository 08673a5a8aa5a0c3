import type { WidgetSnapshot } from "@domain/widgets/types";

export type WidgetPublisher = {
  /** False on a platform where the app has no widgets. */
  hasWidgets: boolean;
  /** Replaces the content of every widget. A null `snapshot` shows "No list". */
  publishSnapshot: (snapshot: WidgetSnapshot | null) => void;
};
