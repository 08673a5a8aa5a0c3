/** `key` is the stored value of a list's `icon`; `glyph` is its name in the icon set. */
export const LIST_ICONS = [
  { key: "basket", glyph: "basket-outline", label: "Basket" },
  { key: "cart", glyph: "cart-outline", label: "Trolley" },
  { key: "fruit", glyph: "food-apple-outline", label: "Fruit" },
  { key: "bread", glyph: "bread-slice-outline", label: "Bread" },
  { key: "meat", glyph: "food-drumstick-outline", label: "Meat" },
  { key: "drinks", glyph: "bottle-wine-outline", label: "Drinks" },
  { key: "cake", glyph: "cake-variant-outline", label: "Cake" },
  { key: "barbecue", glyph: "grill-outline", label: "Barbecue" },
  { key: "camping", glyph: "tent", label: "Camping" },
  { key: "gift", glyph: "gift-outline", label: "Gift" },
  { key: "pharmacy", glyph: "pill", label: "Medicine" },
  { key: "baby", glyph: "baby-face-outline", label: "Baby" },
  { key: "pet", glyph: "paw-outline", label: "Pet" },
  { key: "tools", glyph: "hammer", label: "Tools" },
  { key: "cleaning", glyph: "spray-bottle", label: "Cleaning" },
  { key: "garden", glyph: "flower-tulip-outline", label: "Garden" },
  { key: "travel", glyph: "bag-suitcase-outline", label: "Travel" },
  { key: "home", glyph: "home-outline", label: "Home" },
] as const;

export const DEFAULT_LIST_ICON = LIST_ICONS[0];

/** An unknown `key`, such as one from a newer version of the app, gives the default icon. */
export function getListIcon(key: string): (typeof LIST_ICONS)[number] {
  return LIST_ICONS.find((icon) => icon.key === key) ?? DEFAULT_LIST_ICON;
}
