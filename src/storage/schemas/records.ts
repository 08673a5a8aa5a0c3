import { z } from "zod";

import type { Collection } from "@domain/records/collection";

// Storage schemas check structure only. Input limits do not apply, so that a
// change to a limit can never make saved data unreadable.

export const versionSchema = z.string().regex(/^\d{13}-[0-9a-f]{8}$/);

export const tombstoneSchema = z.object({
  id: z.string(),
  deletedAt: z.number(),
  deletedBy: z.string(),
});

type RecordShape<Fields> = Fields & {
  id: z.ZodString;
  createdAt: z.ZodNumber;
  updatedAt: z.ZodNumber;
  fieldVersions: z.ZodObject<Record<keyof Fields, z.ZodString>>;
};

export function createRecordSchema<Fields extends z.ZodRawShape>(
  fields: Fields,
): z.ZodObject<RecordShape<Fields>> {
  const versionEntries = Object.keys(fields).map((name) => [
    name,
    versionSchema,
  ]);
  return z.object({
    ...fields,
    id: z.string(),
    createdAt: z.number(),
    updatedAt: z.number(),
    fieldVersions: z.object(Object.fromEntries(versionEntries)),
  }) as z.ZodObject<RecordShape<Fields>>;
}

export function createCollectionSchema<Value>(
  recordSchema: z.ZodType<Value>,
): z.ZodType<Collection<Value>> {
  return z.object({
    records: z.record(z.string(), recordSchema),
    tombstones: z.record(z.string(), tombstoneSchema),
  });
}
