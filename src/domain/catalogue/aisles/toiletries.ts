import type { CatalogueEntry } from "../types";

export const TOILETRIES: CatalogueEntry[] = [
  { name: "Toothpaste", isCommon: true },
  { name: "Shampoo", emoji: "🧴", isCommon: true, allowsAnyModifier: true },
  { name: "Toothbrush", emoji: "🪥", allowsAnyModifier: true },
  { name: "Conditioner", emoji: "🧴" },
  { name: "Soap", aliases: ["Hand soap"], emoji: "🧼" },
  { name: "Shower gel", americanName: "Body wash", emoji: "🧴" },
  { name: "Deodorant" },
  { name: "Mouthwash" },
  { name: "Dental floss" },
  { name: "Razors", emoji: "🪒", allowsAnyModifier: true },
  { name: "Shaving foam", americanName: "Shaving cream" },
  {
    name: "Moisturiser",
    americanName: "Moisturizer",
    aliases: ["Hand cream", "Face cream", "Body butter", "Body lotion"],
    emoji: "🧴",
  },
  { name: "Sun cream", americanName: "Sunscreen", emoji: "🧴" },
  { name: "Tampons" },
  { name: "Sanitary towels", americanName: "Sanitary pads" },
  { name: "Cotton buds", americanName: "Cotton swabs" },
  { name: "Plasters", americanName: "Bandages", emoji: "🩹" },
  { name: "Paracetamol", americanName: "Acetaminophen", emoji: "💊" },
  { name: "Ibuprofen", emoji: "💊" },
  { name: "Vitamins", emoji: "💊" },
];
