import { fromByteArray, toByteArray } from "base64-js";
import { Deflate, inflateSync, strFromU8, strToU8 } from "fflate";

import type { Replica } from "@domain/iCloud/types";

import { type DecodedValue, decodeValue, encodeValue } from "./envelope";
import { replicaSchema } from "./schemas/iCloud";

const CHUNK_BYTE_COUNT = 32 * 1024;

function concatenateBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

/** Yields to the event loop between chunks. fflate's asynchronous API needs workers, which Hermes lacks. */
async function compressBytes(bytes: Uint8Array): Promise<Uint8Array> {
  let compressedBytes: Uint8Array = new Uint8Array();
  const stream = new Deflate((chunk) => {
    compressedBytes = concatenateBytes(compressedBytes, chunk);
  });
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    const end = start + CHUNK_BYTE_COUNT;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
  }
  return compressedBytes;
}

/** Returns the versioned JSON of `replica`, deflated, in Base64. */
export async function encodeReplica(replica: Replica): Promise<string> {
  return fromByteArray(await compressBytes(strToU8(encodeValue(replica))));
}

export function decodeReplica(text: string): DecodedValue<Replica> {
  try {
    const json = strFromU8(inflateSync(toByteArray(text)));
    return decodeValue(json, replicaSchema);
  } catch {
    return { status: "corrupt" };
  }
}
