import { type ReactElement, useLayoutEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useUsualItems } from "@components/addBar/useUsualItems";
import { ConfirmationSheet } from "@components/feedback/ConfirmationSheet";
import { EmptyState } from "@components/feedback/EmptyState";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { TopBar } from "@components/layout/TopBar";
import { TopBarTitle } from "@components/layout/TopBarTitle";
import { StorageBanner } from "@components/notices/StorageBanner";
import { ToastHost } from "@components/notices/ToastHost";
import { AppText } from "@components/typography/AppText";
import type { RootScreenProps } from "@constants/navigation";
import { forgetName, learnFromDoneItems } from "@state/history/historyThunks";
import { useEditableList } from "@hooks/useEditableList";
import { useAppDispatch } from "@state/hooks";
import { addUsualItems } from "@state/items/addItemThunks";
import { toastShown } from "@state/toast/toastSlice";

import { LastTripBar } from "./components/LastTripBar";
import { UsualItemList } from "./components/UsualItemList";

const MAX_USUAL_ITEM_COUNT = 300;

export function BuyAgain({
  navigation,
  route,
}: RootScreenProps<"BuyAgain">): ReactElement {
  const { listId } = route.params;
  const dispatch = useAppDispatch();
  const list = useEditableList(listId);
  const usualItems = useUsualItems(listId, MAX_USUAL_ITEM_COUNT);
  const [nameToForget, setNameToForget] = useState<string>();

  useLayoutEffect(() => {
    dispatch(learnFromDoneItems());
  }, [dispatch]);

  /** Returns whether the names were added. */
  function addNames(names: string[]): boolean {
    const result = dispatch(addUsualItems(listId, names));
    if (!result.ok) dispatch(toastShown({ message: result.message }));
    return result.ok;
  }

  return (
    <ScreenFrame
      sheet={
        nameToForget !== undefined && (
          <ConfirmationSheet
            title={`Forget “${nameToForget}”?`}
            message="Punnet stops suggesting it. Your lists stay as they are."
            confirmLabel="Forget"
            onConfirm={() => {
              dispatch(forgetName(nameToForget));
              setNameToForget(undefined);
            }}
            onCancel={() => setNameToForget(undefined)}
          />
        )
      }
    >
      <TopBar onBack={() => navigation.goBack()}>
        <TopBarTitle>Buy again</TopBarTitle>
        <AppText variant="caption" color="mutedText" numberOfLines={1}>
          {list?.header.name}
        </AppText>
      </TopBar>
      <StorageBanner />
      <View style={styles.body}>
        {usualItems.length === 0 ? (
          <EmptyState
            badgeIcon="history"
            title="Nothing to buy again"
            message="Items you have added before appear here when they aren't on the list."
          />
        ) : (
          <UsualItemList
            usualItems={usualItems}
            onAdd={(name) => addNames([name])}
            onForget={setNameToForget}
          />
        )}
        <ToastHost />
      </View>
      <LastTripBar
        listId={listId}
        onAdd={(names) => {
          if (addNames(names)) navigation.goBack();
        }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
