import { z } from "zod";

import {
  type Allergen,
  ALLERGENS,
  type ProductAllergens,
} from "@domain/allergens/types";

import { textSchema } from "./fieldSchemas";

const ALLERGEN_TAGS: Record<Allergen, string> = {
  celery: "en:celery",
  crustaceans: "en:crustaceans",
  eggs: "en:eggs",
  fish: "en:fish",
  gluten: "en:gluten",
  lupin: "en:lupin",
  milk: "en:milk",
  molluscs: "en:molluscs",
  mustard: "en:mustard",
  peanuts: "en:peanuts",
  sesame: "en:sesame-seeds",
  soya: "en:soybeans",
  sulphites: "en:sulphur-dioxide-and-sulphites",
  treeNuts: "en:nuts",
};
/** "en:none" is a contributor's claim that there are no allergens, which the app never repeats. */
const KNOWN_TAGS = [...Object.values(ALLERGEN_TAGS), "en:none"];
const LANGUAGE_PREFIX = /^[a-z]{2}:/;

const tagsSchema = z
  .array(textSchema)
  .catch([])
  .transform((tags) => tags.flatMap((tag) => tag?.toLowerCase() ?? []));

function findAllergens(tags: string[]): Allergen[] {
  return ALLERGENS.filter((allergen) => tags.includes(ALLERGEN_TAGS[allergen]));
}

export function parseAllergens(
  product: Record<string, unknown>,
): ProductAllergens {
  const allergenTags = tagsSchema.parse(product.allergens_tags);
  const traceTags = tagsSchema.parse(product.traces_tags);
  const otherNames = [...allergenTags, ...traceTags]
    .filter((tag) => !KNOWN_TAGS.includes(tag))
    .map((tag) => tag.replace(LANGUAGE_PREFIX, "").replaceAll("-", " "));
  return {
    contained: findAllergens(allergenTags),
    traces: findAllergens(traceTags),
    otherNames: [...new Set(otherNames)],
  };
}
