import type { Allergen, ProductAllergens } from "./types";

export type AllergenAlert = {
  level: "contains" | "mayContain" | "noData" | "notListed";
  title: string;
  message: string;
};

export function formatAllergen(allergen: Allergen): string {
  return allergen === "treeNuts"
    ? "Tree nuts"
    : allergen.charAt(0).toUpperCase() + allergen.slice(1);
}

function formatAllergens(allergens: Allergen[]): string {
  return allergens.map(formatAllergen).join(", ").toLowerCase();
}

/** No result calls a product safe: an allergen that the data omits can still be in the pack. */
export function getAllergenAlert(
  product: ProductAllergens | undefined,
  alertAllergens: Allergen[],
): AllergenAlert {
  const { contained = [], traces = [], otherNames = [] } = product ?? {};
  const containedMatches = contained.filter((allergen) =>
    alertAllergens.includes(allergen),
  );
  const traceMatches = traces.filter(
    (allergen) =>
      alertAllergens.includes(allergen) && !contained.includes(allergen),
  );
  const traceText = `May contain ${formatAllergens(traceMatches)}`;
  const otherText =
    otherNames.length > 0
      ? `Its record also names ${otherNames.join(", ")}. `
      : "";
  const message = `${otherText}Always check the pack.`;

  if (containedMatches.length > 0) {
    return {
      level: "contains",
      title: `Contains ${formatAllergens(containedMatches)}`,
      message: traceMatches.length > 0 ? `${traceText}. ${message}` : message,
    };
  }
  if (traceMatches.length > 0)
    return { level: "mayContain", title: traceText, message };
  if (
    contained.length === 0 &&
    traces.length === 0 &&
    otherNames.length === 0
  ) {
    return { level: "noData", title: "No allergen information", message };
  }
  const incompleteMessage = `Product data can be incomplete. ${message}`;
  // An unrecognised name, such as "wheat" or "lait", can be one of `alertAllergens`.
  if (otherNames.length > 0) {
    return {
      level: "noData",
      title: "Some allergens couldn't be checked",
      message: incompleteMessage,
    };
  }
  return {
    level: "notListed",
    title: "No match for your allergens",
    message: incompleteMessage,
  };
}
