import { createCollection } from "../records/collection";
import type { ListHeader, ShoppingList } from "./types";

export type ListProgress = {
  openCount: number;
  doneCount: number;
  totalCount: number;
  /** From 0 to 1; 0 for an empty list. */
  doneFraction: number;
};

export const UNSHARED_STATE = {
  isShared: false,
  participants: [],
  isLeaving: false,
  outbox: [],
  uploadedRecordIds: [],
  cursor: null,
  fetchedAt: null,
} satisfies Partial<ShoppingList>;

export function createEmptyList(header: ListHeader): ShoppingList {
  return {
    header,
    items: createCollection(),
    listStores: createCollection(),
    role: "owner",
    ...UNSHARED_STATE,
  };
}

export function getListProgress(list: ShoppingList): ListProgress {
  const items = Object.values(list.items.records);
  const totalCount = items.length;
  const doneCount = items.filter((item) => item.checked).length;
  return {
    openCount: totalCount - doneCount,
    doneCount,
    totalCount,
    doneFraction: totalCount === 0 ? 0 : doneCount / totalCount,
  };
}
