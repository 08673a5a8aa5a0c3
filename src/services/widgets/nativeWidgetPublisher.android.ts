import type { WidgetPublisher } from "./WidgetPublisher";

/** Android has no widgets: see docs/widgets.md. */
export function createNativeWidgetPublisher(): WidgetPublisher {
  return { hasWidgets: false, publishSnapshot: () => {} };
}
