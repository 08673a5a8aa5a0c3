import type { CatalogueEntry } from "../types";

export const GRAINS: CatalogueEntry[] = [
  {
    name: "Pasta",
    aliases: ["Penne", "Fusilli", "Macaroni", "Tagliatelle", "Linguine"],
    emoji: "🍝",
    isCommon: true,
    allowsAnyModifier: true,
  },
  { name: "Rice", emoji: "🍚", isCommon: true, allowsAnyModifier: true },
  { name: "Spaghetti", emoji: "🍝" },
  { name: "Basmati rice", emoji: "🍚" },
  { name: "Noodles", aliases: ["Ramen"], emoji: "🍜", allowsAnyModifier: true },
  { name: "Lasagne sheets", americanName: "Lasagna noodles" },
  { name: "Gnocchi" },
  { name: "Couscous" },
  { name: "Quinoa" },
  { name: "Lentils" },
];
