import type { ReactElement } from "react";
import { View } from "react-native";

import { radii, sizes } from "@constants/theme";
import type { Participant } from "@domain/sharing/types";
import { useIsNarrowScreen } from "@hooks/useIsNarrowScreen";
import { createThemedStyles, useStyles } from "@hooks/useStyles";
import { useAppSelector } from "@state/hooks";
import { selectUserId } from "@state/sharing/sharingSlice";

import { IconButton } from "../buttons/IconButton";
import { Touchable } from "../buttons/Touchable";
import { Avatar } from "../media/Avatar";

const LABEL = "Share list";

type ShareButtonProps = { participants: Participant[]; onPress: () => void };

/** Shows the other people's initials, or an invitation icon while there are none. */
export function ShareButton({
  participants,
  onPress,
}: ShareButtonProps): ReactElement {
  const styles = useStyles(themedStyles);
  const userId = useAppSelector(selectUserId);
  const maxAvatarCount = useIsNarrowScreen() ? 1 : 2;
  const partners = participants.filter(
    (participant) => participant.userId !== userId,
  );

  if (partners.length === 0)
    return (
      <IconButton icon="account-plus-outline" label={LABEL} onPress={onPress} />
    );
  return (
    <Touchable
      aria-label={LABEL}
      accessibilityValue={{
        text: `Shared with ${partners.map((partner) => partner.displayName).join(", ")}`,
      }}
      onPress={onPress}
      style={styles.button}
    >
      {partners.slice(0, maxAvatarCount).map((partner, index) => (
        <View
          key={partner.userId}
          style={[styles.outline, index > 0 && styles.overlapping]}
        >
          <Avatar
            name={partner.displayName}
            tintIndex={participants.indexOf(partner)}
            size={32}
          />
        </View>
      ))}
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    height: sizes.touchTarget,
    paddingHorizontal: 4,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  outline: {
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  overlapping: { marginLeft: -11 },
}));
