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
