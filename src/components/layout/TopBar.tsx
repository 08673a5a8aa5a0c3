import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@constants/theme";

import { IconButton } from "../buttons/IconButton";

type TopBarProps = PropsWithChildren<{
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
}>;

export function TopBar({
  onBack,
  onClose,
  actions,
  children,
}: TopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton icon="chevron-left" label="Back" onPress={onBack} />
      )}
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      <View style={styles.title}>{children}</View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
});
