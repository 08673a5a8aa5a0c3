import { createItem, createItemDraft } from "@domain/items/item";
import type { Item, ItemFields } from "@domain/items/types";
import { createEmptyList } from "@domain/lists/list";
import type { ShoppingList } from "@domain/lists/types";
import {
  createCollection,
  mergeIntoCollection,
} from "@domain/records/collection";
import { createRecord } from "@domain/records/editRecord";
import type {
  EditContext,
  SyncedRecord,
  Tombstone,
} from "@domain/records/types";
import type { StoreFields } from "@domain/stores/types";

export const LIST_ID = "list";

export function buildContext(
  now = 1000,
  overrides?: Partial<EditContext>,
): EditContext {
  return {
    now,
    nonce: "0000000a",
    authorId: "alex",
    createId: () => "new",
    ...overrides,
  };
}

/** The item's id is its name. */
export function buildItem(name: string, fields?: Partial<ItemFields>) {
  const defaults = {
    ...createItemDraft({ name }),
    checked: false,
    checkedAt: null,
    sortIndex: 0,
  };
  return createItem(
    LIST_ID,
    { ...defaults, ...fields },
    buildContext(1000, { createId: () => name }),
  );
}

/** The store's id is its name. */
export function buildStore(name: string, fields?: Partial<StoreFields>) {
  return createRecord(
    { name, colorIndex: 0, sortIndex: 0, ...fields },
    buildContext(1000, { createId: () => name }),
  );
}

export function buildCollection<Synced extends SyncedRecord>(
  entries: (Synced | Tombstone)[],
) {
  return mergeIntoCollection(createCollection<Synced>(), entries);
}

export function buildList(
  items: Item[] = [],
  overrides?: Partial<ShoppingList>,
): ShoppingList {
  const header = createRecord(
    { name: "Weekly", icon: "basket", sortIndex: 0 },
    buildContext(1000, { createId: () => LIST_ID }),
  );
  return {
    ...createEmptyList(header),
    items: buildCollection(items),
    ...overrides,
  };
}
