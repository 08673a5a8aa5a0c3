import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";

import { decodeValue } from "./envelope";
import { getQuarantineKey } from "./keys";

/**
 * A "corrupt" value has been moved to a quarantine key, so `key` is writable.
 * For the other reasons the value is still under `key` and must not be overwritten.
 */
export type ReadFailure = {
  key: string;
  reason: "corrupt" | "newerSchema" | "unreadable";
};

/** Both properties are undefined when nothing is stored. */
export type ReadResult<Value> = { value?: Value; failure?: ReadFailure };

export async function readValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<ReadResult<Value>> {
  try {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return {};

    const decoded = decodeValue(text, schema);
    if (decoded.status === "valid") return { value: decoded.value };
    if (decoded.status === "corrupt") {
      await AsyncStorage.setItem(getQuarantineKey(key, Date.now()), text);
      await AsyncStorage.removeItem(key);
    }
    return { failure: { key, reason: decoded.status } };
  } catch {
    return { failure: { key, reason: "unreadable" } };
  }
}

/** Treats a damaged or unreadable value as absent, and reports no failure. */
export async function readReplaceableValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(key).catch(() => null);
  if (text === null) return undefined;
  const decoded = decodeValue(text, schema);
  return decoded.status === "valid" ? decoded.value : undefined;
}
