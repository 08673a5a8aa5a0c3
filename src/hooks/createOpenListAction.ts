import { CommonActions } from "@react-navigation/native";

type StackRoute = { key: string; name: string; params?: object };

/**
 * Opens list `listId` above `routes`, unless the top one already belongs to it.
 * A plain `navigate` would replace another open list, and with it any draft.
 */
export function createOpenListAction(
  routes: StackRoute[],
  listId: string,
): CommonActions.Action {
  const topParams = routes.at(-1)?.params ?? {};
  const isOpen = "listId" in topParams && topParams.listId === listId;
  return CommonActions.reset({
    routes: [
      ...routes.map(({ key, name, params }) => ({ key, name, params })),
      ...(isOpen ? [] : [{ name: "ListDetail", params: { listId } }]),
    ],
  });
}
