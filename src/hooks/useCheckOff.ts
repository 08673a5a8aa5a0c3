import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useEffect, useState } from "react";

import type { Item } from "@domain/items/types";
import { useAppDispatch } from "@state/hooks";
import { toggleItem } from "@state/items/editItemThunks";

export const ROW_MOVE_DELAY_MS = 900;

export type CheckOff = {
  toggleChecked: (item: Item) => void;
  /** Returns the `checkedAt` that positions the item's row: its earlier value while the row is pinned. */
  getShownCheckedAt: (item: Item) => number | null;
};

/**
 * Saves a toggle at once, but pins each toggled row in its position until
 * ROW_MOVE_DELAY_MS after the last tap, so that no row moves under a finger.
 */
export function useCheckOff(): CheckOff {
  const dispatch = useAppDispatch();
  const [pinnedItems, setPinnedItems] = useState<Record<string, Item>>({});

  useEffect(() => {
    if (Object.keys(pinnedItems).length === 0) return undefined;
    const timeout = setTimeout(() => setPinnedItems({}), ROW_MOVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [pinnedItems]);

  function toggleChecked(item: Item): void {
    setPinnedItems((current) => ({ [item.id]: item, ...current }));
    dispatch(toggleItem(item));
    void impactAsync(ImpactFeedbackStyle.Light);
  }

  return {
    toggleChecked,
    getShownCheckedAt: (item) => (pinnedItems[item.id] ?? item).checkedAt,
  };
}
