import { getLocales } from "expo-localization";
import { createWidget } from "expo-widgets";

import {
  formatHomeWidgetProps,
  formatLockWidgetProps,
} from "./formatWidgetProps";
import { HomeWidget } from "./HomeWidget";
import { LockWidget } from "./LockWidget";
import type { WidgetPublisher } from "./WidgetPublisher";

export function createNativeWidgetPublisher(): WidgetPublisher {
  // Each name must equal a widget's `name` in app.config.ts.
  const homeWidget = createWidget("HomeWidget", HomeWidget);
  const lockWidget = createWidget("LockWidget", LockWidget);
  return {
    hasWidgets: true,
    publishSnapshot(snapshot) {
      const decimalSeparator = getLocales()[0].decimalSeparator ?? ".";
      homeWidget.updateSnapshot(
        formatHomeWidgetProps(snapshot, decimalSeparator),
      );
      lockWidget.updateSnapshot(formatLockWidgetProps(snapshot));
    },
  };
}
