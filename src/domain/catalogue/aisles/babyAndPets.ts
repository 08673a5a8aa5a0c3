import type { CatalogueEntry } from "../types";

export const BABY_AND_PETS: CatalogueEntry[] = [
  { name: "Nappies", americanName: "Diapers" },
  { name: "Baby wipes" },
  { name: "Baby formula", aliases: ["Baby milk"], emoji: "🍼" },
  { name: "Baby food" },
  { name: "Cat food", emoji: "🐈", allowsAnyModifier: true },
  { name: "Cat litter" },
  { name: "Dog food", emoji: "🐕", allowsAnyModifier: true },
  { name: "Dog treats", aliases: ["Dog biscuits"], emoji: "🦴" },
];
