/** Preferences of this device. They are not synced. */
export type Settings = {
  /** Most recently opened first. */
  recentListIds: string[];
};
