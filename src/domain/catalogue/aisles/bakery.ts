import type { CatalogueEntry } from "../types";

export const BAKERY: CatalogueEntry[] = [
  {
    name: "Bread",
    aliases: ["Loaf", "Sourdough"],
    emoji: "🍞",
    isCommon: true,
    allowsAnyModifier: true,
  },
  { name: "Bread rolls" },
  { name: "Baguette", emoji: "🥖", allowsAnyModifier: true },
  { name: "Bagels", emoji: "🥯", allowsAnyModifier: true },
  { name: "Croissants", emoji: "🥐", allowsAnyModifier: true },
  {
    name: "Pitta bread",
    americanName: "Pita bread",
    aliases: ["Pitta", "Pita"],
    emoji: "🫓",
  },
  { name: "Naan", aliases: ["Naan bread", "Flatbread"], emoji: "🫓" },
  { name: "Tortillas", aliases: ["Wraps"], emoji: "🫓" },
  { name: "Burger buns", americanName: "Hamburger buns" },
  { name: "Crumpets" },
  { name: "English muffins" },
  { name: "Muffins" },
  {
    name: "Cake",
    aliases: ["Birthday cake", "Chocolate cake", "Carrot cake", "Cheesecake"],
    emoji: "🍰",
  },
  { name: "Cupcakes", emoji: "🧁", allowsAnyModifier: true },
  {
    name: "Doughnuts",
    americanName: "Donuts",
    emoji: "🍩",
    allowsAnyModifier: true,
  },
  { name: "Pancakes", emoji: "🥞" },
  { name: "Garlic bread", emoji: "🥖" },
];
