import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@constants/theme";
import type { ShoppingList } from "@domain/lists/types";
import { useIsNarrowScreen } from "@hooks/useIsNarrowScreen";

import { Icon } from "../media/Icon";
import { AppText } from "../typography/AppText";
import { useSyncStatus } from "./useSyncStatus";

/** Replaces the caption in `children` while `list` is offline or has changes waiting, so no row moves. */
export function SyncLine({
  list,
  children,
}: PropsWithChildren<{ list: ShoppingList }>): ReactNode {
  const status = useSyncStatus(list);
  const isNarrowScreen = useIsNarrowScreen();
  if (!status) return children;
  return (
    <View accessible role="status" aria-label={status.text} style={styles.line}>
      <Icon name="cloud-off-outline" size={15} color="warningText" />
      <AppText
        variant="caption"
        color="warningText"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.text}
      >
        {isNarrowScreen ? status.shortText : status.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
