import { useServices } from "@contexts/ServicesProvider";
import { groupItemsByStore } from "@domain/items/groupItems";
import { formatListText } from "@domain/listText/formatListText";
import { useDecimalSeparator } from "@hooks/useDecimalSeparator";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { selectList } from "@state/lists/listSelectors";
import { selectStoreIndex } from "@state/stores/storeSelectors";
import { toastShown } from "@state/toast/toastSlice";

/** Returns a function that calls `closeSheet` and shares the open items of list `listId` as text. */
export function useSendAsText(
  listId: string,
  closeSheet: () => void,
): () => Promise<void> {
  const dispatch = useAppDispatch();
  const { platformDialogs } = useServices();
  const decimalSeparator = useDecimalSeparator();
  const list = useAppSelector((state) => selectList(state, listId));
  const storeIndex = useAppSelector((state) => selectStoreIndex(state, listId));

  return async () => {
    closeSheet();
    if (!list) return;
    const openItems = Object.values(list.items.records).filter(
      (item) => !item.checked,
    );
    if (openItems.length === 0) {
      dispatch(
        toastShown({
          message: "There's nothing left to buy, so nothing to send.",
        }),
      );
      return;
    }

    const groups = groupItemsByStore(openItems, storeIndex);
    try {
      await platformDialogs.shareText(
        formatListText(list.header.name, groups, decimalSeparator),
      );
    } catch {
      dispatch(toastShown({ message: "Couldn't send the list. Try again." }));
    }
  };
}
