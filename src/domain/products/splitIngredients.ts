const ALLERGEN_MARKUP = /_+([^_\s](?:[^_]*[^_\s])?)_+/;

export type IngredientsSegment = { text: string; isAllergen: boolean };

/** Splits `ingredientsText` at the words that underscores mark as allergens, and drops unpaired underscores. */
export function splitIngredients(
  ingredientsText: string,
): IngredientsSegment[] {
  // `split` puts each captured group at an odd index.
  return ingredientsText
    .split(ALLERGEN_MARKUP)
    .map((text, index) => ({
      text: text.replaceAll("_", ""),
      isAllergen: index % 2 === 1,
    }))
    .filter(({ text }) => text !== "");
}
