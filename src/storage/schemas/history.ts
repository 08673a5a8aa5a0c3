import { z } from "zod";

import type { History } from "@domain/history/types";
import { UNITS } from "@domain/quantity/types";

import { versionSchema } from "./records";

const historyEntrySchema = z.object({
  nameKey: z.string(),
  displayName: z.string(),
  lastStoreName: z.string().nullable(),
  lastQuantity: z.number(),
  lastUnit: z.enum(UNITS),
  useCount: z.number(),
  lastUsedAt: z.number(),
  barcode: z.string().nullable(),
  walkingRank: z.number().nullable(),
  lastPurchase: z
    .object({ listId: z.string(), checkedAt: z.number() })
    .nullable(),
  version: versionSchema,
});

export const historySchema: z.ZodType<History> = z.object({
  entries: z.array(historyEntrySchema),
  forgottenEntries: z.array(
    historyEntrySchema.pick({ nameKey: true, version: true }),
  ),
  clearedAt: z.number(),
});
