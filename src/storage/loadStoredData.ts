import AsyncStorage from "@react-native-async-storage/async-storage";

import type { History } from "@domain/history/types";
import type { ICloudLink } from "@domain/iCloud/types";
import type { ShoppingList } from "@domain/lists/types";
import { type Collection, createCollection } from "@domain/records/collection";
import { isTombstone } from "@domain/records/tombstone";
import type { Tombstone } from "@domain/records/types";
import type { Settings } from "@domain/settings";
import type { Store } from "@domain/stores/types";

import { HISTORY_KEY, LIST_KEY_PREFIX, SETTINGS_KEY, STORES_KEY } from "./keys";
import { loadICloudLink } from "./loadICloudLink";
import { loadProducts, type StoredProducts } from "./loadProducts";
import { type ReadFailure, type ReadResult, readValue } from "./readValue";
import { historySchema } from "./schemas/history";
import { listOrTombstoneSchema } from "./schemas/list";
import { settingsSchema } from "./schemas/settings";
import { storesSchema } from "./schemas/stores";

/** An optional property is undefined when its value is absent or listed in `readFailures`. */
export type StoredData = {
  lists: Collection<ShoppingList>;
  stores?: Collection<Store>;
  history?: History;
  settings?: Settings;
  iCloudLink?: ICloudLink;
  products: StoredProducts;
  readFailures: ReadFailure[];
};

function collectLists(
  results: ReadResult<ShoppingList | Tombstone>[],
): Collection<ShoppingList> {
  const lists = createCollection<ShoppingList>();
  for (const { value } of results) {
    if (!value) continue;
    if (isTombstone(value)) lists.tombstones[value.id] = value;
    else lists.records[value.header.id] = value;
  }
  return lists;
}

/** Reads each key separately: on Android, one unreadable value fails a whole `multiGet`. */
export async function loadStoredData(): Promise<StoredData> {
  const keys = await AsyncStorage.getAllKeys();
  const listKeys = keys.filter((key) => key.startsWith(LIST_KEY_PREFIX));
  const [lists, stores, history, settings, iCloudLink, products] =
    await Promise.all([
      Promise.all(listKeys.map((key) => readValue(key, listOrTombstoneSchema))),
      readValue(STORES_KEY, storesSchema),
      readValue(HISTORY_KEY, historySchema),
      readValue(SETTINGS_KEY, settingsSchema),
      loadICloudLink(keys),
      loadProducts(keys),
    ]);
  return {
    lists: collectLists(lists),
    stores: stores.value,
    history: history.value,
    settings: settings.value,
    iCloudLink,
    products,
    readFailures: [...lists, stores, history, settings].flatMap(
      ({ failure }) => failure ?? [],
    ),
  };
}
