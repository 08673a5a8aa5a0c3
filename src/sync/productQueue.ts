import {
  getRateLimitDelay,
  MAX_QUEUED_REQUESTS_PER_MINUTE,
} from "@domain/products/lookupSchedule";
import { getExpiryTime } from "@domain/products/productCache";
import { selectIsOnline } from "@state/connectivity/connectivitySlice";
import { lookUpProduct } from "@state/products/lookupThunks";
import {
  selectLinkedBarcodes,
  selectLookupCodes,
} from "@state/products/productSelectors";
import type { AppListeners, ReduxStore, RootState } from "@state/reduxStore";

type QueueEntry = { barcode: string; dueAt: number };

/** The queue is every linked barcode without details. It is derived from saved data, so it survives a restart. */
function findNextEntry(state: RootState): QueueEntry | undefined {
  const { records, backoffByBarcode } = state.products;
  return [...selectLinkedBarcodes(state)]
    .filter((barcode) => !records[barcode]?.details)
    .map((barcode) => ({
      barcode,
      dueAt:
        backoffByBarcode[barcode]?.retryAt ?? getExpiryTime(records[barcode]),
    }))
    .sort((first, second) => first.dueAt - second.dueAt)[0];
}

/** Looks up the products that items lack, one at a time. Returns the function that stops it. */
export function startProductQueue(
  { dispatch, getState }: ReduxStore,
  listeners: AppListeners,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextLookup(): void {
    clearTimeout(timer);
    const state = getState();
    const { loadingBarcodes, requestTimes } = state.products;
    if (!selectIsOnline(state) || loadingBarcodes.length > 0) return;
    const entry = findNextEntry(state);
    if (!entry) return;

    const now = Date.now();
    timer = setTimeout(
      () => dispatch(lookUpProduct(selectLookupCodes(state, entry.barcode))),
      Math.max(
        entry.dueAt - now,
        getRateLimitDelay(requestTimes, MAX_QUEUED_REQUESTS_PER_MINUTE, now),
      ),
    );
  }

  listeners.startListening({
    predicate: (_, current, previous) =>
      current.lists !== previous.lists ||
      current.products !== previous.products ||
      current.connectivity !== previous.connectivity,
    effect: scheduleNextLookup,
  });
  scheduleNextLookup();
  return () => clearTimeout(timer);
}
