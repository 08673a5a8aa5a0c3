import type { WidgetSnapshot } from "@domain/widgets/types";
import type { WidgetPublisher } from "@services/widgets/WidgetPublisher";

export type MemoryWidgetPublisher = WidgetPublisher & {
  /** Returns the last published snapshot, or null before the first. */
  getSnapshot: () => WidgetSnapshot | null;
  /** Calls `listener` after each `publishSnapshot`. Returns the function that removes it. */
  addListener: (listener: () => void) => () => void;
};

export function createMemoryWidgetPublisher(): MemoryWidgetPublisher {
  const listeners = new Set<() => void>();
  let lastSnapshot: WidgetSnapshot | null = null;
  return {
    hasWidgets: true,
    publishSnapshot(snapshot) {
      lastSnapshot = snapshot;
      for (const listener of listeners) listener();
    },
    getSnapshot: () => lastSnapshot,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
