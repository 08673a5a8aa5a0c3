/** In a usual walking order. */
export const AISLES = [
  "fruit",
  "vegetables",
  "bakery",
  "meat",
  "fish",
  "dairy",
  "cans",
  "grains",
  "condiments",
  "baking",
  "breakfast",
  "snacks",
  "drinks",
  "household",
  "toiletries",
  "babyAndPets",
  "frozen",
] as const;

export type Aisle = (typeof AISLES)[number];

export type CatalogueEntry = {
  /** The British name, which is also the American one unless `americanName` is set. */
  name: string;
  americanName?: string;
  /** Names that are recognised but not suggested. */
  aliases?: string[];
  /** From Unicode 13 or earlier. Undefined when no emoji depicts the entry. */
  emoji?: string;
  /** Common entries are suggested first. */
  isCommon?: true;
  /** The emoji is right after any word: true of "bread" (rye bread), not of "butter" (almond butter). */
  allowsAnyModifier?: true;
};

export type CatalogueMatch = { aisle: Aisle; emoji: string | undefined };

export type EnglishVariety = "british" | "american";
