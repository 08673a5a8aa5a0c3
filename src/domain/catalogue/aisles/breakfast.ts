import type { CatalogueEntry } from "../types";

export const BREAKFAST: CatalogueEntry[] = [
  { name: "Cereal", emoji: "🥣", isCommon: true, allowsAnyModifier: true },
  {
    name: "Porridge oats",
    americanName: "Oatmeal",
    aliases: ["Oats", "Porridge", "Rolled oats"],
    emoji: "🥣",
    isCommon: true,
  },
  { name: "Granola", emoji: "🥣", allowsAnyModifier: true },
  { name: "Muesli", emoji: "🥣", allowsAnyModifier: true },
  { name: "Cornflakes", americanName: "Corn flakes", emoji: "🥣" },
  { name: "Honey", emoji: "🍯", allowsAnyModifier: true },
  { name: "Jam" },
  { name: "Marmalade" },
  { name: "Peanut butter", emoji: "🥜", allowsAnyModifier: true },
  { name: "Chocolate spread" },
  { name: "Maple syrup", emoji: "🍁" },
  { name: "Cereal bars", americanName: "Granola bars" },
];
