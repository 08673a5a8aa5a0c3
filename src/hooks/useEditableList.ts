import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from "@react-navigation/native";

import type { ShoppingList } from "@domain/lists/types";
import { isAccessRevoked } from "@domain/sharing/membership";
import { useAppSelector } from "@state/hooks";
import { selectList } from "@state/lists/listSelectors";

/**
 * Returns list `listId` for a screen above List detail, or undefined once it cannot be edited.
 * A deleted list pops to Lists home, and one that is no longer shared to List detail.
 */
export function useEditableList(listId: string): ShoppingList | undefined {
  const navigation = useNavigation();
  const list = useAppSelector((state) => selectList(state, listId));
  const isRevoked = list !== undefined && isAccessRevoked(list);

  // A covered screen waits, because a link may have opened another list above it.
  useFocusEffect(() => {
    if (!list) navigation.dispatch(StackActions.popTo("ListsHome"));
    else if (isRevoked)
      navigation.dispatch(StackActions.popTo("ListDetail", { listId }));
  });

  return isRevoked ? undefined : list;
}
