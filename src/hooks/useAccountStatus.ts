import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "@contexts/ServicesProvider";
import type { AccountStatus } from "@services/syncStore/SyncStore";

/** Returns undefined until iCloud has answered. It asks again when the user returns from Settings. */
export function useAccountStatus(): AccountStatus | undefined {
  const { syncStore } = useServices();
  const [accountStatus, setAccountStatus] = useState<AccountStatus>();

  useEffect(() => {
    const readStatus = (): void =>
      void syncStore.getAccountStatus().then(setAccountStatus);
    readStatus();
    const subscription = AppState.addEventListener("change", readStatus);
    return () => subscription.remove();
  }, [syncStore]);

  return accountStatus;
}
