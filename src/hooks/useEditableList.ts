import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import type { ShoppingList } from "@domain/lists/types";
import { isAccessRevoked } from "@domain/sharing/membership";
import { useAppSelector } from "@state/hooks";
import { selectList } from "@state/lists/listSelectors";

/**
 * Returns list `listId` for a screen above List detail, or undefined once it cannot be edited.
 * A list that is no longer shared pops to List detail, which itself pops when the list is deleted.
 */
export function useEditableList(listId: string): ShoppingList | undefined {
  const navigation = useNavigation();
  const list = useAppSelector((state) => selectList(state, listId));
  const isRevoked = list !== undefined && isAccessRevoked(list);

  useEffect(() => {
    if (isRevoked)
      navigation.dispatch(StackActions.popTo("ListDetail", { listId }));
  }, [isRevoked, listId, navigation]);

  return isRevoked ? undefined : list;
}
