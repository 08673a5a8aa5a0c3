import { millisecondsInMinute } from "date-fns/constants";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@components/buttons/IconButton";
import { FormSection } from "@components/forms/FormSection";
import { Card } from "@components/layout/Card";
import { Avatar } from "@components/media/Avatar";
import { AppText } from "@components/typography/AppText";
import { sizes, spacing } from "@constants/theme";
import type { Participant } from "@domain/sharing/types";
import { useAppSelector } from "@state/hooks";
import { selectUserId } from "@state/sharing/sharingSlice";

const ROW_PADDING = 14;

function describeMembership({ role, joinedAt }: Participant): string {
  if (role === "owner") return "Owner";
  const now = Date.now();
  // This also covers a phone whose clock is behind the server's.
  if (now - joinedAt < millisecondsInMinute) return "Joined just now";
  return `Joined ${formatDistanceStrict(joinedAt, now)} ago`;
}

type ParticipantListProps = {
  participants: Participant[];
  /** Without it, the rows have no Remove button. */
  onRemove?: (participant: Participant) => void;
};

export function ParticipantList({
  participants,
  onRemove,
}: ParticipantListProps): ReactElement {
  const userId = useAppSelector(selectUserId);
  return (
    <FormSection
      label={
        participants.length === 1
          ? "Only you so far"
          : `${participants.length} people`
      }
    >
      <Card dividerInset={ROW_PADDING + sizes.tile + spacing.md}>
        {participants.map((participant, index) => (
          <View key={participant.userId} style={styles.row}>
            <Avatar
              name={participant.displayName}
              tintIndex={index}
              size={sizes.tile}
            />
            <View accessible style={styles.text}>
              <AppText weight="medium" numberOfLines={2}>
                {participant.displayName}
                {participant.userId === userId && " (you)"}
              </AppText>
              <AppText variant="caption" color="mutedText">
                {describeMembership(participant)}
              </AppText>
            </View>
            {onRemove && participant.role === "participant" && (
              <IconButton
                icon="account-minus-outline"
                label={`Remove ${participant.displayName}`}
                onPress={() => onRemove(participant)}
              />
            )}
          </View>
        ))}
      </Card>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingLeft: ROW_PADDING,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
