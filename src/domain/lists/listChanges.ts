import {
  type Collection,
  findEntry,
  mergeIntoCollection,
} from "../records/collection";
import { mergeFields } from "../records/mergeRecord";
import type { Tombstone } from "../records/types";
import { enqueueChanges } from "./outbox";
import type { ListChanges, ShoppingList } from "./types";

/** Merges `changes` without touching the outbox. Returns `list` itself when they add nothing. */
export function mergeListChanges(
  list: ShoppingList,
  changes: ListChanges,
): ShoppingList {
  const header = changes.header
    ? mergeFields(list.header, changes.header)
    : list.header;
  const items = mergeIntoCollection(list.items, changes.items ?? []);
  const listStores = mergeIntoCollection(
    list.listStores,
    changes.listStores ?? [],
  );
  const isUnchanged =
    header === list.header &&
    items === list.items &&
    listStores === list.listStores;
  return isUnchanged ? list : { ...list, header, items, listStores };
}

function listChangedEntries<Value>(
  previous: Collection<Value>,
  current: Collection<Value>,
  candidates: { id: string }[] = [],
): (Value | Tombstone)[] {
  return candidates.flatMap(({ id }) => {
    const entry = findEntry(current, id);
    return entry && entry !== findEntry(previous, id) ? [entry] : [];
  });
}

/** Merges `changes` and, on a shared list, enqueues the records that they changed. */
export function applyLocalChanges(
  list: ShoppingList,
  changes: ListChanges,
  changeTag: string,
): ShoppingList {
  const merged = mergeListChanges(list, changes);
  if (merged === list || !list.isShared) return merged;

  const effectiveChanges = {
    header: merged.header === list.header ? undefined : merged.header,
    items: listChangedEntries(list.items, merged.items, changes.items),
    listStores: listChangedEntries(
      list.listStores,
      merged.listStores,
      changes.listStores,
    ),
  };
  return {
    ...merged,
    outbox: enqueueChanges(list.outbox, effectiveChanges, changeTag),
  };
}
