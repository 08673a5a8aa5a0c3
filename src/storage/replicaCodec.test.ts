import { randomUUID } from "expo-crypto";

import { QUOTA_BYTE_COUNT } from "@dev/iCloud/memoryCloud";
import { encodeSampleReplica } from "@dev/iCloud/sampleReplicas";
import { createItem, editItem, getItemFields } from "@domain/items/item";
import type { Item } from "@domain/items/types";
import { createNonce } from "@state/editContext";
import { buildContext, buildItem, buildList, LIST_ID } from "@test/builders";
import { runTimers } from "@test/sharing/runTimers";

import { decodeReplica } from "./replicaCodec";

/** Each item was added and checked off at its own times. */
function buildEditedItems(itemCount: number) {
  const buildUniqueContext = (editIndex: number) =>
    buildContext(Date.UTC(2027, 0, 1) + editIndex * 987_654, {
      nonce: createNonce(),
      createId: randomUUID,
    });
  return Array.from({ length: itemCount }, (_, index) => {
    const fields = getItemFields(
      buildItem(`Item ${index}`, { sortIndex: index * 2 ** 20 }),
    );
    const item = createItem(LIST_ID, fields, buildUniqueContext(2 * index));
    const context = buildUniqueContext(2 * index + 1);
    return editItem(item, { checked: true, checkedAt: context.now }, context);
  });
}

async function encodeItems(items: Item[]) {
  const text = encodeSampleReplica({ lists: [buildList(items)] });
  await runTimers(1000);
  return text;
}

test("a replica of many chunks decodes to the same items, in any script", async () => {
  const items = [...buildEditedItems(200), buildItem("Crème 🥛 牛乳 \ud83d")];

  expect(decodeReplica(await encodeItems(items))).toMatchObject({
    value: { content: { lists: [{ items: buildList(items).items }] } },
  });
});

test("other work runs during the encoding of a large replica", async () => {
  const events: string[] = [];
  setTimeout(() => events.push("tap"), 0);

  void encodeSampleReplica({ lists: [buildList(buildEditedItems(200))] }).then(
    () => events.push("encoded"),
  );
  await runTimers(1000);

  expect(events).toEqual(["tap", "encoded"]);
});

test("a truncated replica is corrupt", async () => {
  const text = await encodeItems([buildItem("Milk")]);

  expect(decodeReplica(text.slice(0, -8))).toEqual({ status: "corrupt" });
});

test("2,500 items on two devices fit the quota", async () => {
  const text = await encodeItems(buildEditedItems(2500));

  expect(2 * text.length).toBeLessThan(QUOTA_BYTE_COUNT);
});
