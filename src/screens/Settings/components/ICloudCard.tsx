import { millisecondsInMinute } from "date-fns/constants";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { MENU_ROW_INSET, MenuRow } from "@components/buttons/MenuRow";
import { ICloudPromptRow } from "@components/iCloud/ICloudPromptRow";
import { Card } from "@components/layout/Card";
import { Icon } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { useServices } from "@contexts/ServicesProvider";
import type { ICloudPrompt } from "@domain/iCloud/types";
import { useAppSelector } from "@state/hooks";
import {
  selectICloudPrompt,
  selectICloudStatus,
} from "@state/iCloud/iCloudSelectors";

import { CONTENT_BY_STATUS } from "./iCloudStatusContent";
import { StatusBadge } from "./StatusBadge";

function formatSyncTime(syncedAt: number, now: number): string {
  if (now - syncedAt < millisecondsInMinute) return "Updated just now";
  return `Updated ${formatDistanceStrict(syncedAt, now)} ago`;
}

export function ICloudCard({
  onOpenPrompt,
}: {
  onOpenPrompt: (prompt: ICloudPrompt) => void;
}): ReactElement {
  const { platformDialogs } = useServices();
  const status = useAppSelector(selectICloudStatus);
  const statusChangedAt = useAppSelector(
    (state) => state.iCloud.statusChangedAt,
  );
  const prompt = useAppSelector(selectICloudPrompt);
  const [now] = useState(Date.now);
  const { icon, badge, explanation } = CONTENT_BY_STATUS[status];

  return (
    <Card dividerInset={MENU_ROW_INSET}>
      <View accessible style={styles.status}>
        <View style={styles.row}>
          <Icon name={icon} color="primary" />
          <View style={styles.text}>
            <AppText weight="medium">iCloud</AppText>
            {explanation === undefined && (
              <AppText variant="caption" color="mutedText">
                {status === "synced"
                  ? formatSyncTime(statusChangedAt, now)
                  : "Updating…"}
              </AppText>
            )}
          </View>
          <StatusBadge {...badge} />
        </View>
        {explanation !== undefined && (
          <AppText
            variant="caption"
            color="mutedText"
            style={styles.explanation}
          >
            {explanation}
          </AppText>
        )}
      </View>
      {status === "signedOut" && (
        <MenuRow
          icon="cog-outline"
          label="Open Settings"
          hasChevron
          onPress={() => platformDialogs.openSettings()}
        />
      )}
      {prompt && <ICloudPromptRow prompt={prompt} onOpen={onOpenPrompt} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  explanation: { paddingLeft: MENU_ROW_INSET - spacing.lg },
});
