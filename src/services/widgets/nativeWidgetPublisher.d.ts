import type { WidgetPublisher } from "./WidgetPublisher";

export function createNativeWidgetPublisher(): WidgetPublisher;
