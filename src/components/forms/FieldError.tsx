import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@constants/theme";
import { useAnnouncement } from "@hooks/useAnnouncement";

import { useErrorReveal } from "../layout/useErrorReveal";
import { Icon } from "../media/Icon";
import { AppText } from "../typography/AppText";

export function FieldError({ message }: { message: string }): ReactElement {
  const viewRef = useErrorReveal();
  useAnnouncement(message);
  return (
    <View ref={viewRef} role="alert" style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <AppText
        variant="caption"
        weight="medium"
        color="danger"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
});
