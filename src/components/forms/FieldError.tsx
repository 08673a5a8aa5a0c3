import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@constants/theme";
import { useAnnouncement } from "@hooks/useAnnouncement";

import { Icon } from "../media/Icon";
import { AppText } from "../typography/AppText";

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.row}>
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
