import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@components/buttons/IconButton";
import { AppText } from "@components/typography/AppText";
import { sizes, spacing } from "@constants/theme";

type ScannerTopBarProps = { listName: string; onClose: () => void };

export function ScannerTopBar({
  listName,
  onClose,
}: ScannerTopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label="Close" onPress={onClose} />
      <AppText
        role="heading"
        weight="semibold"
        numberOfLines={1}
        style={styles.title}
      >
        Add to {listName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: {
    flex: 1,
    marginRight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    textAlign: "center",
  },
});
