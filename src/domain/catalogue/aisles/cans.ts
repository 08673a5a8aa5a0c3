import type { CatalogueEntry } from "../types";

export const CANS: CatalogueEntry[] = [
  {
    name: "Tinned tomatoes",
    americanName: "Canned tomatoes",
    aliases: ["Chopped tomatoes"],
    emoji: "🥫",
    isCommon: true,
  },
  { name: "Baked beans", emoji: "🥫", isCommon: true },
  { name: "Tuna", emoji: "🐟", isCommon: true },
  { name: "Soup", emoji: "🥣", allowsAnyModifier: true },
  { name: "Chickpeas", aliases: ["Garbanzo beans"] },
  { name: "Kidney beans" },
  { name: "Black beans" },
  { name: "Butter beans", americanName: "Lima beans" },
  { name: "Coconut milk", emoji: "🥥" },
  { name: "Tomato purée", americanName: "Tomato paste" },
  { name: "Passata" },
  { name: "Sardines", emoji: "🐟" },
  { name: "Anchovies", emoji: "🐟" },
  { name: "Olives", emoji: "🫒", allowsAnyModifier: true },
  { name: "Gherkins", americanName: "Pickles", emoji: "🥒" },
];
