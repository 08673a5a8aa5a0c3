import type { CatalogueEntry } from "../types";

export const SNACKS: CatalogueEntry[] = [
  { name: "Crisps", americanName: "Potato chips", isCommon: true },
  {
    name: "Biscuits",
    americanName: "Cookies",
    aliases: ["Chocolate biscuits", "Chocolate chip cookies"],
    emoji: "🍪",
    isCommon: true,
  },
  {
    name: "Chocolate",
    aliases: ["Milk chocolate", "Chocolate bar"],
    emoji: "🍫",
    isCommon: true,
  },
  { name: "Sweets", americanName: "Candy", emoji: "🍬" },
  { name: "Crackers" },
  { name: "Tortilla chips" },
  { name: "Popcorn", emoji: "🍿", allowsAnyModifier: true },
  { name: "Pretzels", emoji: "🥨" },
  { name: "Rice cakes" },
  { name: "Nuts" },
  { name: "Peanuts", emoji: "🥜" },
  { name: "Almonds" },
  { name: "Cashews" },
  { name: "Walnuts" },
  { name: "Mints" },
  { name: "Chewing gum" },
];
