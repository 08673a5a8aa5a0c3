import { decodeReplica } from "@storage/replicaCodec";
import { getReplicaKey } from "@sync/iCloud/keys";

import type { Device } from "../sharing/startDevice";

async function getOwnKey({ syncStore }: Device) {
  return getReplicaKey(await syncStore.getInstallationId());
}

export async function readReplicaText(phone: Device) {
  return (await phone.syncStore.readValues())[await getOwnKey(phone)];
}

export async function readReplicaContent(phone: Device) {
  const decoded = decodeReplica((await readReplicaText(phone)) ?? "");
  if (decoded.status !== "valid")
    throw new Error(`Expected a valid replica: ${decoded.status}`);
  return decoded.value.content;
}

/** Changes the replica of `phone` in Alex's iCloud, or removes it when `text` is undefined, and notifies every phone. */
export async function overwriteReplica(
  phone: Device,
  text: string | undefined,
) {
  const { getValues, subscribers } = phone.syncStore.cloud;
  const key = await getOwnKey(phone);
  if (text === undefined) getValues("alex").delete(key);
  else getValues("alex").set(key, text);
  subscribers.forEach((subscriber) => subscriber("alex"));
}
