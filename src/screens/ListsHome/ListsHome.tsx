import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { Button } from "@components/buttons/Button";
import { ButtonRow } from "@components/buttons/ButtonRow";
import { IconButton } from "@components/buttons/IconButton";
import { EmptyState } from "@components/feedback/EmptyState";
import { ICloudPromptBanner } from "@components/iCloud/ICloudPromptBanner";
import { ICloudPromptSheet } from "@components/iCloud/ICloudPromptSheet";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { TopBar } from "@components/layout/TopBar";
import { DeleteListSheet } from "@components/lists/DeleteListSheet";
import { LeaveListSheet } from "@components/lists/LeaveListSheet";
import { ListEditorSheet } from "@components/lists/ListEditorSheet";
import { StorageBanner } from "@components/notices/StorageBanner";
import { ToastHost } from "@components/notices/ToastHost";
import { SessionBanner } from "@components/sharing/SessionBanner";
import { AppText } from "@components/typography/AppText";
import type { RootScreenProps } from "@constants/navigation";
import { spacing } from "@constants/theme";
import type { ICloudPrompt } from "@domain/iCloud/types";

import { useAppSelector } from "@state/hooks";
import { selectSortedLists } from "@state/lists/listSelectors";

import { JoinSheet } from "./components/JoinSheet";
import { ListRow, type ListSheet } from "./components/ListRow";
import { RecentListChips } from "./components/RecentListChips";

type OpenSheet = { type: "create" | "join" | ICloudPrompt } | ListSheet;

export function ListsHome({
  navigation,
}: RootScreenProps<"ListsHome">): ReactElement {
  // This screen stays mounted under an open list, whose edits must re-render only that list's row.
  const listIds = useAppSelector(
    (state) => selectSortedLists(state).map((list) => list.header.id),
    shallowEqual,
  );
  const hasSharedList = useAppSelector((state) =>
    selectSortedLists(state).some((list) => list.isShared),
  );
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);

  function openList(listId: string): void {
    navigation.navigate("ListDetail", { listId });
  }

  function renderSheet(sheet: OpenSheet): ReactElement {
    const closeSheet = (): void => setOpenSheet(null);
    switch (sheet.type) {
      case "create":
        return <ListEditorSheet onClose={closeSheet} />;
      case "join":
        return <JoinSheet onClose={closeSheet} />;
      case "accountChange":
      case "signIn":
        return <ICloudPromptSheet prompt={sheet.type} onClose={closeSheet} />;
      case "edit":
        return (
          <ListEditorSheet header={sheet.list.header} onClose={closeSheet} />
        );
      case "delete":
        return <DeleteListSheet list={sheet.list} onClose={closeSheet} />;
      case "leave":
        return <LeaveListSheet list={sheet.list} onClose={closeSheet} />;
    }
  }

  const openListCreator = (): void => setOpenSheet({ type: "create" });
  const openJoinSheet = (): void => setOpenSheet({ type: "join" });
  const renderList = ({ item: listId }: { item: string }): ReactElement => (
    <ListRow listId={listId} onOpen={openList} onOpenSheet={setOpenSheet} />
  );

  return (
    <ScreenFrame sheet={openSheet && renderSheet(openSheet)}>
      <TopBar
        actions={
          <>
            <IconButton
              icon="storefront-outline"
              label="Stores"
              onPress={() => navigation.navigate("Stores")}
            />
            <IconButton
              icon="cog-outline"
              label="Settings"
              onPress={() => navigation.navigate("Settings")}
            />
          </>
        }
      >
        <AppText role="heading" variant="title">
          Lists
        </AppText>
      </TopBar>
      <StorageBanner />
      {hasSharedList && <SessionBanner />}
      <ICloudPromptBanner onOpen={(type) => setOpenSheet({ type })} />
      {listIds.length > 1 && <RecentListChips onOpen={openList} />}
      <View style={styles.body}>
        {listIds.length === 0 ? (
          <EmptyState
            isFilled
            title="No lists yet"
            message="Start one for the weekly shop, a party or a single store."
          >
            <Button label="Create list" icon="plus" onPress={openListCreator} />
            <Button
              label="Join a shared list"
              variant="text"
              onPress={openJoinSheet}
            />
          </EmptyState>
        ) : (
          <FlatList
            data={listIds}
            keyExtractor={(listId) => listId}
            renderItem={renderList}
            contentContainerStyle={styles.rows}
          />
        )}
        <ToastHost />
      </View>
      {listIds.length > 0 && (
        <View style={styles.footer}>
          <ButtonRow>
            <Button label="Join" variant="tinted" onPress={openJoinSheet} />
            <Button
              label="New list"
              icon="plus"
              isWide
              onPress={openListCreator}
            />
          </ButtonRow>
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  rows: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
