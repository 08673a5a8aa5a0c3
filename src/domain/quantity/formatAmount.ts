import type { Amount, Unit } from "./types";

export function formatUnit(unit: Unit): string {
  return unit === "l" ? "L" : unit;
}

export function formatQuantity(
  quantity: number,
  decimalSeparator: string,
): string {
  return String(quantity).replace(".", decimalSeparator);
}

/** Formats an amount for a row: "3", "1.5 kg", "2 packs", and "" for one piece. */
export function formatAmount(
  { quantity, unit }: Amount,
  decimalSeparator: string,
): string {
  const quantityText = formatQuantity(quantity, decimalSeparator);
  if (unit === "pcs") return quantity === 1 ? "" : quantityText;
  if (unit === "pack" && quantity !== 1) return `${quantityText} packs`;
  return `${quantityText} ${formatUnit(unit)}`;
}
