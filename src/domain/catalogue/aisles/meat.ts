import type { CatalogueEntry } from "../types";

export const MEAT: CatalogueEntry[] = [
  { name: "Chicken", emoji: "🍗", isCommon: true },
  { name: "Chicken breasts", emoji: "🍗", isCommon: true },
  {
    name: "Beef mince",
    americanName: "Ground beef",
    aliases: ["Mince", "Minced beef"],
    emoji: "🥩",
    isCommon: true,
  },
  { name: "Bacon", emoji: "🥓", isCommon: true, allowsAnyModifier: true },
  { name: "Sausages", isCommon: true },
  { name: "Ham", isCommon: true },
  {
    name: "Chicken thighs",
    aliases: ["Chicken legs", "Chicken wings", "Chicken drumsticks"],
    emoji: "🍗",
  },
  { name: "Beef", emoji: "🥩" },
  {
    name: "Steak",
    aliases: ["Sirloin steak", "Rump steak", "Ribeye steak"],
    emoji: "🥩",
  },
  { name: "Pork", emoji: "🥩" },
  { name: "Pork chops", emoji: "🥩" },
  { name: "Lamb", aliases: ["Lamb chops"], emoji: "🥩" },
  { name: "Turkey" },
  { name: "Burgers", emoji: "🍔", allowsAnyModifier: true },
  { name: "Meatballs" },
  { name: "Meatloaf", aliases: ["Meat loaf"] },
  { name: "Hot dogs", emoji: "🌭" },
  { name: "Salami" },
  { name: "Chorizo" },
];
