import { QUOTA_BYTE_COUNT } from "@dev/iCloud/memoryCloud";
import { clearHistory } from "@state/history/clearHistory";

import { overwriteReplica } from "../iCloud/replicas";
import type { Device } from "../sharing/startDevice";
import type { Command } from "./simulation";

/** No step confirms a change of account, so this one must stay empty. */
export const OTHER_ACCOUNT_NAME = "noor";

export function restoreICloud({ syncStore }: Device) {
  syncStore.cloud.maxByteCount = QUOTA_BYTE_COUNT;
  syncStore.switchAccount("alex");
}

function defineOwnerCommand(
  runOnPhone: (phone: Device) => void | Promise<void>,
): Command {
  return ({ ownerPhones }, _device, choice) =>
    runOnPhone(ownerPhones[choice % ownerPhones.length]!);
}

export const ICLOUD_COMMANDS = {
  signInSecondPhone: ({ secondPhone }) =>
    void secondPhone.runtime.sharing.signInWithApple(),

  runBackgroundTask: (_, device) => void device.runtime.syncAllData(),

  clearHistory: ({ runOnDeviceClock }, device) =>
    runOnDeviceClock(device, () => device.dispatch(clearHistory())),

  signOutOfICloud: defineOwnerCommand(({ syncStore }) =>
    syncStore.switchAccount("none"),
  ),

  changeICloudAccount: defineOwnerCommand(({ syncStore }) =>
    syncStore.switchAccount(OTHER_ACCOUNT_NAME),
  ),

  exceedQuota: ({ owner }) => void (owner.syncStore.cloud.maxByteCount = 0),

  restoreICloud: ({ ownerPhones }) => ownerPhones.forEach(restoreICloud),

  corruptReplica: defineOwnerCommand((phone) =>
    overwriteReplica(phone, "corrupt"),
  ),

  removeReplica: defineOwnerCommand((phone) =>
    overwriteReplica(phone, undefined),
  ),
} satisfies Record<string, Command>;
