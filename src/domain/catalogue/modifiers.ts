import type { Aisle } from "./types";

/** Words that do not change what a product is: "organic" milk is milk, "coconut" milk is not. */
export const NEUTRAL_MODIFIERS = new Set(
  [
    "organic fresh free range wild local ripe seedless fairtrade british italian french",
    "small medium large big extra mini baby jumbo whole half loose mixed",
    "red green yellow white brown dark gala granny smith",
    "sliced grated shredded diced ground minced raw cooked roast roasted smoked unsmoked frozen tinned canned",
    "salted unsalted skimmed skim semi full low reduced fat lean lactose gluten plain mature mild still bottled",
    "boneless skinless fillet fillets slice slices clove cloves bulb head",
    "a some more of x g kg ml l lb oz pint litre liter gallon dozen",
  ].flatMap((words) => words.split(" ")),
);

/** Singular words that are neutral only before a product: "bottle of water", but "water bottle". */
export const CONTAINER_WORDS = new Set(
  "bag bottle box bunch can carton jar pack packet punnet tin tub".split(" "),
);

/** Singular words that move a product to another aisle. */
export const AISLES_BY_MODIFIER = new Map<string, Aisle>([
  ["frozen", "frozen"],
  ["tinned", "cans"],
  ["tin", "cans"],
  ["canned", "cans"],
]);
