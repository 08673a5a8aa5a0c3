import { z } from "zod";

import {
  ICLOUD_PROMPTS,
  type ICloudLink,
  type Replica,
} from "@domain/iCloud/types";

import { historySchema } from "./history";
import { listContentSchema } from "./list";
import { tombstoneSchema } from "./records";
import { storesSchema } from "./stores";

export const replicaSchema: z.ZodType<Replica> = z.object({
  publishedAt: z.number(),
  content: z.object({
    lists: z.array(listContentSchema),
    listTombstones: z.array(tombstoneSchema),
    stores: storesSchema,
    history: historySchema,
    hasSharedLists: z.boolean(),
  }),
});

export const iCloudLinkSchema: z.ZodType<ICloudLink> = z.object({
  markerKey: z.string().nullable(),
  dismissedPrompt: z.enum(ICLOUD_PROMPTS).nullable(),
});
