import { fromByteArray } from "base64-js";
import { randomUUID } from "expo-crypto";
import { deflateSync, strToU8 } from "fflate";

import { EMPTY_HISTORY } from "@domain/history/history";
import type { ListContent, ReplicaContent } from "@domain/iCloud/types";
import {
  createCollection,
  mergeIntoCollection,
} from "@domain/records/collection";
import { editRecord } from "@domain/records/editRecord";
import { createNonce } from "@state/editContext";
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

export function checkOffEveryTenthItem(list: ListContent): ListContent {
  const now = Date.now();
  const context = {
    now,
    nonce: createNonce(),
    authorId: "",
    createId: randomUUID,
  };
  const checkedItems = Object.values(list.items.records)
    .filter((_, index) => index % 10 === 0)
    .map((item) =>
      editRecord(item, { checked: true, checkedAt: now }, context),
    );
  return { ...list, items: mergeIntoCollection(list.items, checkedItems) };
}

/** Returns a replica as a later version of the app would write it. */
export function encodeNewerReplica(): string {
  const json = JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1 });
  return fromByteArray(deflateSync(strToU8(json)));
}
