import { z } from "zod";

export const SCHEMA_VERSION = 1;

const envelopeSchema = z.looseObject({ schemaVersion: z.int().positive() });

export type DecodedValue<Value> =
  { status: "valid"; value: Value } | { status: "corrupt" | "newerSchema" };

export function encodeValue(value: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
}

export function decodeValue<Value>(
  text: string,
  schema: z.ZodType<Value>,
): DecodedValue<Value> {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope.schemaVersion > SCHEMA_VERSION)
      return { status: "newerSchema" };
    return { status: "valid", value: schema.parse(envelope.value) };
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError)
      return { status: "corrupt" };
    throw error;
  }
}
