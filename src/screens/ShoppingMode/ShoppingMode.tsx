import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { type ReactElement, useEffect } from "react";

import { ScreenFrame } from "@components/layout/ScreenFrame";
import type { RootScreenProps } from "@constants/navigation";
import { useEditableList } from "@hooks/useEditableList";
import { useAppDispatch } from "@state/hooks";
import { settingsChanged } from "@state/settings/settingsSlice";

import { OpenTrip } from "./components/OpenTrip";

export function ShoppingMode({
  navigation,
  route,
}: RootScreenProps<"ShoppingMode">): ReactElement {
  const { listId, storeId = null } = route.params;
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const list = useEditableList(listId);
  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (isFocused)
      dispatch(settingsChanged({ activeTrip: { listId, storeId } }));
  }, [dispatch, isFocused, listId, storeId]);

  // Only navigation ends the trip: the screen also unmounts when the system closes the app.
  useEffect(
    () =>
      navigation.addListener("beforeRemove", () =>
        dispatch(settingsChanged({ activeTrip: null })),
      ),
    [dispatch, navigation],
  );

  if (!list) return <ScreenFrame />;
  return (
    <OpenTrip
      key={storeId}
      list={list}
      storeId={storeId}
      onContinue={(store) => navigation.setParams({ storeId: store.id })}
      onEnd={() => navigation.goBack()}
    />
  );
}
