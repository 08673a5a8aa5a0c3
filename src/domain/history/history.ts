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
  const entry: HistoryEntry = {
    nameKey: getNameKey(use.name),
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
    version: createVersion(context, previous ? [previous.version] : []),
  };
  const otherEntries = history.entries.filter((other) => other !== previous);
  return {
    ...history,
    entries: [entry, ...otherEntries].slice(0, MAX_HISTORY_ENTRY_COUNT),
  };
}
