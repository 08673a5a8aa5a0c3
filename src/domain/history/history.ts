import { MAX_HISTORY_ENTRY_COUNT } from "@constants/limits";

import { isNamedByBarcode } from "../barcodes/parseBarcode";
import { type Amount, DEFAULT_AMOUNT } from "../quantity/types";
import type { EditContext } from "../records/types";
import { createVersion } from "../records/version";
import { getNameKey } from "../text/normalizeText";
import type { History, HistoryEntry } from "./types";

/** One add or edit of an item. An undefined property keeps the remembered value. */
export type ItemUse = {
  name: string;
  amount?: Amount;
  storeName?: string | null;
  barcode?: string;
};

export const EMPTY_HISTORY: History = {
  entries: [],
  forgottenEntries: [],
  clearedAt: 0,
};

/** Returns a version that beats `replacedEntry` and the last clearing, whatever the clock says. */
export function createEntryVersion(
  history: History,
  replacedEntry: { version: string } | undefined,
  context: EditContext,
): string {
  const now = Math.max(context.now, history.clearedAt + 1);
  return createVersion(
    { ...context, now },
    replacedEntry ? [replacedEntry.version] : [],
  );
}

export function findHistoryEntry(
  history: History,
  name: string,
): HistoryEntry | undefined {
  const nameKey = getNameKey(name);
  return history.entries.find((entry) => entry.nameKey === nameKey);
}

/** Returns the entry with the name that the user last gave `barcode`. */
export function findHistoryEntryByBarcode(
  history: History,
  barcode: string,
): HistoryEntry | undefined {
  return history.entries.find((entry) => entry.barcode === barcode);
}

/** An item that is still named by its barcode is not recorded: it would be a useless suggestion. */
export function recordItemUse(
  history: History,
  use: ItemUse,
  context: EditContext,
): History {
  if (isNamedByBarcode(use)) return history;

  const previous = findHistoryEntry(history, use.name);
  const nameKey = getNameKey(use.name);
  const forgottenEntry = history.forgottenEntries.find(
    (other) => other.nameKey === nameKey,
  );
  const entry: HistoryEntry = {
    nameKey,
    displayName: use.name,
    lastStoreName:
      use.storeName === undefined
        ? (previous?.lastStoreName ?? null)
        : use.storeName,
    lastQuantity:
      use.amount?.quantity ?? previous?.lastQuantity ?? DEFAULT_AMOUNT.quantity,
    lastUnit: use.amount?.unit ?? previous?.lastUnit ?? DEFAULT_AMOUNT.unit,
    useCount: (previous?.useCount ?? 0) + 1,
    lastUsedAt: context.now,
    barcode: use.barcode ?? previous?.barcode ?? null,
    walkingRank: previous?.walkingRank ?? null,
    lastPurchase: previous?.lastPurchase ?? null,
    version: createEntryVersion(history, previous ?? forgottenEntry, context),
  };
  const otherEntries = history.entries.filter((other) => other !== previous);
  return {
    ...history,
    entries: [entry, ...otherEntries].slice(0, MAX_HISTORY_ENTRY_COUNT),
    forgottenEntries: history.forgottenEntries.filter(
      (other) => other !== forgottenEntry,
    ),
  };
}
