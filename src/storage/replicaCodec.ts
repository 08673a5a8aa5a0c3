import { fromByteArray, toByteArray } from "base64-js";
import { Deflate, inflateSync, strFromU8, strToU8 } from "fflate";

import type { Replica } from "@domain/iCloud/types";

import { type DecodedValue, decodeValue, encodeValue } from "./envelope";
import { replicaSchema } from "./schemas/iCloud";

const CHUNK_BYTE_COUNT = 32 * 1024;

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Yields to the event loop between chunks. fflate's asynchronous API needs workers, which Hermes lacks. */
async function compressBytes(bytes: Uint8Array): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const stream = new Deflate((chunk) => chunks.push(chunk));
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    const end = start + CHUNK_BYTE_COUNT;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
  }
  return concatenateChunks(chunks);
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
