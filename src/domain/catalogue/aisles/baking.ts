import type { CatalogueEntry } from "../types";

export const BAKING: CatalogueEntry[] = [
  { name: "Sugar", isCommon: true },
  { name: "Flour", isCommon: true },
  { name: "Plain flour", americanName: "All-purpose flour" },
  { name: "Self-raising flour", americanName: "Self-rising flour" },
  { name: "Caster sugar", americanName: "Superfine sugar" },
  { name: "Icing sugar", americanName: "Powdered sugar" },
  { name: "Baking powder" },
  { name: "Bicarbonate of soda", americanName: "Baking soda" },
  { name: "Cornflour", americanName: "Cornstarch" },
  { name: "Yeast" },
  { name: "Vanilla extract" },
  { name: "Cocoa powder" },
  { name: "Chocolate chips", emoji: "🍫" },
  { name: "Raisins" },
  { name: "Breadcrumbs" },
];
