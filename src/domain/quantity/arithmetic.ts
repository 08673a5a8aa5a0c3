import { MAX_QUANTITY, MAX_QUANTITY_DECIMALS } from "@constants/limits";

import { type Amount, DEFAULT_AMOUNT, type Unit } from "./types";

const UNIT_SCALES: Record<
  Unit,
  { baseUnit: Unit; factor: number; step: number }
> = {
  pcs: { baseUnit: "pcs", factor: 1, step: 1 },
  pack: { baseUnit: "pack", factor: 1, step: 1 },
  g: { baseUnit: "g", factor: 1, step: 50 },
  kg: { baseUnit: "g", factor: 1000, step: 0.5 },
  ml: { baseUnit: "ml", factor: 1, step: 50 },
  l: { baseUnit: "ml", factor: 1000, step: 0.5 },
};

const FIXED_POINT_SCALE = 10 ** MAX_QUANTITY_DECIMALS;

/** Returns an integer number of thousandths of the base unit, which adds without float noise. */
function convertToFixedPoint({ quantity, unit }: Amount): number {
  return Math.round(quantity * FIXED_POINT_SCALE) * UNIT_SCALES[unit].factor;
}

export function isDefaultAmount({ quantity, unit }: Amount): boolean {
  return quantity === DEFAULT_AMOUNT.quantity && unit === DEFAULT_AMOUNT.unit;
}

/** Returns undefined when the units do not convert or the sum exceeds MAX_QUANTITY. */
export function addAmounts(first: Amount, second: Amount): Amount | undefined {
  const firstScale = UNIT_SCALES[first.unit];
  const secondScale = UNIT_SCALES[second.unit];
  if (firstScale.baseUnit !== secondScale.baseUnit) return undefined;

  const total = convertToFixedPoint(first) + convertToFixedPoint(second);
  const [smallerUnit, largerUnit] =
    firstScale.factor < secondScale.factor
      ? [first.unit, second.unit]
      : [second.unit, first.unit];
  const totalInLargerUnit = total / UNIT_SCALES[largerUnit].factor;
  const fitsLargerUnit =
    Number.isInteger(totalInLargerUnit) &&
    totalInLargerUnit >= FIXED_POINT_SCALE;

  const unit = fitsLargerUnit ? largerUnit : smallerUnit;
  const quantity = total / UNIT_SCALES[unit].factor / FIXED_POINT_SCALE;
  return quantity > MAX_QUANTITY ? undefined : { quantity, unit };
}

/** Returns the next multiple of the unit's step, or `quantity` when that is out of range. */
export function stepQuantity(
  { quantity, unit }: Amount,
  direction: 1 | -1,
): number {
  const { step } = UNIT_SCALES[unit];
  const stepCount =
    direction === 1 ? Math.floor(quantity / step) : Math.ceil(quantity / step);
  const nextQuantity = (stepCount + direction) * step;
  return nextQuantity > 0 && nextQuantity <= MAX_QUANTITY
    ? nextQuantity
    : quantity;
}
