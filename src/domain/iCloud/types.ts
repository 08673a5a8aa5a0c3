import type { History } from "../history/types";
import type { ShoppingList } from "../lists/types";
import type { Collection } from "../records/collection";
import type { Tombstone } from "../records/types";
import type { Store } from "../stores/types";

/** A list without its role and sharing state, which only the server's answers set. */
export type ListContent = Pick<ShoppingList, "header" | "items" | "listStores">;

export type ReplicaContent = {
  /** Only the lists that the user owns. */
  lists: ListContent[];
  listTombstones: Tombstone[];
  stores: Collection<Store>;
  history: History;
  /** Whether the device shares or has joined a list, so that another device can offer to sign in. */
  hasSharedLists: boolean;
};

/** One installation's copy of the user's data in iCloud. */
export type Replica = { publishedAt: number; content: ReplicaContent };

export const ICLOUD_PROMPTS = ["accountChange", "signIn"] as const;

export type ICloudPrompt = (typeof ICLOUD_PROMPTS)[number];

export type ICloudLink = {
  /** The key that marks the iCloud account of this device's data. Null before the first sync. */
  markerKey: string | null;
  /** The prompt that Lists home no longer shows. */
  dismissedPrompt: ICloudPrompt | null;
};
