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
  /** Applies when `storeName` is undefined and no store is remembered. */
  fallbackStoreName?: string;
  barcode?: string;
};

type EntryFields = Omit<HistoryEntry, "version">;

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

function indexByNameKey<Entry extends { nameKey: string }>(
  entries: Entry[],
  nameKeys: string[],
): Map<string, Entry> {
  const nameKeySet = new Set(nameKeys);
  return new Map(
    entries
      .filter((entry) => nameKeySet.has(entry.nameKey))
      .map((entry) => [entry.nameKey, entry]),
  );
}

/** Returns the entries of `names`, by name key. */
export function findHistoryEntries(
  history: History,
  names: string[],
): Map<string, HistoryEntry> {
  return indexByNameKey(history.entries, names.map(getNameKey));
}

/** Inserts or replaces `entries`, whose name keys must be distinct, under new versions. */
export function saveEntries(
  history: History,
  entries: EntryFields[],
  context: EditContext,
): History {
  if (entries.length === 0) return history;

  const replacedEntries = indexByNameKey(
    [...history.forgottenEntries, ...history.entries],
    entries.map((entry) => entry.nameKey),
  );
  const isKept = (entry: { nameKey: string }): boolean =>
    !replacedEntries.has(entry.nameKey);
  const savedEntries = entries.map((entry) => {
    const replacedEntry = replacedEntries.get(entry.nameKey);
    const version = createEntryVersion(history, replacedEntry, context);
    // In V8, adding `version` in a spread makes every later scan of the entries several times slower.
    return Object.assign({}, entry, { version });
  });
  return {
    ...history,
    entries: [...savedEntries, ...history.entries.filter(isKept)]
      .sort((first, second) => second.lastUsedAt - first.lastUsedAt)
      .slice(0, MAX_HISTORY_ENTRY_COUNT),
    forgottenEntries: history.forgottenEntries.filter(isKept),
  };
}

export function forgetEntries(
  history: History,
  nameKeys: string[],
  context: EditContext,
): History {
  const removedEntries = indexByNameKey(history.entries, nameKeys);
  if (removedEntries.size === 0) return history;

  const forgottenEntries = Array.from(removedEntries, ([nameKey, entry]) => ({
    nameKey,
    version: createEntryVersion(history, entry, context),
  }));
  return {
    ...history,
    entries: history.entries.filter(
      (entry) => !removedEntries.has(entry.nameKey),
    ),
    forgottenEntries: [...forgottenEntries, ...history.forgottenEntries].slice(
      0,
      MAX_HISTORY_ENTRY_COUNT,
    ),
  };
}

function applyItemUse(
  previous: EntryFields | undefined,
  use: ItemUse,
  usedAt: number,
): EntryFields {
  return {
    nameKey: getNameKey(use.name),
    displayName: use.name,
    lastStoreName:
      use.storeName === undefined
        ? (previous?.lastStoreName ?? use.fallbackStoreName ?? null)
        : use.storeName,
    lastQuantity:
      use.amount?.quantity ?? previous?.lastQuantity ?? DEFAULT_AMOUNT.quantity,
    lastUnit: use.amount?.unit ?? previous?.lastUnit ?? DEFAULT_AMOUNT.unit,
    useCount: (previous?.useCount ?? 0) + 1,
    lastUsedAt: usedAt,
    barcode: use.barcode ?? previous?.barcode ?? null,
    walkingRank: previous?.walkingRank ?? null,
    lastPurchase: previous?.lastPurchase ?? null,
  };
}

/** An item that is still named by its barcode is not recorded: it would be a useless suggestion. */
export function recordItemUses(
  history: History,
  uses: ItemUse[],
  context: EditContext,
): History {
  const namedUses = uses.filter((use) => !isNamedByBarcode(use));
  const storedEntries = findHistoryEntries(
    history,
    namedUses.map((use) => use.name),
  );
  const entries = new Map<string, EntryFields>();
  for (const use of namedUses) {
    const nameKey = getNameKey(use.name);
    const previous = entries.get(nameKey) ?? storedEntries.get(nameKey);
    entries.set(nameKey, applyItemUse(previous, use, context.now));
  }
  return saveEntries(history, [...entries.values()].reverse(), context);
}
