import type { CatalogueEntry } from "../types";

export const FISH: CatalogueEntry[] = [
  { name: "Salmon", emoji: "🐟", isCommon: true, allowsAnyModifier: true },
  { name: "Fish", emoji: "🐟" },
  { name: "Cod", emoji: "🐟" },
  { name: "Haddock", emoji: "🐟" },
  { name: "Mackerel", emoji: "🐟" },
  { name: "Sea bass", emoji: "🐟" },
  {
    name: "Prawns",
    americanName: "Shrimp",
    emoji: "🦐",
    allowsAnyModifier: true,
  },
  { name: "Mussels" },
  { name: "Crab", emoji: "🦀" },
];
