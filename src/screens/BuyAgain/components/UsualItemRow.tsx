import type { ReactElement } from "react";
import { View } from "react-native";

import { SuggestionRow } from "@components/addBar/SuggestionRow";
import type { SuggestionControlProps } from "@components/addBar/useSuggestionControl";
import { getCardRowCorners } from "@components/layout/Card";
import { Divider } from "@components/layout/Divider";
import { Icon } from "@components/media/Icon";
import { radii, sizes, spacing } from "@constants/theme";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

const BADGE_SIZE = 30;

type UsualItemRowProps = SuggestionControlProps & {
  isFirst: boolean;
  isLast: boolean;
};

export function UsualItemRow({
  isFirst,
  isLast,
  ...controlProps
}: UsualItemRowProps): ReactElement {
  const styles = useStyles(themedStyles);
  const { isAdded } = controlProps;
  return (
    <View style={[styles.row, getCardRowCorners(isFirst, isLast)]}>
      {!isFirst && <Divider inset={sizes.tile + spacing.xl} />}
      <SuggestionRow
        {...controlProps}
        trailing={
          <View style={[styles.badge, isAdded && styles.addedBadge]}>
            <Icon
              name={isAdded ? "check-bold" : "plus"}
              size={19}
              color={isAdded ? "onPrimary" : "primary"}
            />
          </View>
        }
      />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.card },
  badge: {
    alignItems: "center",
    justifyContent: "center",
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
  addedBadge: { backgroundColor: colors.primary },
}));
