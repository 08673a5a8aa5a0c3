import { useFocusEffect, useNavigation } from "@react-navigation/native";

import type { ShoppingList } from "@domain/lists/types";
import { isAccessRevoked } from "@domain/sharing/membership";
import { useAppSelector } from "@state/hooks";
import { selectList } from "@state/lists/listSelectors";

/**
 * Returns list `listId` for a screen above List detail, or undefined once it cannot be edited.
 * The screen then closes, as does each one under it down to List detail.
 */
export function useEditableList(listId: string): ShoppingList | undefined {
  const navigation = useNavigation();
  const list = useAppSelector((state) => selectList(state, listId));
  const isEditable = list !== undefined && !isAccessRevoked(list);

  // A covered screen waits, because a link may have opened another list above it.
  useFocusEffect(() => {
    if (!isEditable) navigation.goBack();
  });

  return isEditable ? list : undefined;
}
