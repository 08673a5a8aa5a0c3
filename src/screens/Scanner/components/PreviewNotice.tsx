import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@components/media/Icon";
import { IconTile } from "@components/media/IconTile";
import { AppText } from "@components/typography/AppText";
import { sizes } from "@constants/theme";
import { useColors } from "@contexts/ThemeProvider";
import { useAnnouncement } from "@hooks/useAnnouncement";

type PreviewNoticeProps = { icon: IconName; title: string; message: string };

export function PreviewNotice({
  icon,
  title,
  message,
}: PreviewNoticeProps): ReactElement {
  const colors = useColors();
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={styles.notice}>
      <IconTile
        icon={icon}
        size={sizes.row}
        iconColor="warningText"
        backgroundColor={colors.accentTint}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", alignItems: "center", gap: 14 },
  text: { flex: 1 },
});
