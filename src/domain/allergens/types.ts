/** The 14 allergens that EU and UK labels must declare. */
export const ALLERGENS = [
  "celery",
  "crustaceans",
  "eggs",
  "fish",
  "gluten",
  "lupin",
  "milk",
  "molluscs",
  "mustard",
  "peanuts",
  "sesame",
  "soya",
  "sulphites",
  "treeNuts",
] as const;

export type Allergen = (typeof ALLERGENS)[number];

/** An empty array means that the product's record names none, not that the product has none. */
export type ProductAllergens = {
  contained: Allergen[];
  traces: Allergen[];
  /** Free-text allergens and traces, which can be a regulated allergen under another name. */
  otherNames: string[];
};
