import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";

type SheetCaptionProps = { text: string; isOffline?: boolean };

/** The explanation under a share sheet's title, with the reason why its buttons are disabled. */
export function SheetCaption({
  text,
  isOffline,
}: SheetCaptionProps): ReactElement {
  return (
    <View style={styles.caption}>
      <AppText variant="label" weight="regular" color="mutedText">
        {text}
      </AppText>
      {isOffline && (
        <View role="alert" style={styles.offlineRow}>
          <Icon name="cloud-off-outline" size={20} color="warningText" />
          <AppText
            variant="label"
            color="warningText"
            style={styles.offlineText}
          >
            {"You're offline. This needs a connection."}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: spacing.md, paddingHorizontal: spacing.xs },
  offlineRow: { flexDirection: "row", gap: spacing.sm },
  offlineText: { flex: 1 },
});
