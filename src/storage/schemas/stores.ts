import { z } from "zod";

import type { Store } from "@domain/stores/types";

import { createCollectionSchema, createRecordSchema } from "./records";

export const storeSchema = createRecordSchema({
  name: z.string(),
  colorIndex: z.number(),
  sortIndex: z.number(),
});

export const storesSchema = createCollectionSchema<Store>(storeSchema);
