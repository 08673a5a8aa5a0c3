import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@components/buttons/IconButton";
import { ProgressBar } from "@components/feedback/ProgressBar";
import { TopBar } from "@components/layout/TopBar";
import { TopBarTitle } from "@components/layout/TopBarTitle";
import { ShareButton } from "@components/sharing/ShareButton";
import { SyncLine } from "@components/sharing/SyncLine";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import type { ListProgress } from "@domain/lists/list";
import type { ShoppingList } from "@domain/lists/types";

type ListTopBarProps = {
  list: ShoppingList;
  progress: ListProgress;
  onShare: () => void;
  onOpenMenu: () => void;
};

export function ListTopBar({
  list,
  progress,
  onShare,
  onOpenMenu,
}: ListTopBarProps): ReactElement {
  const navigation = useNavigation();
  const { openCount, doneCount, totalCount, doneFraction } = progress;
  return (
    <>
      <TopBar
        onBack={() => navigation.goBack()}
        actions={
          <>
            <ShareButton participants={list.participants} onPress={onShare} />
            <IconButton
              icon="dots-horizontal"
              label="List menu"
              onPress={onOpenMenu}
            />
          </>
        }
      >
        <TopBarTitle>{list.header.name}</TopBarTitle>
        <SyncLine list={list}>
          {totalCount > 0 && (
            <AppText variant="caption" color="mutedText">
              {openCount === 0 ? "All done" : `${openCount} left`}
            </AppText>
          )}
        </SyncLine>
      </TopBar>
      {totalCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar
            label={`${doneCount} of ${totalCount} done`}
            fraction={doneFraction}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingBottom: spacing.sm,
  },
});
