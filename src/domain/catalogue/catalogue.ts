import { BABY_AND_PETS } from "./aisles/babyAndPets";
import { BAKERY } from "./aisles/bakery";
import { BAKING } from "./aisles/baking";
import { BREAKFAST } from "./aisles/breakfast";
import { CANS } from "./aisles/cans";
import { CONDIMENTS } from "./aisles/condiments";
import { DAIRY } from "./aisles/dairy";
import { DRINKS } from "./aisles/drinks";
import { FISH } from "./aisles/fish";
import { FROZEN } from "./aisles/frozen";
import { FRUIT } from "./aisles/fruit";
import { GRAINS } from "./aisles/grains";
import { HOUSEHOLD } from "./aisles/household";
import { MEAT } from "./aisles/meat";
import { SNACKS } from "./aisles/snacks";
import { TOILETRIES } from "./aisles/toiletries";
import { VEGETABLES } from "./aisles/vegetables";
import { type Aisle, AISLES, type CatalogueEntry } from "./types";

const ENTRIES_BY_AISLE: Record<Aisle, CatalogueEntry[]> = {
  fruit: FRUIT,
  vegetables: VEGETABLES,
  bakery: BAKERY,
  meat: MEAT,
  fish: FISH,
  dairy: DAIRY,
  cans: CANS,
  grains: GRAINS,
  condiments: CONDIMENTS,
  baking: BAKING,
  breakfast: BREAKFAST,
  snacks: SNACKS,
  drinks: DRINKS,
  household: HOUSEHOLD,
  toiletries: TOILETRIES,
  babyAndPets: BABY_AND_PETS,
  frozen: FROZEN,
};

export const CATALOGUE: (CatalogueEntry & { aisle: Aisle })[] = AISLES.flatMap(
  (aisle) => ENTRIES_BY_AISLE[aisle].map((entry) => ({ ...entry, aisle })),
);

/** Returns the British name, then the American one if it differs. */
export function getDisplayNames({
  name,
  americanName,
}: CatalogueEntry): string[] {
  return americanName === undefined ? [name] : [name, americanName];
}

export function getAllNames(entry: CatalogueEntry): string[] {
  return [...getDisplayNames(entry), ...(entry.aliases ?? [])];
}
