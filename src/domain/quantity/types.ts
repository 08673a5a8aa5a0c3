export const UNITS = ["pcs", "g", "kg", "ml", "l", "pack"] as const;

export type Unit = (typeof UNITS)[number];

export type Amount = { quantity: number; unit: Unit };

export const DEFAULT_AMOUNT: Amount = { quantity: 1, unit: "pcs" };
