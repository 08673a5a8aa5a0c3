import { useEffect, useRef } from "react";

import type { ShoppingList } from "@domain/lists/types";
import { useAppDispatch } from "@state/hooks";
import { announcePartnerAdditions } from "@state/sharing/sharingThunks";

/** While mounted, shows a toast whenever someone else adds items to `list`. */
export function usePartnerAdditionToast(list: ShoppingList): void {
  const dispatch = useAppDispatch();
  const previousListRef = useRef(list);

  useEffect(() => {
    dispatch(announcePartnerAdditions(previousListRef.current, list));
    previousListRef.current = list;
  }, [dispatch, list]);
}
