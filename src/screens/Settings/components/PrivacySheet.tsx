import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Sheet } from "@components/layout/Sheet";
import type { IconName } from "@components/media/Icon";
import { IconTile } from "@components/media/IconTile";
import { AppText } from "@components/typography/AppText";
import { sizes, spacing } from "@constants/theme";
import { useAppSelector } from "@state/hooks";
import { selectICloudStatus } from "@state/iCloud/iCloudSelectors";

type Topic = { icon: IconName; title: string; message: string };

function listTopics(hasICloud: boolean): Topic[] {
  return [
    {
      icon: "eye-off-outline",
      title: "No ads, no analytics",
      message: "Punnet doesn't track you or measure how you use it.",
    },
    {
      icon: "lock-outline",
      title: "Private by default",
      message: `Your private lists, stores and history stay on this phone and in ${hasICloud ? "your own iCloud" : "its backups"}.`,
    },
    {
      icon: "account-multiple-outline",
      title: "When you share",
      message: `Punnet's server keeps your shared lists, the name you chose and an anonymous ${hasICloud ? "Apple identifier" : "identifier"}. Never your e-mail address or your history.`,
    },
    {
      icon: "barcode-scan",
      title: "When you scan",
      message:
        "Barcodes go to Open Food Facts, which sends back the product and its photo. Camera pictures are never saved or sent.",
    },
  ];
}

export function PrivacySheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const hasICloud = useAppSelector(selectICloudStatus) !== "unsupported";
  return (
    <Sheet title="Privacy" onClose={onClose}>
      {listTopics(hasICloud).map(({ icon, title, message }) => (
        <View key={title} style={styles.topic}>
          <IconTile icon={icon} size={sizes.tile} />
          <View style={styles.text}>
            <AppText weight="bold">{title}</AppText>
            <AppText variant="label" weight="regular" color="mutedText">
              {message}
            </AppText>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  topic: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1, gap: 2 },
});
