import { buildWidgetSnapshot } from "@domain/widgets/buildWidgetSnapshot";
import type { WidgetPublisher } from "@services/widgets/WidgetPublisher";
import type { AppListeners, RootState } from "@state/reduxStore";
import { selectStoreIndex } from "@state/stores/storeSelectors";
import { selectWidgetList } from "@state/widgets/widgetSelectors";

/** Never throws: a widget's failure must not stop the app. */
export function updateWidgets(
  state: RootState,
  publisher: WidgetPublisher,
): void {
  if (!publisher.hasWidgets) return;
  const list = selectWidgetList(state);
  const snapshot = list
    ? buildWidgetSnapshot(
        list,
        selectStoreIndex(state, list.header.id),
        Date.now(),
      )
    : null;
  try {
    publisher.publishSnapshot(snapshot);
  } catch (error) {
    console.warn("Publishing the widget snapshot failed", error);
  }
}

function affectsSnapshot(current: RootState, previous: RootState): boolean {
  const currentList = selectWidgetList(current);
  const previousList = selectWidgetList(previous);
  return (
    currentList?.header !== previousList?.header ||
    currentList?.items !== previousList?.items ||
    currentList?.listStores !== previousList?.listStores ||
    current.stores !== previous.stores
  );
}

/** Publishes a snapshot now and after each change that affects it. Returns the function that stops it. */
export function startWidgetUpdates(
  getState: () => RootState,
  publisher: WidgetPublisher,
  listeners: AppListeners,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  listeners.startListening({
    predicate: (_, current, previous) => affectsSnapshot(current, previous),
    effect() {
      // The timer lets the edit render first, and coalesces the changes of one tick.
      clearTimeout(timer);
      timer = setTimeout(() => updateWidgets(getState(), publisher), 0);
    },
  });
  updateWidgets(getState(), publisher);
  return () => clearTimeout(timer);
}
