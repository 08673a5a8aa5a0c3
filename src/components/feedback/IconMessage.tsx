import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@constants/theme";
import { useColors } from "@contexts/ThemeProvider";
import { useAnnouncement } from "@hooks/useAnnouncement";

import type { IconName } from "../media/Icon";
import { IconTile } from "../media/IconTile";
import { CenteredMessage } from "./CenteredMessage";
import { Skeleton } from "./Skeleton";

const TILE_SIZE = 72;

type IconMessageProps = {
  icon: IconName;
  title: string;
  message: string;
  isWarning?: boolean;
};

/** A sheet's centred icon tile, title and message. */
export function IconMessage({
  icon,
  title,
  message,
  isWarning,
}: IconMessageProps): ReactElement {
  const colors = useColors();
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={styles.container}>
      <IconTile
        icon={icon}
        size={TILE_SIZE}
        iconColor={isWarning ? "warningText" : "primary"}
        backgroundColor={isWarning ? colors.accentTint : colors.primaryTint}
      />
      <CenteredMessage title={title} message={message} style={styles.text} />
    </View>
  );
}

export function IconMessageSkeleton(): ReactElement {
  return (
    <View accessible aria-busy aria-label="Loading" style={styles.container}>
      <Skeleton width={TILE_SIZE} height={TILE_SIZE} />
      <Skeleton width="45%" height={24} />
      <Skeleton width="65%" height={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: spacing.md },
  text: {
    alignSelf: "stretch",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
