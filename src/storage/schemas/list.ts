import { z } from "zod";

import type { ShoppingList } from "@domain/lists/types";
import { UNITS } from "@domain/quantity/types";

import {
  createCollectionSchema,
  createRecordSchema,
  tombstoneSchema,
} from "./records";
import { storeSchema } from "./stores";

const headerSchema = createRecordSchema({
  name: z.string(),
  icon: z.string(),
  sortIndex: z.number(),
});

const itemSchema = createRecordSchema({
  name: z.string(),
  quantity: z.number(),
  unit: z.enum(UNITS),
  storeId: z.string().nullable(),
  note: z.string().nullable(),
  barcode: z.string().nullable(),
  productId: z.string().nullable(),
  checked: z.boolean(),
  checkedAt: z.number().nullable(),
  sortIndex: z.number(),
  modifiedBy: z.string(),
}).extend({ listId: z.string() });

const outboxEntrySchema = z.object({
  recordId: z.string(),
  recordType: z.enum(["header", "item", "listStore"]),
  changeTag: z.string(),
  pendingOp: z.enum(["upsert", "delete"]),
  isRefused: z.boolean().optional(),
});

const roleSchema = z.enum(["owner", "participant"]);

const participantSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  role: roleSchema,
  joinedAt: z.number(),
});

export const listContentSchema = z.object({
  header: headerSchema,
  items: createCollectionSchema(itemSchema),
  listStores: createCollectionSchema(
    storeSchema.extend({ listId: z.string() }),
  ),
});

const listSchema: z.ZodType<ShoppingList> = listContentSchema.extend({
  isShared: z.boolean(),
  role: roleSchema,
  participants: z.array(participantSchema),
  isLeaving: z.boolean(),
  outbox: z.array(outboxEntrySchema),
  uploadedRecordIds: z.array(z.string()),
  cursor: z.string().nullable(),
  fetchedAt: z.number().nullable(),
});

/** A deleted list leaves its tombstone under its key. */
export const listOrTombstoneSchema = z.union([listSchema, tombstoneSchema]);
