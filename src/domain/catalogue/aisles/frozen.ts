import type { CatalogueEntry } from "../types";

export const FROZEN: CatalogueEntry[] = [
  { name: "Frozen peas", aliases: ["Peas"], isCommon: true },
  { name: "Ice cream", emoji: "🍨", isCommon: true, allowsAnyModifier: true },
  { name: "Pizza", emoji: "🍕", isCommon: true, allowsAnyModifier: true },
  {
    name: "Oven chips",
    americanName: "French fries",
    aliases: ["Fries"],
    emoji: "🍟",
  },
  { name: "Fish fingers", americanName: "Fish sticks" },
  { name: "Chicken nuggets" },
  { name: "Frozen berries" },
  { name: "Frozen vegetables" },
  { name: "Dumplings", emoji: "🥟", allowsAnyModifier: true },
  { name: "Waffles", emoji: "🧇" },
  { name: "Ice lollies", americanName: "Ice pops" },
  { name: "Ice cubes", aliases: ["Ice"], emoji: "🧊" },
];
