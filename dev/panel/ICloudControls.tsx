import type { ReactElement } from "react";

import { MENU_ROW_INSET, MenuRow } from "@components/buttons/MenuRow";
import { Card } from "@components/layout/Card";
import type { IconName } from "@components/media/Icon";
import { selectReplicaContent } from "@state/iCloud/iCloudSelectors";
import type { RootState } from "@state/reduxStore";
import { getReplicaKey } from "@sync/iCloud/keys";

import { QUOTA_BYTE_COUNT } from "../iCloud/memoryCloud";
import type { MemorySyncStore } from "../iCloud/memorySyncStore";
import {
  checkOffEveryTenthItem,
  encodeNewerReplica,
  encodeSampleReplica,
} from "../iCloud/sampleReplicas";
import { loadAccountName } from "../sharing/devSettings";

type Control = {
  icon: IconName;
  label: string;
  applyChange: (syncStore: MemorySyncStore, state: RootState) => unknown;
};

async function addReplica(
  syncStore: MemorySyncStore,
  text: string,
): Promise<void> {
  await syncStore.writeValue(getReplicaKey("other-phone"), text);
  syncStore.emitEvent("valuesChanged");
}

const CONTROLS: Control[] = [
  {
    icon: "cloud-off-outline",
    label: "Sign out of iCloud",
    applyChange: (syncStore) => syncStore.switchAccount("none"),
  },
  {
    icon: "account-switch-outline",
    label: "Use another iCloud account",
    applyChange: async (syncStore) =>
      syncStore.switchAccount(
        (await loadAccountName()) === "noor" ? "sam" : "noor",
      ),
  },
  {
    icon: "cloud-alert-outline",
    label: "Exceed the iCloud quota",
    applyChange(syncStore) {
      syncStore.cloud.maxByteCount = 0;
      syncStore.emitEvent("quotaExceeded");
    },
  },
  {
    icon: "cloud-check-outline",
    label: "Restore the account and quota",
    async applyChange(syncStore) {
      syncStore.cloud.maxByteCount = QUOTA_BYTE_COUNT;
      syncStore.switchAccount(await loadAccountName());
    },
  },
  {
    icon: "cellphone-link",
    label: "Add a phone with shared lists",
    applyChange: async (syncStore) =>
      addReplica(
        syncStore,
        await encodeSampleReplica({ hasSharedLists: true }),
      ),
  },
  {
    icon: "cellphone-check",
    label: "Add a phone with check-offs",
    async applyChange(syncStore, state) {
      // Two replicas of a very large household exceed the quota.
      syncStore.cloud.maxByteCount = Infinity;
      const content = selectReplicaContent(state);
      const lists = content.lists.map(checkOffEveryTenthItem);
      await addReplica(
        syncStore,
        await encodeSampleReplica({ ...content, lists }),
      );
    },
  },
  {
    icon: "cellphone-arrow-down",
    label: "Add a phone with a newer app",
    applyChange: (syncStore) => addReplica(syncStore, encodeNewerReplica()),
  },
  {
    icon: "cloud-cancel-outline",
    label: "Make iCloud fail until a restart",
    applyChange(syncStore) {
      syncStore.readValues = () =>
        Promise.reject(new Error("The dev panel disabled readValues"));
      syncStore.emitEvent("valuesChanged");
    },
  },
];

type ICloudControlsProps = {
  syncStore: MemorySyncStore;
  getState: () => RootState;
  onClose: () => void;
};

export function ICloudControls({
  syncStore,
  getState,
  onClose,
}: ICloudControlsProps): ReactElement {
  return (
    <Card dividerInset={MENU_ROW_INSET}>
      {CONTROLS.map(({ icon, label, applyChange }) => (
        <MenuRow
          key={label}
          icon={icon}
          label={label}
          onPress={() => {
            applyChange(syncStore, getState());
            onClose();
          }}
        />
      ))}
    </Card>
  );
}
