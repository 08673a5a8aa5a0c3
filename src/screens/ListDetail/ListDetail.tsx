import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";

import { ScreenFrame } from "@components/layout/ScreenFrame";
import type { RootScreenProps } from "@constants/navigation";
import { isAccessRevoked } from "@domain/sharing/membership";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { selectList } from "@state/lists/listSelectors";
import { listOpened } from "@state/settings/settingsSlice";

import { OpenList } from "./components/OpenList";
import { RevokedList } from "./components/RevokedList";

export function ListDetail({
  navigation,
  route,
}: RootScreenProps<"ListDetail">): ReactElement {
  const { listId } = route.params;
  const dispatch = useAppDispatch();
  const list = useAppSelector((state) => selectList(state, listId));
  const listExists = list !== undefined;

  useEffect(() => {
    if (listExists) dispatch(listOpened(listId));
  }, [dispatch, listExists, listId]);

  // A covered screen waits, because a link may have opened another list above it.
  useFocusEffect(() => {
    if (!listExists) navigation.goBack();
  });

  if (!list) return <ScreenFrame />;
  if (isAccessRevoked(list)) return <RevokedList list={list} />;
  return <OpenList key={listId} list={list} />;
}
