import { fromByteArray } from "base64-js";
import { deflateSync, strToU8 } from "fflate";

import { EMPTY_HISTORY } from "@domain/history/history";
import type { ReplicaContent } from "@domain/iCloud/types";
import { createCollection } from "@domain/records/collection";
import { SCHEMA_VERSION } from "@storage/envelope";
import { encodeReplica } from "@storage/replicaCodec";

export function encodeSampleReplica(
  content: Partial<ReplicaContent>,
): Promise<string> {
  return encodeReplica({
    publishedAt: Date.now(),
    content: {
      lists: [],
      listTombstones: [],
      stores: createCollection(),
      history: EMPTY_HISTORY,
      hasSharedLists: false,
      ...content,
    },
  });
}

/** Returns a replica as a later version of the app would write it. */
export function encodeNewerReplica(): string {
  const json = JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1 });
  return fromByteArray(deflateSync(strToU8(json)));
}
