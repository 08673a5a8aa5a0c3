import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@components/buttons/IconButton";
import { ProgressBar } from "@components/feedback/ProgressBar";
import { TopBar } from "@components/layout/TopBar";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import type { ListProgress } from "@domain/lists/list";

type ListTopBarProps = {
  name: string;
  progress: ListProgress;
  onOpenMenu: () => void;
};

export function ListTopBar({
  name,
  progress,
  onOpenMenu,
}: ListTopBarProps): ReactElement {
  const navigation = useNavigation();
  const { openCount, doneCount, totalCount, doneFraction } = progress;
  return (
    <>
      <TopBar
        onBack={() => navigation.goBack()}
        actions={
          <IconButton
            icon="dots-horizontal"
            label="List menu"
            onPress={onOpenMenu}
          />
        }
      >
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
        {totalCount > 0 && (
          <AppText variant="caption" color="mutedText">
            {openCount === 0 ? "All done" : `${openCount} left`}
          </AppText>
        )}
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
  // With the caption's 18 points, the title block is as tall as the buttons beside it.
  name: { lineHeight: 26 },
  progress: {
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingBottom: spacing.sm,
  },
});
