import type { Allergen } from "./allergens/types";

export const APPEARANCES = ["automatic", "light", "dark"] as const;

export type Appearance = (typeof APPEARANCES)[number];

/** A null `storeId` is the "No store" group. */
export type Trip = { listId: string; storeId: string | null };

/** Preferences of this device. They are not synced. */
export type Settings = {
  /** Most recently opened first. */
  recentListIds: string[];
  appearance: Appearance;
  /** Null until the user chooses a list. */
  widgetListId: string | null;
  alertAllergens: Allergen[];
  /** The trip that shopping mode reopens after a restart. */
  activeTrip: Trip | null;
};
